// Limits the burst after a long pause, as in a hidden browser tab.
const MAX_BACKLOG_MS = 1_000

/**
 * Calls `onTick` with timestamps exactly `1 / rateHz` apart. Like a hardware sensor, it delivers
 * the samples that fell due while the thread was busy. Returns the handle for `clearInterval`.
 */
export function startSampleClock(rateHz: number, onTick: (timestampMs: number) => void) {
  const periodMs = 1_000 / rateHz
  let dueAtMs = performance.now() + periodMs

  return setInterval(() => {
    const nowMs = performance.now()
    dueAtMs = Math.max(dueAtMs, nowMs - MAX_BACKLOG_MS)
    for (; dueAtMs <= nowMs; dueAtMs += periodMs) onTick(dueAtMs)
  }, periodMs)
}
