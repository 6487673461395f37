import { EventEmitter } from 'eventemitter3'
import type { HostDiscovery, ResolvedService } from '../../device/network'
import { isLocalAddress, isValidPort, normalizeAddress } from '../connection/hostAddress'
import { createServiceState } from '../serviceState'
import { createTimer } from '../timer'
import type { HostDescription } from './hostRegistry'

const SEARCH_DURATION_MS = 5_000

// Usable, but less likely to be reachable than a private IPv4 address.
const FALLBACK_ADDRESS_PATTERN = /:|^169\.254\.|^127\./

export type DiscoveredHost = HostDescription

export type HostBrowserState = {
  discoveredHosts: DiscoveredHost[]
  /** The scan goes on while `listening`, but it has run long enough to report that it found nothing. */
  discoveryStatus: 'searching' | 'listening' | 'denied' | 'failed'
}

export type HostBrowser = ReturnType<typeof createHostBrowser>

/** Returns the addresses of `service` that the app may connect to, best first. */
function listUsableAddresses(service: ResolvedService): string[] {
  const addresses = service.addresses
    .flatMap((address) => normalizeAddress(address) ?? [])
    .filter(isLocalAddress)
  return [
    ...addresses.filter((address) => !FALLBACK_ADDRESS_PATTERN.test(address)),
    ...addresses.filter((address) => FALLBACK_ADDRESS_PATTERN.test(address)),
  ]
}

/** Turns mDNS events into a list with one entry for each host id. */
export function createHostBrowser(hostDiscovery: HostDiscovery) {
  const state = createServiceState<HostBrowserState>({
    discoveredHosts: [],
    discoveryStatus: 'searching',
  })
  const events = new EventEmitter<{ resolved: [host: DiscoveredHost, addresses: string[]] }>()
  const searchTimer = createTimer(endSearch)
  const hostsById = new Map<string, DiscoveredHost>()
  const hiddenHostIds = new Set<string>()

  function publishHosts() {
    state.setState({ discoveredHosts: Array.from(hostsById.values()) })
  }

  function handleResolved(service: ResolvedService) {
    const { id } = service.txt
    const addresses = listUsableAddresses(service)
    const [address] = addresses
    if (!id || !address || !isValidPort(service.port) || hiddenHostIds.has(id)) return

    const host = { id, name: service.name, address, port: service.port }
    hostsById.set(id, host)
    publishHosts()
    events.emit('resolved', host, addresses)
  }

  function handleRemoved(serviceName: string) {
    hostsById.forEach((host) => {
      if (host.name === serviceName) hostsById.delete(host.id)
    })
    publishHosts()
  }

  function handleError(discoveryStatus: 'denied' | 'failed') {
    searchTimer.stop()
    hostsById.clear()
    state.setState({ discoveredHosts: [], discoveryStatus })
  }

  function startDiscovery() {
    hostsById.clear()
    hiddenHostIds.clear()
    state.setState(state.getInitialState())
    searchTimer.start(SEARCH_DURATION_MS)
    hostDiscovery.start({
      onResolved: handleResolved,
      onRemoved: handleRemoved,
      onError: handleError,
    })
  }

  function endSearch() {
    searchTimer.stop()
    if (state.getState().discoveryStatus === 'searching') {
      state.setState({ discoveryStatus: 'listening' })
    }
  }

  function stopDiscovery() {
    searchTimer.stop()
    hostDiscovery.stop()
  }

  /** Hides `hostIds` until the next `startDiscovery`. */
  function hideHosts(hostIds: string[]) {
    for (const hostId of hostIds) {
      hiddenHostIds.add(hostId)
      hostsById.delete(hostId)
    }
    publishHosts()
    endSearch()
  }

  return { state, events, startDiscovery, stopDiscovery, hideHosts }
}
