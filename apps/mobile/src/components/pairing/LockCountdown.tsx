import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useCurrentTime } from '../../hooks/useCurrentTime'
import { BracketFrame } from '../ui/BracketFrame'
import { Icon } from '../ui/Icon'
import { LockIcon } from '../ui/icons'
import { Text } from '../ui/Text'

type Props = { unlockAtMs: number }

const REFRESH_INTERVAL_MS = 250

export function LockCountdown({ unlockAtMs }: Props) {
  const { t } = useTranslation()
  const currentTimeMs = useCurrentTime(REFRESH_INTERVAL_MS)
  const seconds = Math.max(1, Math.ceil((unlockAtMs - currentTimeMs) / 1000))
  useAnnouncement(t('pairing.lockReason'))

  return (
    <BracketFrame accessible color="danger" style={styles.frame}>
      <Icon icon={LockIcon} color="dangerText" size={24} />
      <Text variant="detail" color="dangerText" isCentered>
        {t('pairing.lockReason')}
      </Text>
      <Text variant="heading" isCentered>
        {t('pairing.lockCountdown', { seconds })}
      </Text>
    </BracketFrame>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
})
