import { limits } from '@levare/shared/protocol'

export type CloseReason = { code: number; reason: string }

export const closeReasons = {
  replaced: { code: 1000, reason: 'The token authenticated on a newer connection' },
  shutdown: { code: 1001, reason: 'The host is shutting down' },
  idle: { code: 1001, reason: 'Idle timeout' },
  revoked: { code: 1008, reason: 'The token was revoked' },
  messageRate: { code: 1008, reason: `More than ${limits.maxMessagesPerSecond} messages a second` },
  sendBuffer: { code: 1008, reason: 'The send buffer is full' },
  messageSize: { code: 1009, reason: `A message exceeds ${limits.maxPhoneMessageBytes} bytes` },
  connectionCount: { code: 1013, reason: `More than ${limits.maxConnections} connections` },
} satisfies Record<string, CloseReason>
