import {
  isRunningPhase,
  type BounceJob,
  type BounceKind,
  type HostPayload,
} from '@levare/shared/protocol'
import type { BounceEngine, JobContext, PreparedRun } from './bounceEngine'
import { describeError } from './englishText'
import { createJobRecord, type BounceUpdate, type JobRecord } from './jobRecord'

export type BounceController = {
  startPreflight: (kind: BounceKind) => HostPayload<'bounce.start'>
  startRun: (jobId: string) => HostPayload<'bounce.run'>
  cancelJob: (jobId: string) => HostPayload<'bounce.cancel'>
  openExportDirectory: () => Promise<HostPayload<'host.openExportFolder'>>
  /** The messages that bring a new connection up to date, state first. */
  getSnapshot: () => BounceUpdate[]
  /** Returns the function that ends the subscription. */
  subscribe: (listener: (update: BounceUpdate) => void) => () => void
  /** Aborts a running job without publishing an end, and resolves once the engine has cleaned up. */
  close: () => Promise<void>
}

/** The job state machine: one job at a time, shared by every phone and the console. */
export function createBounceController(engine: BounceEngine): BounceController {
  const listeners = new Set<(update: BounceUpdate) => void>()
  const pendingTasks = new Set<Promise<void>>()
  let currentJob: JobRecord | undefined
  let preparedRun: PreparedRun | undefined
  let abortController: AbortController | undefined

  function publishUpdate(update: BounceUpdate) {
    listeners.forEach((listener) => listener(update))
  }

  function findJob(jobId: string) {
    return currentJob?.getState().id === jobId ? currentJob : undefined
  }

  function finishPhase(job: JobRecord, outcome: Partial<BounceJob>) {
    abortController?.abort()
    job.updateState({ ...outcome, finishedAt: new Date().toISOString() })
  }

  function startPhase(
    job: JobRecord,
    phase: 'preflightRunning' | 'runRunning',
    runTask: (context: JobContext) => Promise<Partial<BounceJob>>,
  ) {
    abortController = new AbortController()
    const { signal } = abortController
    const startedAt = new Date().toISOString()
    job.updateState({ phase, roundIndex: 0, percent: 0, startedAt, finishedAt: undefined })

    const task = runTask(job.createContext(signal))
      .catch((error: unknown) => ({ phase: 'error' as const, ...describeError(error) }))
      .then((outcome) => {
        pendingTasks.delete(task)
        if (!signal.aborted) finishPhase(job, outcome)
      })
    pendingTasks.add(task)
  }

  return {
    startPreflight(kind) {
      if (isRunningPhase(currentJob?.getState().phase)) return { ok: false, error: 'busy' }

      const job = createJobRecord(kind, publishUpdate)
      currentJob = job
      startPhase(job, 'preflightRunning', async (context) => {
        const run = await engine.runPreflight(kind, context)
        context.signal.throwIfAborted()
        preparedRun = job.hasFailedValidation() ? undefined : run
        return { phase: preparedRun ? 'preflightPassed' : 'preflightFailed', percent: 100 }
      })
      return { ok: true }
    },

    startRun(jobId) {
      const job = findJob(jobId)
      const run = preparedRun
      if (job?.getState().phase !== 'preflightPassed' || !run) {
        return { ok: false, error: 'invalidPhase' }
      }

      startPhase(job, 'runRunning', async (context) => {
        await run.exportFiles(context)
        return { phase: 'completed', roundIndex: job.getState().roundCount, percent: 100 }
      })
      return { ok: true }
    },

    cancelJob(jobId) {
      const job = findJob(jobId)
      if (!job || !isRunningPhase(job.getState().phase)) return { ok: false, error: 'invalidPhase' }

      finishPhase(job, { phase: 'cancelled' })
      return { ok: true }
    },

    async openExportDirectory() {
      try {
        await engine.openExportDirectory()
        return { ok: true }
      } catch {
        return { ok: false, error: 'openFailed' }
      }
    },

    getSnapshot: () =>
      currentJob?.getSnapshot() ?? [{ type: 'bounce.state', payload: { phase: 'idle' } }],

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    async close() {
      abortController?.abort()
      await Promise.all(pendingTasks)
    },
  }
}
