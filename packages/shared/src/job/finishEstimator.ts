import { isRunningPhase, type BounceJob } from '../protocol'

const MIN_OBSERVED_PERCENT = 3
const MIN_OBSERVED_DURATION_MS = 1_000

/**
 * Returns a function that estimates the end of the job's current phase in epoch milliseconds. It
 * uses the progress observed locally and not `startedAt`, because the host's clock can differ.
 */
export function createFinishEstimator() {
  let baseline: { job: BounceJob; observedAtMs: number } | null = null
  let previousPercent = 0
  let finishAtMs: number | null = null

  return function estimateFinish(job: BounceJob, nowMs: number): number | null {
    if (baseline?.job.id !== job.id || baseline.job.phase !== job.phase) {
      baseline = { job, observedAtMs: nowMs }
      finishAtMs = null
    }

    const observedPercent = job.percent - baseline.job.percent
    const observedDurationMs = nowMs - baseline.observedAtMs
    const canEstimate =
      isRunningPhase(job.phase) &&
      observedPercent >= MIN_OBSERVED_PERCENT &&
      observedDurationMs >= MIN_OBSERVED_DURATION_MS
    if (canEstimate && job.percent !== previousPercent) {
      finishAtMs = nowMs + Math.round(((100 - job.percent) * observedDurationMs) / observedPercent)
    }
    previousPercent = job.percent
    return finishAtMs
  }
}
