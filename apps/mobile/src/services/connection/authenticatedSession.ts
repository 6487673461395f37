import type { HostMessage, HostPayload } from '@levare/shared/protocol'
import type { CreateSocket } from '../../device/network'
import { createTimer } from '../timer'
import type { HostEndpoint } from './hostAddress'
import {
  openHostSession,
  REPLY_TIMEOUT_MS,
  type HostIdentity,
  type HostSession,
} from './hostSession'
import type { SocketEndReason } from './messageSocket'

export type SessionEndReason = SocketEndReason | 'differentHost' | 'tokenRefused'

type Options = {
  createSocket: CreateSocket
  host: HostEndpoint & { id: string }
  token: string
  onAuthenticated: () => void
  /** Receives the messages that follow authentication. */
  onMessage: (message: HostMessage) => void
  onEnd: (reason: SessionEndReason) => void
}

/** One connection attempt to a paired host, and the session that follows if it succeeds. */
export function openAuthenticatedSession(options: Options): HostSession {
  const handshakeTimer = createTimer(() => endSession('connectionLost'))
  let isAuthenticated = false

  const session = openHostSession({
    createSocket: options.createSocket,
    endpoint: options.host,
    onIdentified: handleIdentity,
    onMessage: handleMessage,
    onEnd: endSession,
  })
  handshakeTimer.start(REPLY_TIMEOUT_MS)

  function handleIdentity({ hostId }: HostIdentity) {
    // A computer that has inherited the address must neither see the token nor refuse it.
    if (hostId !== options.host.id) return endSession('differentHost')
    session.send({ type: 'hello', payload: { token: options.token } })
  }

  function handleMessage(message: HostMessage) {
    if (isAuthenticated) options.onMessage(message)
    else if (message.type === 'hello') handleTokenReply(message.payload)
  }

  function handleTokenReply(reply: HostPayload<'hello'>) {
    if (!reply.ok) {
      return endSession(reply.error === 'tokenRefused' ? 'tokenRefused' : 'connectionLost')
    }
    isAuthenticated = true
    handshakeTimer.stop()
    options.onAuthenticated()
  }

  function endSession(reason: SessionEndReason) {
    close()
    options.onEnd(reason)
  }

  function close() {
    handshakeTimer.stop()
    session.close()
  }

  return { ...session, close }
}
