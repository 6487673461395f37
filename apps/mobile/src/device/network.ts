type SocketListener = {
  onOpen: () => void
  /** `data` is a string for a text frame. */
  onMessage: (data: unknown) => void
  /** Also called when the socket fails to open. */
  onClose: () => void
}

export type Socket = {
  /** Throws before `onOpen`. */
  send: (text: string) => void
  /** Android ignores this call while connecting, so `onOpen` can still follow. */
  close: () => void
}

export type CreateSocket = (url: string, listener: SocketListener) => Socket

/** A resolved `_levare._tcp` instance, as unfiltered as mDNS delivers it. */
export type ResolvedService = {
  name: string
  addresses: string[]
  port: number
  txt: Record<string, string>
}

export type HostDiscoveryListener = {
  /** Can repeat for one service. */
  onResolved: (service: ResolvedService) => void
  onRemoved: (serviceName: string) => void
  /** The scan has ended. `denied` means that local network access is off. */
  onError: (reason: 'denied' | 'failed') => void
}

export type HostDiscovery = {
  /** Replaces a scan in progress. */
  start: (listener: HostDiscoveryListener) => void
  stop: () => void
}
