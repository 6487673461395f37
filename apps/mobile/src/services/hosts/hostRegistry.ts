import { Mutex } from 'async-mutex'
import type { TokenStorage } from '../../device/DeviceServices'
import type { HostEndpoint } from '../connection/hostAddress'
import { createServiceState } from '../serviceState'
import type { HostsDocument, SavedHost } from '../storage/hostsDocument'
import type { StorageProblem } from '../storage/storedDocument'

export type HostRegistry = ReturnType<typeof createHostRegistry>
export type HostDescription = HostEndpoint & { id: string; name: string }

type Dependencies = { hosts: HostsDocument; tokenStorage: TokenStorage }
type TokenResult = { ok: true; token: string | null } | { ok: false }

/** The saved hosts and their tokens. A token is removed once its host is unpaired or forgotten. */
export function createHostRegistry({ hosts, tokenStorage }: Dependencies) {
  const state = createServiceState<{ problem: StorageProblem }>({ problem: null })
  // A token must not be removed as unused between its write and the write of its host.
  const mutex = new Mutex()

  function findHost(hostId: string): SavedHost | undefined {
    return hosts.getValue().find((host) => host.id === hostId)
  }

  /** The favorite paired host, else the one seen most recently. */
  function findPreferredHost(): SavedHost | undefined {
    const pairedHosts = hosts.getValue().filter((host) => host.isPaired)
    pairedHosts.sort((first, second) => Date.parse(first.lastSeen) - Date.parse(second.lastSeen))
    return pairedHosts.find((host) => host.isFavorite) ?? pairedHosts.at(-1)
  }

  function updateHost(hostId: string, changes: Partial<SavedHost>) {
    hosts.updateValue((savedHosts) =>
      savedHosts.map((host) => (host.id === hostId ? { ...host, ...changes } : host)),
    )
  }

  /** Rejects if the keychain fails. A host that is already saved keeps its name and favorite mark. */
  function savePairedHost({ id, name, address, port }: HostDescription, token: string) {
    return mutex.runExclusive(async () => {
      await tokenStorage.setToken(id, token)
      const changes = { address, port, isPaired: true, lastSeen: new Date().toISOString() }
      hosts.updateValue((savedHosts) =>
        savedHosts.some((host) => host.id === id)
          ? savedHosts.map((host) => (host.id === id ? { ...host, ...changes } : host))
          : [...savedHosts, { id, name, isFavorite: false, ...changes }],
      )
    })
  }

  async function readToken(hostId: string): Promise<TokenResult> {
    try {
      return { ok: true, token: await tokenStorage.getToken(hostId) }
    } catch {
      return { ok: false }
    }
  }

  function removeUnusedTokens() {
    void mutex.runExclusive(async () => {
      // Without the stored host list, every token would appear unused.
      if (!hosts.state.getState().isLoaded) return
      try {
        for (const hostId of await tokenStorage.listHostIds()) {
          const isInUse = findHost(hostId)?.isPaired ?? hosts.hasUnreadableEntry(hostId)
          if (!isInUse) await tokenStorage.removeToken(hostId)
        }
        state.setState({ problem: null })
      } catch {
        state.setState({ problem: 'saveFailed' })
      }
    })
  }

  function renameHost(hostId: string, name: string) {
    if (name.trim() !== '') updateHost(hostId, { name: name.trim() })
  }

  function toggleFavorite(hostId: string) {
    const favoriteId = findHost(hostId)?.isFavorite ? null : hostId
    hosts.updateValue((savedHosts) =>
      savedHosts.map((host) => ({ ...host, isFavorite: host.id === favoriteId })),
    )
  }

  function unpairHost(hostId: string) {
    updateHost(hostId, { isPaired: false })
    removeUnusedTokens()
  }

  function removeHost(hostId: string) {
    hosts.updateValue((savedHosts) => savedHosts.filter((host) => host.id !== hostId))
    removeUnusedTokens()
  }

  function removeAllHosts() {
    hosts.clearEntries()
    removeUnusedTokens()
  }

  // The iOS keychain keeps the tokens of an earlier installation.
  hosts.state.subscribe(({ isLoaded }) => isLoaded, removeUnusedTokens)

  return {
    state,
    listHosts: hosts.getValue,
    findHost,
    findPreferredHost,
    readToken,
    savePairedHost,
    updateHost,
    renameHost,
    toggleFavorite,
    unpairHost,
    removeHost,
    removeAllHosts,
    retryStorage: removeUnusedTokens,
  }
}
