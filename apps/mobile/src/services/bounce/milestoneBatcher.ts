import { createTimer } from '../timer'
import type { Milestone } from './milestones'

const DEBOUNCE_DELAY_MS = 200

type RoundsMilestone = Extract<Milestone, { type: 'roundsCompleted' }>

/**
 * Passes milestones to `onMilestone` in order, and merges rounds that arrive together. A socket that
 * outlives a stall or a suspension delivers every missed `bounce.state` at once.
 */
export function createMilestoneBatcher(onMilestone: (milestone: Milestone) => void) {
  const debounceTimer = createTimer(flushRounds)
  let pendingRounds: RoundsMilestone | null = null

  function flushRounds() {
    debounceTimer.stop()
    if (pendingRounds) onMilestone(pendingRounds)
    pendingRounds = null
  }

  function addRounds(rounds: RoundsMilestone) {
    if (rounds.stage !== pendingRounds?.stage) flushRounds()
    pendingRounds = { ...rounds, firstRound: pendingRounds?.firstRound ?? rounds.firstRound }
    debounceTimer.start(DEBOUNCE_DELAY_MS)
  }

  /** Call `flushRounds` before adding a milestone of another job. */
  function addMilestone(milestone: Milestone) {
    if (milestone.type === 'roundsCompleted') return addRounds(milestone)
    flushRounds()
    onMilestone(milestone)
  }

  return { addMilestone, flushRounds }
}
