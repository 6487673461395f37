import type { StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/createServices'
import type { HostBrowserState } from '../services/hosts/hostBrowser'
import type { SavedHost } from '../services/storage/hostsDocument'
import { createMirrorStore } from './mirrorStore'

export type { SavedHost }

export type HostsState = HostBrowserState & {
  /** The favorite first, then in the order of pairing. */
  savedHosts: SavedHost[]
  restartDiscovery: () => void
  renameHost: (hostId: string, name: string) => void
  toggleFavorite: (hostId: string) => void
  forgetHost: (hostId: string) => void
  forgetAllHosts: () => void
}

function sortFavoriteFirst(hosts: SavedHost[]): SavedHost[] {
  return [...hosts.filter((host) => host.isFavorite), ...hosts.filter((host) => !host.isFavorite)]
}

export function createHostsStore(services: Services): StoreApi<HostsState> {
  const { hosts, hostRegistry, hostBrowser, hostCoordinator } = services
  return createMirrorStore({
    sources: [hosts.state, hostBrowser.state],
    readValues: () => ({
      ...hostBrowser.state.getState(),
      savedHosts: sortFavoriteFirst(hosts.getValue()),
    }),
    actions: {
      restartDiscovery: hostBrowser.startDiscovery,
      renameHost: hostRegistry.renameHost,
      toggleFavorite: hostRegistry.toggleFavorite,
      forgetHost: hostCoordinator.forgetHost,
      forgetAllHosts: hostCoordinator.forgetAllHosts,
    },
  })
}
