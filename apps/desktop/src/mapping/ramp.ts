const RAMP_DURATION_MS = 100
const RAMP_STEP_MS = 10

/**
 * A crossfade from fixed start levels to the live ones. It calls `onStep` on its own timer, so it
 * is as smooth at 30 Hz as at 100 Hz.
 */
export function createRamp(onStep: () => void) {
  let startLevels = new Map<string, number | undefined>()
  let startedAtMs = 0
  let timer: NodeJS.Timeout | undefined

  function getProgress() {
    return Math.min(1, (performance.now() - startedAtMs) / RAMP_DURATION_MS)
  }

  function stop() {
    clearInterval(timer)
    startLevels.clear()
  }

  /** A mapping whose start level is undefined takes its live level at once. */
  function start(levelsByMappingId: Map<string, number | undefined>) {
    stop()
    startLevels = levelsByMappingId
    startedAtMs = performance.now()
    timer = setInterval(() => {
      if (getProgress() === 1) stop()
      onStep()
    }, RAMP_STEP_MS)
  }

  function blendLevel(mappingId: string, liveLevel: number): number {
    const startLevel = startLevels.get(mappingId)
    if (startLevel === undefined) return liveLevel
    return startLevel + (liveLevel - startLevel) * getProgress()
  }

  return { start, stop, blendLevel }
}
