import { PAIRING_CODE_LENGTH, type Failure, type HostMessage } from '@levare/shared/protocol'
import type { CreateSocket } from '../../device/network'
import type { HostEndpoint } from '../connection/hostAddress'
import type { HostConnection } from '../connection/hostConnection'
import { openHostSession, REPLY_TIMEOUT_MS, type HostSession } from '../connection/hostSession'
import type { SocketEndReason } from '../connection/messageSocket'
import type { HostDescription, HostRegistry } from '../hosts/hostRegistry'
import { createServiceState } from '../serviceState'
import { createTimer } from '../timer'
import { normalizePairingCode } from './pairingCode'

const LOCK_DURATION_MS = 60_000

type FailureReason = 'unreachable' | 'connectionLost' | 'disabled' | 'updateRequired' | 'saveFailed'

export type PairingStep =
  | { name: 'idle' }
  | { name: 'connecting' }
  /** `remainingAttempts` is set after a wrong code. */
  | { name: 'codeEntry'; remainingAttempts?: number }
  | { name: 'checking' }
  | { name: 'locked'; unlockAtMs: number }
  | { name: 'failed'; reason: FailureReason }
  | { name: 'paired' }

export type PairingTarget = HostEndpoint & { name?: string }
export type PairingFlowState = { step: PairingStep; hostName: string }

type Dependencies = {
  deviceName: string
  createSocket: CreateSocket
  hostRegistry: HostRegistry
  connection: HostConnection
}

type Attempt = { target: PairingTarget; host?: HostDescription; token?: string }

/** Pairs over a socket of its own, so that the current connection lasts until pairing succeeds. */
export function createPairingFlow(dependencies: Dependencies) {
  const { deviceName, createSocket, hostRegistry, connection } = dependencies
  const state = createServiceState<PairingFlowState>({ step: { name: 'idle' }, hostName: '' })
  const replyTimer = createTimer(() => handleSessionEnd('connectionLost'))
  const unlockTimer = createTimer(retryPairing)
  let session: HostSession | null = null
  let attempt: Attempt | null = null

  function startPairing(target: PairingTarget) {
    const { address, port } = target
    closeSession({ name: 'connecting' })
    state.setState({ hostName: target.name ?? address })
    attempt = { target }
    replyTimer.start(REPLY_TIMEOUT_MS)
    session = openHostSession({
      createSocket,
      endpoint: target,
      onIdentified: ({ hostId, hostName }) =>
        handleIdentity(target, { id: hostId, name: hostName || address, address, port }),
      onMessage: handleMessage,
      onEnd: handleSessionEnd,
    })
  }

  function handleIdentity(target: PairingTarget, host: HostDescription) {
    attempt = { target, host }
    state.setState({ hostName: host.name })
    if (!hostRegistry.findHost(host.id)?.isPaired) return sendPairRequest()

    hostRegistry.updateHost(host.id, { address: host.address, port: host.port })
    completePairing(host)
  }

  function sendPairRequest(code?: string) {
    replyTimer.start(REPLY_TIMEOUT_MS)
    session?.send({ type: 'pair', payload: { deviceName, code } })
  }

  function handleMessage({ type, payload }: HostMessage) {
    if (type !== 'pair' || !attempt?.host) return
    replyTimer.stop()
    if (!payload.ok) return handleRefusal(payload)
    if (payload.token === undefined) return state.setState({ step: { name: 'codeEntry' } })

    attempt.token = payload.token
    void savePairing(attempt.host, payload.token)
  }

  function handleRefusal({ error, remainingAttempts, retryAfterMs = LOCK_DURATION_MS }: Failure) {
    if (error === 'wrongCode') {
      state.setState({ step: { name: 'codeEntry', remainingAttempts } })
    } else if (error === 'pairingLocked') {
      const delayMs = Math.min(retryAfterMs, LOCK_DURATION_MS)
      closeSession({ name: 'locked', unlockAtMs: Date.now() + delayMs })
      unlockTimer.start(delayMs)
    } else {
      failPairing(error === 'pairingDisabled' ? 'disabled' : 'connectionLost')
    }
  }

  function handleSessionEnd(reason: SocketEndReason) {
    failPairing(reason === 'connectionLost' && !attempt?.host ? 'unreachable' : reason)
  }

  async function savePairing(host: HostDescription, token: string) {
    const savingAttempt = attempt
    closeSession({ name: 'checking' })
    try {
      await hostRegistry.savePairedHost(host, token)
      if (attempt === savingAttempt) completePairing(host)
    } catch {
      if (attempt === savingAttempt) failPairing('saveFailed')
    }
  }

  function completePairing(host: HostDescription) {
    connection.connectToHost(host.id)
    closeSession({ name: 'paired' })
  }

  function failPairing(reason: FailureReason) {
    closeSession({ name: 'failed', reason })
  }

  function closeSession(nextStep: PairingStep) {
    replyTimer.stop()
    unlockTimer.stop()
    session?.close()
    session = null
    state.setState({ step: nextStep })
  }

  function submitCode(text: string) {
    const code = normalizePairingCode(text)
    if (state.getState().step.name !== 'codeEntry' || code.length < PAIRING_CODE_LENGTH) return
    state.setState({ step: { name: 'checking' } })
    sendPairRequest(code)
  }

  /** After a failed save, stores the token already issued instead of asking for another code. */
  function retryPairing() {
    if (attempt?.host && attempt.token) void savePairing(attempt.host, attempt.token)
    else if (attempt) startPairing(attempt.target)
  }

  function closePairing() {
    attempt = null
    closeSession({ name: 'idle' })
  }

  // `handleIdentity` skips the code for a saved host, whose token may have been revoked since.
  connection.state.subscribe(
    ({ lastError }) => lastError,
    (lastError) => {
      const isPaired = state.getState().step.name === 'paired'
      if (lastError === 'tokenRefused' && isPaired && attempt) startPairing(attempt.target)
    },
  )

  return { state, startPairing, submitCode, retryPairing, closePairing }
}
