import { createFinishEstimator, formatRemainingTime, formatTime } from '@levare/shared/job'
import type { BounceJob } from '@levare/shared/protocol'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentTime } from '../../hooks/useCurrentTime'
import { RoundBar } from './RoundBar'

type Props = { job: BounceJob }

export function JobProgress({ job }: Props) {
  const { t, i18n } = useTranslation()
  const nowMs = useCurrentTime()
  const [estimateFinish] = useState(createFinishEstimator)
  const finishAtMs = estimateFinish(job, nowMs)

  return (
    <div className="mt-3 flex flex-col gap-3">
      <RoundBar job={job} />
      <p className="type-detail flex flex-wrap justify-between gap-x-4 text-textMuted">
        <span>
          {t('job.progress.started', { time: formatTime(job.startedAt ?? nowMs, i18n.language) })}
        </span>
        {finishAtMs !== null && <span>{formatRemainingTime(t, finishAtMs - nowMs)}</span>}
      </p>
    </div>
  )
}
