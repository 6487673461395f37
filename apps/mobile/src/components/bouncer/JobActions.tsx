import { isRunningPhase } from '@levare/shared/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useApplication'
import { DOUBLE_TAP_INTERVAL_MS } from '../../services/bounce/bounceRequests'
import { ScreenFooter } from '../layout/ScreenFooter'
import { Button } from '../ui/Button'
import { ConfirmationSheet } from '../ui/ConfirmationSheet'
import { CircleAlertIcon, XIcon } from '../ui/icons'
import { Notice } from '../ui/Notice'
import { PinnedStartButtons } from './StartButtons'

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
            action={{ label: t('common.dismiss'), icon: XIcon, onPress: dismissRequestError }}
          />
        )}
        {isRunningPhase(job?.phase) ? (
          <CancelButton
            onPress={job?.phase === 'runRunning' ? () => setIsConfirmingCancel(true) : cancelJob}
          />
        ) : (
          <PinnedStartButtons />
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
