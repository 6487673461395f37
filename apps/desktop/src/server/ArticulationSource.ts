import type { PerformanceInfo } from '@levare/shared/protocol'

export type Articulation = Pick<PerformanceInfo, 'articulationSet' | 'technique'>

export type ArticulationSource = {
  getArticulation: () => Articulation
  /** Calls `listener` after each change. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void
}
