import type { HostMessage, PhoneMessage } from '@levare/shared/protocol'
import { EventEmitter } from 'eventemitter3'
import type { CreateSocket } from '../../device/network'
import type { HostRegistry } from '../hosts/hostRegistry'
import { createServiceState } from '../serviceState'
import { createTimer } from '../timer'
import { openAuthenticatedSession, type SessionEndReason } from './authenticatedSession'
import type { HostSession } from './hostSession'

const FIRST_RETRY_DELAY_MS = 1_000
const MAX_RETRY_DELAY_MS = 8_000
const OFFLINE_TIMEOUT_MS = 60_000

/** `connecting` is the first attempt only. `offline` keeps retrying and `error` does not. */
export type ConnectionStatus =
  'idle' | 'connecting' | 'connected' | 'reconnecting' | 'offline' | 'error'

type FatalError = 'tokenRefused' | 'updateRequired' | 'tokenUnreadable'

export type HostConnectionState = {
  status: ConnectionStatus
  hostId: string | null
  /** `differentHost` comes with `reconnecting` or `offline`, the others with `error`. */
  lastError: FatalError | 'differentHost' | null
  latencyMs: number | null
}

export type HostConnection = ReturnType<typeof createHostConnection>

type Dependencies = { createSocket: CreateSocket; hostRegistry: HostRegistry }

/** The connection to the selected host: attempts, backoff and the resulting status. */
export function createHostConnection({ createSocket, hostRegistry }: Dependencies) {
  const state = createServiceState<HostConnectionState>({
    status: 'idle',
    hostId: null,
    lastError: null,
    latencyMs: null,
  })
  const events = new EventEmitter<{ message: [HostMessage] }>()
  const retryTimer = createTimer(startAttempt)
  const offlineTimer = createTimer(() => state.setState({ status: 'offline' }))
  let target: { hostId: string; token?: string } | null = null
  let session: HostSession | null = null
  let retryDelayMs = FIRST_RETRY_DELAY_MS

  function connectToHost(hostId: string) {
    const current = state.getState()
    if (!hostRegistry.findHost(hostId)) return
    if (current.hostId === hostId && current.status !== 'error') return retryConnection()

    stopConnecting()
    const newTarget = { hostId }
    target = newTarget
    state.setState({ status: 'connecting', hostId, lastError: null, latencyMs: null })

    void hostRegistry.readToken(hostId).then((result) => {
      if (target !== newTarget) return
      if (!result.ok) return failConnection('tokenUnreadable')
      // A backup restored on another phone has the host list but not the keychain entries.
      if (result.token === null) return failConnection('tokenRefused')
      target.token = result.token
      startAttempt()
    })
  }

  function startAttempt() {
    const host = target && hostRegistry.findHost(target.hostId)
    if (!host || target?.token === undefined) return

    retryTimer.stop()
    session?.close()
    session = openAuthenticatedSession({
      createSocket,
      host,
      token: target.token,
      onAuthenticated: handleAuthenticated,
      onMessage: handleMessage,
      onEnd: handleSessionEnd,
    })
  }

  function handleAuthenticated() {
    offlineTimer.stop()
    retryDelayMs = FIRST_RETRY_DELAY_MS
    session?.restartKeepAlive()
    state.setState({ status: 'connected', lastError: null })
  }

  function handleMessage(message: HostMessage) {
    if (message.type === 'ping') {
      state.setState({ latencyMs: Math.max(0, Math.round(Date.now() - message.payload.t)) })
    } else {
      events.emit('message', message)
    }
  }

  function handleSessionEnd(reason: SessionEndReason) {
    if (reason === 'tokenRefused' || reason === 'updateRequired') return failConnection(reason)

    const { status } = state.getState()
    if (status === 'connecting' || status === 'connected') offlineTimer.start(OFFLINE_TIMEOUT_MS)
    retryTimer.start(retryDelayMs)
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
    state.setState({
      status: status === 'offline' ? 'offline' : 'reconnecting',
      lastError: reason === 'differentHost' ? reason : null,
      latencyMs: null,
    })
  }

  function failConnection(lastError: FatalError) {
    stopConnecting()
    state.setState({ status: 'error', lastError, latencyMs: null })
  }

  function stopConnecting() {
    retryTimer.stop()
    offlineTimer.stop()
    session?.close()
    session = null
    target = null
    retryDelayMs = FIRST_RETRY_DELAY_MS
  }

  /** Starts an attempt at once, unless connected. */
  function retryConnection() {
    const { status, hostId } = state.getState()
    if (hostId === null || status === 'connected') return
    if (status === 'error') connectToHost(hostId)
    else startAttempt()
  }

  /** Timers do not run while the app is suspended, and the socket may have closed meanwhile. */
  function handleForeground() {
    const { status, lastError } = state.getState()
    if (status === 'reconnecting') offlineTimer.start(OFFLINE_TIMEOUT_MS)
    if (status === 'connected') session?.restartKeepAlive()
    else if (status !== 'error' || lastError === 'tokenUnreadable') retryConnection()
  }

  function disconnect() {
    stopConnecting()
    state.setState(state.getInitialState())
  }

  /** Drops `message` unless connected. */
  function sendMessage(message: PhoneMessage) {
    if (state.getState().status === 'connected') session?.send(message)
  }

  return {
    state,
    events,
    connectToHost,
    retryConnection,
    handleForeground,
    disconnect,
    sendMessage,
  }
}
