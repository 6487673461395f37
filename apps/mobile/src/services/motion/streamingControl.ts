import type { ConnectionStatus, HostConnection } from '../connection/hostConnection'
import { createServiceState } from '../serviceState'
import type { PreferencesDocument } from '../storage/preferencesDocument'

/** `waiting` resumes by itself on reconnecting. `paused` resumes only through `startStreaming`. */
type StreamingStatus = 'stopped' | 'streaming' | 'waiting' | 'paused'

export type StreamingState = { streamingStatus: StreamingStatus; isHeld: boolean }
export type StreamingControl = ReturnType<typeof createStreamingControl>

type Dependencies = { connection: HostConnection; preferences: PreferencesDocument }

const STARTED_STATUS_BY_CONNECTION: Record<ConnectionStatus, StreamingStatus> = {
  idle: 'stopped',
  connecting: 'waiting',
  connected: 'streaming',
  reconnecting: 'waiting',
  // Resuming unattended, perhaps hours later, could overwrite automation in the DAW.
  offline: 'paused',
  error: 'stopped',
}

export function isStreamingStarted(status: StreamingStatus): boolean {
  return status === 'streaming' || status === 'waiting'
}

/** Start, Stop and Hold, and what the connection's status makes of them. */
export function createStreamingControl({ connection, preferences }: Dependencies) {
  const state = createServiceState<StreamingState>({ streamingStatus: 'stopped', isHeld: false })

  function isStarted() {
    return isStreamingStarted(state.getState().streamingStatus)
  }

  function setStatus(streamingStatus: StreamingStatus) {
    const isHeld = state.getState().isHeld && isStreamingStarted(streamingStatus)
    state.setState({ streamingStatus, isHeld })
  }

  function startStreaming() {
    setStatus(STARTED_STATUS_BY_CONNECTION[connection.state.getState().status])
  }

  function stopStreaming() {
    setStatus('stopped')
  }

  function setHeld(isHeld: boolean) {
    state.setState({ isHeld: isHeld && isStarted() && preferences.getValue().holdToSend })
  }

  connection.state.subscribe(({ hostId }) => hostId, stopStreaming)
  connection.state.subscribe(
    ({ status }) => status,
    (status) => {
      if (isStarted()) setStatus(STARTED_STATUS_BY_CONNECTION[status])
    },
  )
  preferences.state.subscribe(
    ({ value }) => value.holdToSend,
    () => setHeld(false),
  )

  return { state, startStreaming, stopStreaming, setHeld }
}
