import { translateBounceMessage } from '../bounce-text'
import type { BounceJob, Validation } from '../protocol'
import type { i18n as I18n, TFunction } from 'i18next'
import { countValidations } from './validations'

const MINUTE_MS = 60_000

export function getJobStage(t: TFunction, job: BounceJob): string {
  const kind = t(`job.kinds.${job.kind}`)

  switch (job.phase) {
    case 'preflightRunning':
    case 'preflightPassed':
    case 'preflightFailed':
      return t('job.stages.preflight', { kind })
    case 'runRunning':
    case 'completed':
      return t('job.stages.run', { kind })
    case 'cancelled':
    case 'error':
      return kind
  }
}

export function getJobHeadline(t: TFunction, job: BounceJob, validations: Validation[]): string {
  const { phase, roundIndex, roundCount } = job

  switch (phase) {
    case 'preflightRunning':
    case 'runRunning':
      if (roundIndex > 0) return t('job.summary.round', { roundIndex, roundCount })
      return t(phase === 'runRunning' ? 'job.summary.starting' : 'job.summary.checking')
    case 'preflightPassed': {
      const count = countValidations(validations, 'warn')
      return count === 0 ? t('job.summary.passed') : t('job.summary.passedWithWarnings', { count })
    }
    case 'preflightFailed':
      return t('job.summary.failed', { count: countValidations(validations, 'fail') })
    case 'completed':
    case 'cancelled':
    case 'error':
      return t(`job.summary.${phase}`)
  }
}

/** The outcome and next step of a job that is not running. */
export function getJobDetail(
  i18n: I18n,
  job: BounceJob,
  validations: Validation[],
  fileCount: number,
): string | undefined {
  switch (job.phase) {
    case 'preflightRunning':
    case 'runRunning':
      return undefined
    case 'preflightPassed':
      return i18n.t('job.summary.passedDetail', { count: fileCount })
    case 'preflightFailed':
      return i18n.t('job.summary.failedDetail', {
        count: countValidations(validations, 'fail'),
      })
    case 'completed':
      return i18n.t('job.summary.completedDetail', { count: fileCount })
    case 'cancelled':
      return i18n.t('job.summary.cancelledDetail')
    case 'error':
      return translateBounceMessage(i18n, job) ?? i18n.t('job.summary.errorDetail')
  }
}

export function formatRemainingTime(t: TFunction, remainingMs: number): string {
  if (remainingMs < MINUTE_MS) return t('job.progress.underOneMinute')
  return t('job.progress.minutesLeft', { minutes: Math.round(remainingMs / MINUTE_MS) })
}
