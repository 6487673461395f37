import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import type { BounceStoreState } from '../../stores/bounceStore'
import { BracketFrame } from '../ui/BracketFrame'
import { Text } from '../ui/Text'

const FRAME_COLORS = { idle: 'warning', unknown: 'textSubtle', interrupted: 'danger' } as const

function selectReason({ wasInterrupted, isCurrent }: BounceStoreState) {
  if (wasInterrupted) return 'interrupted'
  return isCurrent ? 'idle' : 'unknown'
}

export function NoJobSummary() {
  const { t } = useTranslation()
  const reason = useAppStore('bounce', selectReason)

  return (
    <BracketFrame color={FRAME_COLORS[reason]} style={styles.frame}>
      <Text variant="sectionLabel" color="textMuted">
        {t(reason === 'interrupted' ? 'job.stages.last' : 'job.stages.none')}
      </Text>
      <Text role="heading" variant="heading">
        {t(`job.summary.${reason}`)}
      </Text>
      <Text variant="detail" color="textMuted">
        {t(`job.summary.${reason}Detail`)}
      </Text>
    </BracketFrame>
  )
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
})
