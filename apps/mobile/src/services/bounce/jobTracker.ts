import { createFinishEstimator } from '@levare/shared/job'
import {
  isRunningPhase,
  type BounceJob,
  type BounceRouting,
  type BounceState,
  type HostMessage,
  type Validation,
} from '@levare/shared/protocol'
import { EventEmitter } from 'eventemitter3'
import type { HostConnection } from '../connection/hostConnection'
import { createServiceState } from '../serviceState'
import { createMilestoneDetector, type Milestone } from './milestones'

export type JobTrackerState = {
  job: BounceJob | null
  /** In arrival order. */
  validations: Validation[]
  routing: BounceRouting | null
  /** True once the current connection has delivered a `bounce.state`. */
  isCurrent: boolean
  /** True if the host lost a running job, as in a restart. The next job clears it. */
  wasInterrupted: boolean
  estimatedFinishAtMs: number | null
}

export type JobTracker = ReturnType<typeof createJobTracker>

/** Mirrors the job of the selected host. The last state stays while the connection is down. */
export function createJobTracker(connection: HostConnection) {
  const state = createServiceState<JobTrackerState>({
    job: null,
    validations: [],
    routing: null,
    isCurrent: false,
    wasInterrupted: false,
    estimatedFinishAtMs: null,
  })
  const events = new EventEmitter<{ milestone: [Milestone] }>()
  const unstartableJobIds = new Set<string>()
  let estimateFinish = createFinishEstimator()
  let detectMilestones = createMilestoneDetector()

  function applyIdleState() {
    const { job, wasInterrupted } = state.getState()
    state.setState({
      ...state.getInitialState(),
      isCurrent: true,
      wasInterrupted: wasInterrupted || isRunningPhase(job?.phase),
    })
  }

  function applyJob(job: BounceJob) {
    if (job.phase !== 'preflightRunning' && job.phase !== 'preflightPassed') {
      unstartableJobIds.add(job.id)
    }
    const isNewJob = job.id !== state.getState().job?.id
    state.setState({
      ...(isNewJob && state.getInitialState()),
      job,
      isCurrent: true,
      estimatedFinishAtMs: estimateFinish(job, Date.now()),
    })
  }

  function applyState(update: BounceState) {
    // A job never returns to `preflightPassed`. A stale repeat would enable the real run again.
    if (update.phase === 'preflightPassed' && unstartableJobIds.has(update.id)) return

    if (update.phase === 'idle') applyIdleState()
    else applyJob(update)
    detectMilestones(update).forEach((milestone) => events.emit('milestone', milestone))
  }

  function applyValidation(validation: Validation) {
    const validations = state.getState().validations.slice()
    const index = validations.findIndex(({ id }) => id === validation.id)
    if (index === -1) validations.push(validation)
    else validations[index] = validation
    state.setState({ validations })
  }

  function handleMessage({ type, payload }: HostMessage) {
    const jobId = state.getState().job?.id
    if (type === 'bounce.state') applyState(payload)
    if (type === 'bounce.validation' && payload.jobId === jobId) applyValidation(payload)
    if (type === 'bounce.routing' && payload.jobId === jobId) state.setState({ routing: payload })
  }

  function handleHostChange() {
    unstartableJobIds.clear()
    estimateFinish = createFinishEstimator()
    detectMilestones = createMilestoneDetector()
    state.setState(state.getInitialState())
  }

  connection.events.on('message', handleMessage)
  connection.state.subscribe(({ hostId }) => hostId, handleHostChange)
  connection.state.subscribe(
    ({ status }) => status,
    () => state.setState({ isCurrent: false }),
  )

  return { state, events }
}
