import { getSuggestedPreflight } from '@levare/shared/job'
import { bounceKindSchema, type BounceKind } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { useWindowClass } from '../../hooks/useWindowClass'
import { canStartRun } from '../../stores/bounceStore'
import { Button } from '../ui/Button'
import { PlayIcon } from '../ui/icons'
import { ExportDirectoryButton } from './ExportDirectoryControls'

function PreflightButton({ kind, style }: { kind: BounceKind; style?: ViewStyle }) {
  const { t } = useTranslation()
  const { job, isCurrent, pendingRequest, startPreflight } = useAppStore('bounce', (state) => state)

  return (
    <Button
      variant={kind === getSuggestedPreflight(job) ? 'primary' : 'secondary'}
      label={t(`job.actions.${kind}`)}
      isDisabled={!isCurrent}
      isLoading={pendingRequest === kind}
      onPress={() => startPreflight(kind)}
      style={style}
    />
  )
}

function RunButton() {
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

/** With large text only the next step is pinned, which leaves room for the job's result. */
export function PinnedStartButtons() {
  const { hasLargeText, isNarrow } = useWindowClass()
  const job = useAppStore('bounce', (state) => state.job)
  const suggestedKind = getSuggestedPreflight(job)

  if (hasLargeText && suggestedKind) return <PreflightButton kind={suggestedKind} />
  return (
    <>
      {!hasLargeText && (
        <View style={styles.row}>
          {bounceKindSchema.options.map((kind) => (
            <PreflightButton
              key={kind}
              kind={kind}
              style={isNarrow ? styles.wrappingButton : styles.rowButton}
            />
          ))}
        </View>
      )}
      {job?.phase === 'completed' ? <ExportDirectoryButton /> : <RunButton />}
    </>
  )
}

/** The preflights that `PinnedStartButtons` omits with large text. */
export function UnpinnedStartButtons() {
  const job = useAppStore('bounce', (state) => state.job)

  return bounceKindSchema.options
    .filter((kind) => kind !== getSuggestedPreflight(job))
    .map((kind) => <PreflightButton key={kind} kind={kind} />)
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1, paddingHorizontal: spacing.xs },
  wrappingButton: { flex: 1, paddingHorizontal: spacing.lg },
})
