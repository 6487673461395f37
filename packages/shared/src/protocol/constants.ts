export const PROTOCOL_VERSION = 1
export const DEFAULT_PORT = 9473

/** Advertised and browsed as `_levare._tcp`. */
export const BONJOUR_SERVICE_TYPE = 'levare'

export const PAIRING_CODE_LENGTH = 6

export const limits = {
  maxPhoneMessageBytes: 16 * 1024,
  maxHostMessageBytes: 8 * 1024 * 1024,
  maxMessagesPerSecond: 500,
  maxMessageBurst: 1_000,
  maxConnections: 32,
  maxRoutingEntries: 20_000,
  maxPerformanceUpdatesPerSecond: 15,
} as const
