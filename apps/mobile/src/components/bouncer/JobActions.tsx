import { bounceKindSchema, isRunningPhase } from '@levare/shared/protocol'
import { spacing } from '@levare/shared/theme'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../hooks/useApplication'
import { DOUBLE_TAP_INTERVAL_MS } from '../../services/bounce/bounceRequests'
import { canStartRun } from '../../stores/bounceStore'
import { ScreenFooter } from '../layout/ScreenFooter'
import { Button } from '../ui/Button'
import { ConfirmationSheet } from '../ui/ConfirmationSheet'
import { CircleAlertIcon, PlayIcon, XIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'

function StartActions() {
  const { t } = useTranslation()
  const bounce = useAppStore('bounce', (state) => state)

  return (
    <>
      <View style={styles.preflightRow}>
        {bounceKindSchema.options.map((kind) => (
          <Button
            key={kind}
            label={t(`job.actions.${kind}`)}
            isDisabled={!bounce.isCurrent}
            isLoading={bounce.pendingRequest === kind}
            onPress={() => bounce.startPreflight(kind)}
            style={styles.preflightButton}
          />
        ))}
      </View>
      <Button
        variant="primary"
        icon={PlayIcon}
        label={t('job.actions.run')}
        isDisabled={!canStartRun(bounce)}
        isLoading={bounce.pendingRequest === 'run'}
        onPress={bounce.startRun}
      />
    </>
  )
}

function CancelButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  const { isCurrent, pendingRequest } = useAppStore('bounce', (state) => state)
  const [shownAtMs] = useState(() => Date.now())

  // This button replaces "Start real run", so it would receive the second half of a double tap.
  function handlePress() {
    if (Date.now() - shownAtMs >= DOUBLE_TAP_INTERVAL_MS) onPress()
  }

  return (
    <Button
      variant="dangerOutline"
      icon={XIcon}
      label={t('job.actions.cancel')}
      isDisabled={!isCurrent}
      isLoading={pendingRequest === 'cancel'}
      onPress={handlePress}
    />
  )
}

export function JobActions() {
  const { t } = useTranslation()
  const { job, isCurrent, requestError, cancelJob, dismissRequestError } = useAppStore(
    'bounce',
    (state) => state,
  )
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false)

  function answerConfirmation(isConfirmed: boolean) {
    setIsConfirmingCancel(false)
    if (isConfirmed) cancelJob()
  }

  return (
    <>
      <ScreenFooter>
        {requestError && (
          <Notice
            icon={CircleAlertIcon}
            message={t(`bouncer.requestErrors.${requestError}`)}
            action={{ label: t('common.dismiss'), onPress: dismissRequestError }}
          />
        )}
        {isRunningPhase(job?.phase) ? (
          <CancelButton
            onPress={job?.phase === 'runRunning' ? () => setIsConfirmingCancel(true) : cancelJob}
          />
        ) : (
          <StartActions />
        )}
      </ScreenFooter>
      {isConfirmingCancel && (
        <ConfirmationSheet
          text={t('job.cancelRun', { returnObjects: true })}
          isObsolete={!isCurrent || job?.phase !== 'runRunning'}
          onAnswer={answerConfirmation}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  preflightRow: { flexDirection: 'row', gap: spacing.sm },
  preflightButton: { flexGrow: 1, flexShrink: 1 },
})
