import {
  isRunningPhase,
  type BounceKind,
  type Failure,
  type HostMessage,
  type PhoneMessage,
} from '@levare/shared/protocol'
import type { HostConnection } from '../connection/hostConnection'
import { REPLY_TIMEOUT_MS } from '../connection/hostSession'
import { createServiceState } from '../serviceState'
import { createTimer } from '../timer'
import type { JobTracker, JobTrackerState } from './jobTracker'

// A host on the LAN answers between the two taps of a double tap, so `pendingRequest` is no guard.
export const DOUBLE_TAP_INTERVAL_MS = 300

type BounceRequest = BounceKind | 'run' | 'cancel' | 'openExportDirectory'

export type BounceRequestsState = {
  pendingRequest: BounceRequest | null
  requestError: 'busy' | 'invalidPhase' | 'noReply' | 'refused' | null
  exportDirectoryResult: 'opened' | 'failed' | null
}

export type BounceRequests = ReturnType<typeof createBounceRequests>

type Dependencies = { connection: HostConnection; jobTracker: JobTracker }

export function canStartRun(state: JobTrackerState & BounceRequestsState): boolean {
  return state.isCurrent && state.job?.phase === 'preflightPassed' && state.pendingRequest === null
}

/** Sends the user's bounce commands, one at a time, and reports how each ended. */
export function createBounceRequests({ connection, jobTracker }: Dependencies) {
  const state = createServiceState<BounceRequestsState>({
    pendingRequest: null,
    requestError: null,
    exportDirectoryResult: null,
  })
  const replyTimer = createTimer(() => finishRequest({ requestError: 'noReply' }))
  let lastSent: { request: BounceRequest; type: string; sentAtMs: number } | null = null
  let hasRequestedJob = false

  function isDoubleTap(request: BounceRequest) {
    if (lastSent?.request !== request) return false
    return Math.abs(Date.now() - lastSent.sentAtMs) < DOUBLE_TAP_INTERVAL_MS
  }

  /** The host's file manager can be slow to open, which must not block a command such as Cancel. */
  function isBlocked(request: BounceRequest) {
    const { pendingRequest } = state.getState()
    if (pendingRequest === 'openExportDirectory') return request === pendingRequest
    return pendingRequest !== null
  }

  function sendRequest(request: BounceRequest, message: PhoneMessage) {
    if (!jobTracker.state.getState().isCurrent || isBlocked(request) || isDoubleTap(request)) return
    lastSent = { request, type: message.type, sentAtMs: Date.now() }
    hasRequestedJob ||= message.type === 'bounce.start' || message.type === 'bounce.run'
    replyTimer.start(REPLY_TIMEOUT_MS)
    state.setState({ ...state.getInitialState(), pendingRequest: request })
    connection.sendMessage(message)
  }

  function finishRequest(result: Partial<BounceRequestsState>) {
    if (state.getState().pendingRequest === null) return
    replyTimer.stop()
    if (result.requestError) hasRequestedJob = false
    state.setState({ pendingRequest: null, ...result })
  }

  function handleRefusal({ error }: Failure) {
    finishRequest({
      requestError: error === 'busy' || error === 'invalidPhase' ? error : 'refused',
    })
  }

  function handleMessage({ type, payload }: HostMessage) {
    if (type !== lastSent?.type || !('ok' in payload)) return
    if (type === 'host.openExportFolder') {
      finishRequest({ exportDirectoryResult: payload.ok ? 'opened' : 'failed' })
    } else if (payload.ok) {
      finishRequest({})
    } else {
      handleRefusal(payload)
    }
  }

  function handlePhaseChange() {
    if (!isRunningPhase(jobTracker.state.getState().job?.phase)) hasRequestedJob = false
    state.setState({ requestError: null, exportDirectoryResult: null })
  }

  function handleHostChange() {
    replyTimer.stop()
    hasRequestedJob = false
    state.setState(state.getInitialState())
  }

  function startPreflight(kind: BounceKind) {
    sendRequest(kind, { type: 'bounce.start', payload: { kind } })
  }

  function startRun() {
    const { job } = jobTracker.state.getState()
    if (job?.phase !== 'preflightPassed') return
    sendRequest('run', { type: 'bounce.run', payload: { id: job.id } })
  }

  function cancelJob() {
    const { job } = jobTracker.state.getState()
    if (!job || !isRunningPhase(job.phase)) return
    sendRequest('cancel', { type: 'bounce.cancel', payload: { id: job.id } })
  }

  function openExportDirectory() {
    sendRequest('openExportDirectory', { type: 'host.openExportFolder', payload: {} })
  }

  connection.events.on('message', handleMessage)
  connection.state.subscribe(({ hostId }) => hostId, handleHostChange)
  connection.state.subscribe(
    ({ status }) => status,
    () => finishRequest({ requestError: 'noReply' }),
  )
  jobTracker.state.subscribe(({ job }) => job && `${job.id}/${job.phase}`, handlePhaseChange)

  return {
    state,
    startPreflight,
    startRun,
    cancelJob,
    openExportDirectory,
    dismissRequestError: () => state.setState({ requestError: null }),
    /** True if this phone, and not the desk or another phone, started the running phase. */
    isJobUserInitiated: () => hasRequestedJob,
  }
}
