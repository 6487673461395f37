import { translateBounceMessage } from '@levare/shared/bounce-text'
import type { BounceJob, Validation, ValidationStatus } from '@levare/shared/protocol'
import type { i18n as I18n, TFunction } from 'i18next'

export function countValidations(validations: Validation[], status: ValidationStatus): number {
  return validations.filter((validation) => validation.status === status).length
}

export function getJobStage(t: TFunction, job: BounceJob): string {
  const kind = t(`bouncer.kinds.${job.kind}`)

  switch (job.phase) {
    case 'preflightRunning':
    case 'preflightPassed':
    case 'preflightFailed':
      return t('bouncer.stages.preflight', { kind })
    case 'runRunning':
    case 'completed':
      return t('bouncer.stages.run', { kind })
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
      if (roundIndex > 0) return t('bouncer.summary.round', { roundIndex, roundCount })
      return t(phase === 'runRunning' ? 'bouncer.summary.starting' : 'bouncer.summary.checking')
    case 'preflightPassed': {
      const count = countValidations(validations, 'warn')
      return count === 0
        ? t('bouncer.summary.passed')
        : t('bouncer.summary.passedWithWarnings', { count })
    }
    case 'preflightFailed':
      return t('bouncer.summary.failed', { count: countValidations(validations, 'fail') })
    case 'completed':
    case 'cancelled':
    case 'error':
      return t(`bouncer.summary.${phase}`)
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
      return i18n.t('bouncer.summary.passedDetail', { count: fileCount })
    case 'preflightFailed':
      return i18n.t('bouncer.summary.failedDetail', {
        count: countValidations(validations, 'fail'),
      })
    case 'completed':
      return i18n.t('bouncer.summary.completedDetail', { count: fileCount })
    case 'cancelled':
      return i18n.t('bouncer.summary.cancelledDetail')
    case 'error':
      return translateBounceMessage(i18n, job) ?? i18n.t('bouncer.summary.errorDetail')
  }
}
