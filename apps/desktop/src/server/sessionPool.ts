import { encodeMessage, limits, type HostMessage } from '@levare/shared/protocol'
import { closeReasons } from './closeReasons'
import type { PhoneSession } from './phoneSession'

/** A phone's connection attempt times out after this long, so a younger one is left to finish. */
const HANDSHAKE_GRACE_MS = 5_000

/** The open sessions, oldest first. */
export function createSessionPool() {
  const sessions = new Set<PhoneSession>()

  /** In a full pool, evicts an unauthenticated session, so those cannot lock a phone out. */
  function freeSlot(): boolean {
    if (sessions.size < limits.maxConnections) return true
    const evictableSession = [...sessions].find(
      ({ getDeviceId, openedAtMs }) =>
        !getDeviceId() && performance.now() - openedAtMs >= HANDSHAKE_GRACE_MS,
    )
    evictableSession?.close(closeReasons.connectionCount)
    return evictableSession !== undefined
  }

  function broadcastMessage(message: HostMessage) {
    const text = encodeMessage(message)
    for (const session of sessions) {
      if (session.getDeviceId()) session.sendText(text)
    }
  }

  return {
    freeSlot,
    broadcastMessage,
    addSession: (session: PhoneSession) => sessions.add(session),
    removeSession: (session: PhoneSession) => sessions.delete(session),
    findSessions: (deviceId: string | undefined) =>
      [...sessions].filter((session) => session.getDeviceId() === deviceId),
    close: () => sessions.forEach((session) => session.close(closeReasons.shutdown)),
  }
}
