import type { BounceJob, BounceKind } from '../protocol'

/** The preflight that is the next step, and so the primary button. */
export function getSuggestedPreflight(job: BounceJob | null): BounceKind | null {
  if (!job) return 'mainPresets'
  return job.phase === 'preflightPassed' || job.phase === 'completed' ? null : job.kind
}
