import { isRunningPhase, type BounceJob } from '@levare/shared/protocol'
import type { HostConnection } from '../connection/hostConnection'
import { createServiceState } from '../serviceState'
import { createTimer } from '../timer'
import type { JobTracker } from './jobTracker'

const OFFLINE_MONITORING_TIMEOUT_MS = 30 * 60_000

type JobMonitorState = {
  /** The running job, for as long as further updates can be expected. */
  monitoredJob: BounceJob | null
  /** The job that was running when its host went offline, until the host reports again. */
  unreachableJobId: string | null
}

export type JobMonitor = ReturnType<typeof createJobMonitor>

type Dependencies = { connection: HostConnection; jobTracker: JobTracker }

/** Monitors a running job until it ends or `OFFLINE_MONITORING_TIMEOUT_MS` expires. */
export function createJobMonitor({ connection, jobTracker }: Dependencies) {
  const state = createServiceState<JobMonitorState>({ monitoredJob: null, unreachableJobId: null })
  const offlineTimer = createTimer(handleOfflineTimeout)
  let hasTimedOut = false

  function updateState() {
    const { job, isCurrent } = jobTracker.state.getState()
    const { status } = connection.state.getState()
    const runningJob = job && isRunningPhase(job.phase) ? job : null

    if (!runningJob || isCurrent) {
      offlineTimer.stop()
      hasTimedOut = false
      return state.setState({ monitoredJob: runningJob, unreachableJobId: null })
    }
    if ((status === 'offline' || status === 'error') && !isJobUnreachable()) {
      offlineTimer.start(OFFLINE_MONITORING_TIMEOUT_MS)
      state.setState({ unreachableJobId: runningJob.id })
    }
    state.setState({ monitoredJob: status === 'error' || hasTimedOut ? null : runningJob })
  }

  function isJobUnreachable() {
    return state.getState().unreachableJobId !== null
  }

  function handleOfflineTimeout() {
    hasTimedOut = true
    updateState()
  }

  jobTracker.state.subscribe(updateState)
  connection.state.subscribe(({ status }) => status, updateState)

  return { state }
}
