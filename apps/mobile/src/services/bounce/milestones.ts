import { isRunningPhase, type BounceJob, type BounceState } from '@levare/shared/protocol'

/** The preflight and the real run share a job id, and each has its own milestones. */
type JobStage = 'preflight' | 'run'

export type JobOutcome =
  Exclude<BounceJob['phase'], 'preflightRunning' | 'runRunning'> | 'interrupted'

export type Milestone = { job: BounceJob; stage: JobStage } & (
  | { type: 'started' }
  | { type: 'roundsCompleted'; firstRound: number; lastRound: number }
  | { type: 'ended'; outcome: JobOutcome }
)

type StageProgress = { stage: JobStage; completedRoundCount: number; hasEnded: boolean }

function getStage({ phase }: BounceJob, previous: StageProgress | undefined): JobStage {
  if (phase === 'runRunning' || phase === 'completed') return 'run'
  if (phase !== 'cancelled' && phase !== 'error') return 'preflight'
  // Either stage can end this way. It is the real run if the preflight is known to be over.
  return previous?.stage === 'run' || previous?.hasEnded ? 'run' : 'preflight'
}

function getOutcome({ phase }: BounceJob): JobOutcome | null {
  return phase === 'preflightRunning' || phase === 'runRunning' ? null : phase
}

function countCompletedRounds({ phase, roundIndex, roundCount }: BounceJob): number {
  if (phase === 'completed') return roundCount
  return Math.min(phase === 'preflightPassed' ? roundIndex : roundIndex - 1, roundCount)
}

/**
 * Returns a function that lists the milestones that a `bounce.state` adds to the earlier states of
 * one host. No milestone is listed twice, and the first state lists none.
 */
export function createMilestoneDetector() {
  const progressByJobId = new Map<string, StageProgress>()
  const finishedJobIds = new Set<string>()
  let previousState: BounceState | null = null

  function advanceJob(job: BounceJob, outcome: JobOutcome | null): Milestone[] {
    const previous = progressByJobId.get(job.id)
    const stage = getStage(job, previous)
    const known = previous?.stage === stage ? previous : undefined
    const isEarlierStage = stage === 'preflight' && previous?.stage === 'run'
    if (finishedJobIds.has(job.id) || isEarlierStage || known?.hasEnded) return []

    const firstRound = (known?.completedRoundCount ?? 0) + 1
    const lastRound = Math.max(countCompletedRounds(job), firstRound - 1)
    const hasEnded = outcome !== null
    progressByJobId.set(job.id, { stage, completedRoundCount: lastRound, hasEnded })
    if (hasEnded && outcome !== 'preflightPassed') finishedJobIds.add(job.id)

    const milestones: Milestone[] = []
    if (lastRound >= firstRound) {
      milestones.push({ type: 'roundsCompleted', job, stage, firstRound, lastRound })
    } else if (!known && !hasEnded) {
      milestones.push({ type: 'started', job, stage })
    }
    if (hasEnded) milestones.push({ type: 'ended', job, stage, outcome })
    return milestones
  }

  function listMilestones(state: BounceState): Milestone[] {
    if (state.phase !== 'idle') return advanceJob(state, getOutcome(state))
    if (!previousState || previousState.phase === 'idle') return []
    return isRunningPhase(previousState.phase) ? advanceJob(previousState, 'interrupted') : []
  }

  return function detectMilestones(state: BounceState): Milestone[] {
    const isFirstState = previousState === null
    const milestones = listMilestones(state)
    previousState = state
    return isFirstState ? [] : milestones
  }
}
