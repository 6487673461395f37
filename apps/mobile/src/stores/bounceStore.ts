import type { BounceKind } from '@levare/shared/protocol'
import type { StoreApi } from 'zustand/vanilla'
import type { BounceRequestsState } from '../services/bounce/bounceRequests'
import type { JobTrackerState } from '../services/bounce/jobTracker'
import type { Services } from '../services/createServices'
import { createMirrorStore } from './mirrorStore'

export { canStartRun } from '../services/bounce/bounceRequests'

type BounceActions = {
  startPreflight: (kind: BounceKind) => void
  startRun: () => void
  cancelJob: () => void
  openExportDirectory: () => void
  dismissRequestError: () => void
}

export type BounceStoreState = JobTrackerState & BounceRequestsState & BounceActions

export function createBounceStore(services: Services): StoreApi<BounceStoreState> {
  const { jobTracker, bounceRequests } = services
  return createMirrorStore({
    sources: [jobTracker.state, bounceRequests.state],
    readValues: () => ({ ...jobTracker.state.getState(), ...bounceRequests.state.getState() }),
    actions: {
      startPreflight: bounceRequests.startPreflight,
      startRun: bounceRequests.startRun,
      cancelJob: bounceRequests.cancelJob,
      openExportDirectory: bounceRequests.openExportDirectory,
      dismissRequestError: bounceRequests.dismissRequestError,
    },
  })
}
