import type { BounceJob } from '../protocol'
import type { ColorToken } from '../theme'

/** The color of the brackets around a job's summary. */
export const phaseColors: Record<BounceJob['phase'], ColorToken> = {
  preflightRunning: 'primary',
  preflightPassed: 'success',
  preflightFailed: 'danger',
  runRunning: 'primary',
  completed: 'success',
  cancelled: 'textSubtle',
  error: 'danger',
}
