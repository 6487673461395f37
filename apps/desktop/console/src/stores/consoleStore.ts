import type { ConsoleRouter } from '@levare/desktop/src/console/consoleRouter'
import type { ConsoleState } from '@levare/desktop/src/console/consoleState'
import type { Preferences } from '@levare/desktop/src/settings/settings'
import { createTRPCClient, createWSClient, wsLink } from '@trpc/client'
import { create } from 'zustand'

const RECONNECT_DELAY_MS = 1_000

type StoreState = {
  /** `null` until the host has sent its state. */
  host: ConsoleState | null
  isHostStopped: boolean
  /** Edits that the host has not confirmed yet. */
  pendingPreferences: Preferences | null
  hasRequestFailed: boolean
}

export const useConsoleStore = create<StoreState>(() => ({
  host: null,
  isHostStopped: false,
  pendingPreferences: null,
  hasRequestFailed: false,
}))

const { getState, setState } = useConsoleStore

const socketClient = createWSClient({
  url: `ws://${location.host}`,
  retryDelayMs: () => RECONNECT_DELAY_MS,
  onOpen: () => setState({ isHostStopped: false }),
  onClose: () => setState({ isHostStopped: true }),
})

export const hostApi = createTRPCClient<ConsoleRouter>({
  links: [wsLink({ client: socketClient })],
})

function mergeHostState(changes: Partial<ConsoleState>) {
  // The first update of a subscription has every field.
  setState(({ host }) => ({ host: { ...host, ...changes } as ConsoleState }))
}

function selectHost({ host }: StoreState): ConsoleState {
  if (!host) throw new Error('The host state was read before it arrived')
  return host
}

function selectPreferences(state: StoreState): Preferences {
  return state.pendingPreferences ?? selectHost(state).preferences
}

export function watchHostState() {
  hostApi.watchState.subscribe(undefined, { onData: mergeHostState })
}

export function useHostState<Value>(selector: (state: ConsoleState) => Value): Value {
  return useConsoleStore((state) => selector(selectHost(state)))
}

export function usePreferences(): Preferences {
  return useConsoleStore(selectPreferences)
}

/** Shows a notice if `request` fails, until the next request succeeds. */
export function trackRequest(request: Promise<unknown>) {
  request.then(
    () => setState({ hasRequestFailed: false }),
    () => setState({ hasRequestFailed: true }),
  )
}

/** Shows `changes` at once, and reverts them if the host does not accept them. */
export function updatePreferences(changes: Partial<Preferences>) {
  const pendingPreferences = { ...selectPreferences(getState()), ...changes }
  setState({ pendingPreferences })
  trackRequest(
    hostApi.updatePreferences
      .mutate(changes)
      .then((preferences) => mergeHostState({ preferences }))
      .finally(() => {
        const isLatestEdit = getState().pendingPreferences === pendingPreferences
        if (isLatestEdit) setState({ pendingPreferences: null })
      }),
  )
}
