import type {
  HostDiscovery,
  HostDiscoveryListener,
  ResolvedService,
} from '@levare/mobile/src/device/network'

type DiscoveryError = 'denied' | 'failed'

type FakeHostDiscovery = HostDiscovery & {
  isRunning: () => boolean
  /** Resolves `service` in the running scan and in every later one. */
  advertiseService: (service: ResolvedService) => void
  removeService: (serviceName: string) => void
  /** Ends the running scan and fails every later one, until called with null. */
  setError: (error: DiscoveryError | null) => void
}

export function createFakeHostDiscovery(): FakeHostDiscovery {
  const servicesByName = new Map<string, ResolvedService>()
  let listener: HostDiscoveryListener | null = null
  let error: DiscoveryError | null = null

  function reportError() {
    if (!error) return
    const failedListener = listener
    listener = null
    failedListener?.onError(error)
  }

  return {
    start(newListener) {
      listener = newListener
      reportError()
      servicesByName.forEach((service) => listener?.onResolved(service))
    },
    stop() {
      listener = null
    },
    isRunning: () => listener !== null,
    advertiseService(service) {
      servicesByName.set(service.name, service)
      listener?.onResolved(service)
    },
    removeService(serviceName) {
      servicesByName.delete(serviceName)
      listener?.onRemoved(serviceName)
    },
    setError(value) {
      error = value
      reportError()
    },
  }
}
