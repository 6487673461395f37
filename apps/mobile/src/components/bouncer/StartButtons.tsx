import { getSuggestedPreflight } from '@levare/shared/job'
import { bounceKindSchema } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { canStartRun } from '../../stores/bounceStore'
import { Button } from '../ui/Button'
import { PlayIcon } from '../ui/icons'

export function PreflightButtons() {
  const { t } = useTranslation()
  const { hasLargeText } = useWindowClass()
  const { job, isCurrent, pendingRequest, startPreflight } = useAppStore('bounce', (state) => state)

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      {bounceKindSchema.options.map((kind) => (
        <Button
          key={kind}
          variant={kind === getSuggestedPreflight(job) ? 'primary' : 'secondary'}
          label={t(`job.actions.${kind}`)}
          isDisabled={!isCurrent}
          isLoading={pendingRequest === kind}
          onPress={() => startPreflight(kind)}
          style={!hasLargeText && styles.rowButton}
        />
      ))}
    </View>
  )
}

export function RunButton() {
  const { t } = useTranslation()
  const bounce = useAppStore('bounce', (state) => state)

  return (
    <Button
      variant="primary"
      icon={PlayIcon}
      label={t('job.actions.run')}
      isDisabled={!canStartRun(bounce)}
      isLoading={bounce.pendingRequest === 'run'}
      onPress={bounce.startRun}
    />
  )
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1, paddingHorizontal: spacing.xs },
})
