import type { BounceJob } from '../protocol'

const MAX_SEGMENT_COUNT = 12

/** The fill of each segment of the round bar, from 0 to 1. One segment stands for a continuous bar. */
export function getSegmentFills({ roundIndex, roundCount, percent }: BounceJob): number[] {
  if (roundIndex === 0 || roundCount === 0 || roundCount > MAX_SEGMENT_COUNT) return [percent / 100]

  return Array.from({ length: roundCount }, (_, index) => {
    const round = index + 1
    if (round !== roundIndex) return round < roundIndex ? 1 : 0
    return Math.min(1, Math.max(0, (percent / 100) * roundCount - index))
  })
}

export type OutputStatus = 'pending' | 'running' | 'pass' | 'fail' | 'skipped'

export function getOutputStatus({ phase, roundIndex }: BounceJob, round: number): OutputStatus {
  if (phase.startsWith('preflight')) return 'pending'
  if (phase === 'completed' || round < roundIndex) return 'pass'
  if (phase === 'runRunning') return round === roundIndex ? 'running' : 'pending'
  return phase === 'error' && round === roundIndex ? 'fail' : 'skipped'
}
