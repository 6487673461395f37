import type { HostMessage } from '@levare/shared/protocol'
import type { CreateSocket } from '../../device/network'
import { createTimer } from '../timer'
import type { HostEndpoint } from './hostAddress'
import { openMessageSocket, type MessageSocket, type SocketEndReason } from './messageSocket'

const PING_INTERVAL_MS = 2_000
export const REPLY_TIMEOUT_MS = 5_000

export type HostIdentity = { hostId: string; hostName: string }

export type HostSession = MessageSocket & {
  /** Sends a ping and restarts the silence timeout. */
  restartKeepAlive: () => void
}

type Options = {
  createSocket: CreateSocket
  endpoint: HostEndpoint
  onIdentified: (identity: HostIdentity) => void
  /** Receives the messages that follow the host's identity. */
  onMessage: (message: HostMessage) => void
  onEnd: (reason: SocketEndReason) => void
}

/** Opens a socket, asks the host for its identity, and ends after `REPLY_TIMEOUT_MS` of silence. */
export function openHostSession(options: Options): HostSession {
  const pingTimer = createTimer(sendPing)
  const silenceTimer = createTimer(() => endSession('connectionLost'))
  let isIdentified = false

  const socket = openMessageSocket({
    createSocket: options.createSocket,
    endpoint: options.endpoint,
    onOpen: () => socket.send({ type: 'hello', payload: {} }),
    onMessage: handleMessage,
    onEnd: endSession,
  })
  silenceTimer.start(REPLY_TIMEOUT_MS)

  function handleMessage(message: HostMessage) {
    silenceTimer.start(REPLY_TIMEOUT_MS)
    if (isIdentified) {
      options.onMessage(message)
    } else if (message.type === 'hello' && message.payload.ok) {
      isIdentified = true
      pingTimer.start(PING_INTERVAL_MS)
      options.onIdentified(message.payload)
    }
  }

  function sendPing() {
    pingTimer.start(PING_INTERVAL_MS)
    socket.send({ type: 'ping', payload: { t: Date.now() } })
  }

  function restartKeepAlive() {
    silenceTimer.start(REPLY_TIMEOUT_MS)
    sendPing()
  }

  function endSession(reason: SocketEndReason) {
    close()
    options.onEnd(reason)
  }

  function close() {
    pingTimer.stop()
    silenceTimer.stop()
    socket.close()
  }

  return { send: socket.send, close, restartKeepAlive }
}
