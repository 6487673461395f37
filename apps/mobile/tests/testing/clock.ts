import { setImmediate as waitForEventLoop, setTimeout as waitRealTime } from 'node:timers/promises'
import { act } from '@testing-library/react-native'

const CLOCK_STEP_MS = 100
/** Enough event loop turns for a message and its reply to cross the loopback sockets. */
const TURNS_PER_STEP = 10
const POLL_INTERVAL_MS = 10
const MAX_POLL_COUNT = 500

/** Timers are fake for the app and the host alike. Sockets stay real. */
export function installFakeClock() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  })
}

export async function advanceTime(durationMs: number, stepMs = CLOCK_STEP_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(async () => {
      jest.advanceTimersByTime(stepMs)
      for (let turn = 0; turn < TURNS_PER_STEP; turn++) await waitForEventLoop()
    })
  }
}

/** Lets socket traffic flow, with the clock stopped, until `getResult` no longer throws. */
export async function waitUntil<Result>(getResult: () => Result): Promise<Result> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    try {
      return getResult()
    } catch {
      await act(() => waitRealTime(POLL_INTERVAL_MS))
    }
  }
  return getResult()
}
