import { getSegmentFills } from '@levare/shared/job'
import type { BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'

type Props = { job: BounceJob }

export function RoundBar({ job }: Props) {
  const { t } = useTranslation()

  return (
    <div
      role="progressbar"
      aria-label={t('job.progress.label')}
      aria-valuenow={job.percent}
      className="flex h-5 gap-1"
    >
      {getSegmentFills(job).map((fill, index) => (
        <div key={index} className="flex-1 overflow-hidden rounded-badge bg-surfaceVariant">
          <div
            className="h-full origin-left bg-primary motion-safe:transition-transform"
            style={{ transform: `scaleX(${fill})` }}
          />
        </div>
      ))}
    </div>
  )
}
