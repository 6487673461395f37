import type { StoreApi } from 'zustand/vanilla'
import type { ConnectionStatus, HostConnectionState } from '../services/connection/hostConnection'
import type { Services } from '../services/createServices'
import { createMirrorStore } from './mirrorStore'

export type { ConnectionStatus }

export type ConnectionState = HostConnectionState & {
  connectToHost: (hostId: string) => void
  retryConnection: () => void
}

export function createConnectionStore({ connection }: Services): StoreApi<ConnectionState> {
  const { state, connectToHost, retryConnection } = connection
  return createMirrorStore({
    sources: [state],
    readValues: state.getState,
    actions: { connectToHost, retryConnection },
  })
}
