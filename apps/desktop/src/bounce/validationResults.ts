import type { BounceMessageCode, ValidationId } from '@levare/shared/bounce-text'
import type { ValidationResult } from './bounceEngine'

const MAX_LISTED_NAMES = 8

/** Passes if `names` is empty. Otherwise returns `finding` with the count and the first names. */
export function createListResult(
  finding: { id: ValidationId; status: 'warn' | 'fail'; code: BounceMessageCode },
  names: string[],
): ValidationResult {
  const uniqueNames = [...new Set(names)]
  if (uniqueNames.length === 0) return { id: finding.id, status: 'pass' }

  const listedNames = uniqueNames.slice(0, MAX_LISTED_NAMES)
  if (uniqueNames.length > MAX_LISTED_NAMES) listedNames.push('…')
  return { ...finding, params: { count: uniqueNames.length, names: listedNames.join(', ') } }
}
