const SILENCE_TIMEOUT_MS = 500
const CHECK_INTERVAL_MS = 100
const MAX_SILENT_CHECKS = SILENCE_TIMEOUT_MS / CHECK_INTERVAL_MS

/**
 * Calls `onSilent` once when samples have stopped for 500 ms. It polls, because restarting a
 * timeout would put two native calls on the path of every sample.
 */
export function createSilenceWatchdog(onSilent: () => void) {
  let interval: ReturnType<typeof setInterval> | undefined
  let checksSinceSample = 0

  function checkSilence() {
    if (checksSinceSample === MAX_SILENT_CHECKS) onSilent()
    checksSinceSample += 1
  }

  function recordSample() {
    checksSinceSample = 0
  }

  function stop() {
    if (interval !== undefined) clearInterval(interval)
    interval = undefined
  }

  function start() {
    stop()
    checksSinceSample = 0
    interval = setInterval(checkSilence, CHECK_INTERVAL_MS)
  }

  return { start, stop, recordSample }
}
