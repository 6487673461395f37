import { setTimeout } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import type { BounceUpdate } from '../bounce/jobRecord'
import type { DesktopServices } from '../desktopServices'

/** Polling keeps the console's cost off the motion path, whatever the phone's send rate. */
const POLL_INTERVAL_MS = 33

export type ConsoleState = ReturnType<typeof getConsoleState>

function getBounceState(updates: BounceUpdate[]) {
  const state = updates.find((update) => update.type === 'bounce.state')?.payload
  return {
    job: !state || state.phase === 'idle' ? null : state,
    validations: updates
      .filter((update) => update.type === 'bounce.validation')
      .map(({ payload }) => payload),
    routing: updates.find((update) => update.type === 'bounce.routing')?.payload ?? null,
  }
}

function getConsoleState(services: DesktopServices) {
  return {
    hostName: services.hostName,
    preferences: services.getPreferences(),
    storage: services.settingsStore.getStorageState(),
    midi: services.midiPorts.getState(),
    pairing: services.hostServer.getPairingState(),
    phones: services.hostServer.getPairedPhones(),
    motion: services.hostServer.getMotionSnapshot(),
    articulation: services.articulationTracker.getSelection(),
    ...getBounceState(services.bounceController.getSnapshot()),
  }
}

/** Yields the whole state first, then the top-level fields that changed. */
export async function* watchConsoleState(
  services: DesktopServices,
  signal?: AbortSignal,
): AsyncGenerator<Partial<ConsoleState>> {
  let previousState: Record<string, unknown> = {}
  while (!signal?.aborted) {
    const state = getConsoleState(services)
    const changes = Object.entries(state).filter(
      ([field, value]) => !isDeepStrictEqual(value, previousState[field]),
    )
    previousState = state
    if (changes.length > 0) yield Object.fromEntries(changes)
    await setTimeout(POLL_INTERVAL_MS)
  }
}
