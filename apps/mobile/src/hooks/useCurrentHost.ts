import type { SavedHost } from '../stores/hostsStore'
import { useAppStore } from './useApplication'

/** The host that the app is connected to or trying to reach. */
export function useCurrentHost(): SavedHost | undefined {
  const hostId = useAppStore('connection', (state) => state.hostId)
  return useAppStore('hosts', (state) => state.savedHosts.find((host) => host.id === hostId))
}
