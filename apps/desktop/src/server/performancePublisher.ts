import { isDeepStrictEqual } from 'node:util'
import { limits, type PerformanceInfo } from '@levare/shared/protocol'

const MIN_INTERVAL_MS = Math.ceil(1_000 / limits.maxPerformanceUpdatesPerSecond)

type Options = {
  getInfo: () => PerformanceInfo
  sendInfo: (info: PerformanceInfo) => void
}

/** Sends `perf` when it has changed. */
export function createPerformancePublisher({ getInfo, sendInfo }: Options) {
  let sentInfo: PerformanceInfo | undefined
  let cooldownTimer: NodeJS.Timeout | undefined

  function cancelCooldown() {
    clearTimeout(cooldownTimer)
    cooldownTimer = undefined
  }

  function publishNow() {
    cancelCooldown()
    const info = getInfo()
    if (isDeepStrictEqual(info, sentInfo)) return
    sentInfo = info
    // The check at the end of the cooldown delivers the final values of a movement.
    cooldownTimer = setTimeout(publishNow, MIN_INTERVAL_MS)
    sendInfo(info)
  }

  function publishThrottled() {
    if (!cooldownTimer) publishNow()
  }

  return {
    publishNow,
    publishThrottled,
    /** What the connected phones have, so that a new phone misses no later change. */
    getPublishedInfo: () => sentInfo ?? getInfo(),
    close: cancelCooldown,
  }
}
