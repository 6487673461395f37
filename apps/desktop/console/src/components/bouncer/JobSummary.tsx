import {
  formatTime,
  getJobDetail,
  getJobHeadline,
  getJobStage,
  phaseColors,
} from '@levare/shared/job'
import { isRunningPhase, type BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useHostState } from '../../stores/consoleStore'
import { BracketFrame } from '../ui/BracketFrame'
import { JobProgress } from './JobProgress'
import { WrappingName } from './WrappingName'

type Props = { job: BounceJob }

export function JobSummary({ job }: Props) {
  const { t, i18n } = useTranslation()
  const validations = useHostState((state) => state.validations)
  const isRunning = isRunningPhase(job.phase)

  return (
    <BracketFrame color={phaseColors[job.phase]} className="min-h-40 content-center">
      <div className="flex items-end justify-between gap-3">
        <div aria-live="polite">
          <p className="type-sectionLabel mb-1 text-textMuted">{getJobStage(t, job)}</p>
          <h2 className="type-heading">{getJobHeadline(t, job, validations)}</h2>
        </div>
        {isRunning && (
          <p className="type-display whitespace-nowrap" aria-hidden>
            {job.percent}
            <span className="type-heading">%</span>
          </p>
        )}
      </div>
      {isRunning ? (
        <JobProgress job={job} />
      ) : (
        <div className="type-detail mt-1 text-textMuted">
          <p>{getJobDetail(i18n, job, validations, job.roundCount)}</p>
          {job.projectSavedAt && (
            <p className="mt-2 text-textSubtle">
              <WrappingName name={job.projectName ?? ''} /> ·{' '}
              {t('job.projectSaved', { time: formatTime(job.projectSavedAt, i18n.language) })}
            </p>
          )}
        </div>
      )}
    </BracketFrame>
  )
}
