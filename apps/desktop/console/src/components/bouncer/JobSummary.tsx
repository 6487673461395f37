import { translateBounceMessage } from '@levare/shared/bounce-text'
import type { BounceJob } from '@levare/shared/protocol'
import { useTranslation } from 'react-i18next'
import { useHostState } from '../../stores/consoleStore'
import { BracketFrame, type BracketTone } from '../ui/BracketFrame'
import { JobProgress } from './JobProgress'

const PHASE_TONES: Record<BounceJob['phase'], BracketTone> = {
  preflightRunning: 'primary',
  preflightPassed: 'success',
  preflightFailed: 'danger',
  runRunning: 'primary',
  completed: 'success',
  cancelled: 'neutral',
  error: 'danger',
}

type Props = { job: BounceJob }

export function JobSummary({ job }: Props) {
  const { t, i18n } = useTranslation()
  const failureCount = useHostState(
    ({ validations }) => validations.filter(({ status }) => status === 'fail').length,
  )
  const { phase, projectName, projectSavedAt } = job
  const isRunning = phase === 'preflightRunning' || phase === 'runRunning'
  const hasRunStarted = phase === 'runRunning' || job.roundIndex > 0
  const count = phase === 'preflightFailed' ? failureCount : job.roundCount

  return (
    <BracketFrame tone={PHASE_TONES[phase]} className="min-h-40 content-center">
      <div className="flex items-end justify-between gap-3">
        <div aria-live="polite">
          <p className="type-sectionLabel mb-1 text-textMuted">
            {hasRunStarted ? t('bouncer.run') : t('bouncer.preflight')} ·{' '}
            {t(`bouncer.kinds.${job.kind}`)}
          </p>
          <h2 className="type-heading">
            {t(`bouncer.phases.${phase}`, { count, round: Math.max(1, job.roundIndex) })}
          </h2>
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
          <p>{translateBounceMessage(i18n, job) ?? t(`bouncer.hints.${phase}`)}</p>
          {projectSavedAt && (
            <p className="mt-2 text-textSubtle">
              {projectName} · {t('bouncer.savedAt', { date: new Date(projectSavedAt) })}
            </p>
          )}
        </div>
      )}
    </BracketFrame>
  )
}
