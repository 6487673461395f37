import { isIpv6Address } from '../connection/hostAddress'
import type { HostConnection } from '../connection/hostConnection'
import type { DiscoveredHost, HostBrowser } from './hostBrowser'
import type { HostRegistry } from './hostRegistry'

type Dependencies = {
  hostRegistry: HostRegistry
  hostBrowser: HostBrowser
  connection: HostConnection
}

/** Prefers `savedAddress`, which is known to have worked, unless the host no longer has it. */
function canKeepAddress(savedAddress: string, resolvedAddresses: string[]): boolean {
  // Android before 14 resolves a single address, so IPv6 alone does not rule out the IPv4 address.
  const isIpv4Unknown = resolvedAddresses.every(isIpv6Address) && !isIpv6Address(savedAddress)
  return resolvedAddresses.includes(savedAddress) || isIpv4Unknown
}

/** Keeps the saved hosts, the discovered hosts and the connection consistent with each other. */
export function createHostCoordinator({ hostRegistry, hostBrowser, connection }: Dependencies) {
  function followDiscoveredHost(host: DiscoveredHost, addresses: string[]) {
    const { id, port } = host
    const savedHost = hostRegistry.findHost(id)
    if (!savedHost) return

    const address = canKeepAddress(savedHost.address, addresses) ? savedHost.address : host.address
    const hasMoved = savedHost.address !== address || savedHost.port !== port
    if (hasMoved) hostRegistry.updateHost(id, { address, port })

    const { hostId, status } = connection.state.getState()
    const isRetrying = status === 'reconnecting' || status === 'offline'
    const isAttemptOutdated = status === 'connecting' && hasMoved
    if (hostId === id && (isRetrying || isAttemptOutdated)) connection.retryConnection()
  }

  function unpairRefusingHost() {
    const { hostId, lastError } = connection.state.getState()
    if (hostId !== null && lastError === 'tokenRefused') hostRegistry.unpairHost(hostId)
  }

  /** A host counts as seen at the start and at the end of its connection. */
  function recordLastSeen(connectedHostId: string | null, previousHostId: string | null) {
    const hostId = connectedHostId ?? previousHostId
    if (hostId !== null) hostRegistry.updateHost(hostId, { lastSeen: new Date().toISOString() })
  }

  function connectToPreferredHost() {
    const host = hostRegistry.findPreferredHost()
    if (host && connection.state.getState().status === 'idle') connection.connectToHost(host.id)
  }

  function forgetHost(hostId: string) {
    if (hostId === connection.state.getState().hostId) connection.disconnect()
    hostBrowser.hideHosts([hostId])
    hostRegistry.removeHost(hostId)
  }

  function forgetAllHosts() {
    connection.disconnect()
    hostBrowser.hideHosts(hostRegistry.listHosts().map(({ id }) => id))
    hostRegistry.removeAllHosts()
  }

  hostBrowser.events.on('resolved', followDiscoveredHost)
  connection.state.subscribe(({ status }) => status, unpairRefusingHost)
  connection.state.subscribe(
    ({ status, hostId }) => (status === 'connected' ? hostId : null),
    recordLastSeen,
  )

  return { connectToPreferredHost, forgetHost, forgetAllHosts }
}
