import type { TFunction } from 'i18next'
import type { Validation, ValidationStatus } from '../protocol'

// Pending and passed rows share a rank, so a row does not move when it passes.
const SORT_RANKS = { fail: 0, warn: 1, pending: 2, pass: 2 }

export function sortValidations(validations: Validation[]): Validation[] {
  return [...validations].sort((a, b) => SORT_RANKS[a.status] - SORT_RANKS[b.status])
}

export function countValidations(validations: Validation[], status: ValidationStatus): number {
  return validations.filter((validation) => validation.status === status).length
}

/** A warning does not block the run, so it leaves the overall status at `pass`. */
export function getOverallStatus(validations: Validation[]): ValidationStatus {
  if (countValidations(validations, 'fail') > 0) return 'fail'
  return countValidations(validations, 'pending') > 0 ? 'pending' : 'pass'
}

/** For example "5 passed, 1 warning". */
export function summarizeValidations(t: TFunction, validations: Validation[]): string {
  return (['pass', 'warn', 'fail'] as const)
    .map((status) => ({ status, count: countValidations(validations, status) }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => t(`job.validations.counts.${status}`, { count }))
    .join(', ')
}
