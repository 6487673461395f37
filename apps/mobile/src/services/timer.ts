/** A single timeout. `start` replaces the pending one. */
export function createTimer(onTimeout: () => void) {
  let handle: ReturnType<typeof setTimeout> | undefined

  function stop() {
    if (handle !== undefined) clearTimeout(handle)
    handle = undefined
  }

  function start(delayMs: number) {
    stop()
    handle = setTimeout(onTimeout, delayMs)
  }

  return { start, stop }
}
