import { getSuggestedPreflight } from '@levare/shared/job'
import { bounceKindSchema, isRunningPhase, type BounceJob } from '@levare/shared/protocol'
import { Play, X } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hostApi, trackRequest, usePreferences } from '../../stores/consoleStore'
import { Button } from '../ui/Button'
import { ConfirmDialog } from '../ui/ConfirmDialog'

function CancelAction({ job }: { job: BounceJob }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const cancelJob = () => trackRequest(hostApi.cancelJob.mutate(job.id))

  return (
    <>
      <Button
        variant="dangerOutline"
        icon={X}
        className="col-span-full"
        onClick={job.phase === 'runRunning' ? () => setIsConfirming(true) : cancelJob}
      >
        {t('actions.cancel')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={t('job.cancelRun.title')}
          message={t('job.cancelRun.message')}
          confirmLabel={t('job.cancelRun.confirm')}
          dismissLabel={t('job.cancelRun.decline')}
          onConfirm={cancelJob}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

type Props = { job: BounceJob | null }

export function JobActions({ job }: Props) {
  const { t } = useTranslation()
  const { projectFile } = usePreferences().bounce
  const isRunning = job !== null && isRunningPhase(job.phase)

  return (
    <div className="grid gap-2 @sm:grid-cols-2">
      {bounceKindSchema.options.map((kind) => (
        <Button
          key={kind}
          variant={kind === getSuggestedPreflight(job) ? 'primary' : 'secondary'}
          disabled={!projectFile || isRunning}
          isLoading={job?.phase === 'preflightRunning' && job.kind === kind}
          onClick={() => trackRequest(hostApi.startPreflight.mutate(kind))}
        >
          {t(`job.actions.${kind}`)}
        </Button>
      ))}
      {isRunning ? (
        <CancelAction job={job} />
      ) : (
        <Button
          variant="primary"
          icon={Play}
          className="col-span-full"
          disabled={job?.phase !== 'preflightPassed'}
          onClick={() => job && trackRequest(hostApi.startRun.mutate(job.id))}
        >
          {t('job.actions.run')}
        </Button>
      )}
    </div>
  )
}
