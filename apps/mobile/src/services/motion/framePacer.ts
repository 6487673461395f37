// A frame this late still keeps the schedule. Otherwise sensor jitter would lower the frame rate.
const JITTER_ALLOWANCE_MS = 20
const RATE_WINDOW_MS = 10_000

/**
 * Returns a function that tells whether the sample at `timestampMs` becomes a frame. The period is
 * lengthened by the jitter allowance, so that no window of 10 s holds more than `rateHz` allows.
 */
export function createFramePacer(rateHz: number) {
  const framesPerWindow = (rateHz * RATE_WINDOW_MS) / 1_000
  const periodMs = (RATE_WINDOW_MS + JITTER_ALLOWANCE_MS) / framesPerWindow
  let dueAtMs = -Infinity

  return function claimFrame(timestampMs: number): boolean {
    if (!Number.isFinite(timestampMs) || timestampMs < dueAtMs) return false
    dueAtMs = Math.max(dueAtMs, timestampMs - JITTER_ALLOWANCE_MS) + periodMs
    return true
  }
}
