import { randomUUID } from 'node:crypto'
import type {
  BounceJob,
  BounceKind,
  BounceRouting,
  HostMessage,
  Validation,
} from '@levare/shared/protocol'
import type { JobContext } from './bounceEngine'
import { describeValidation } from './englishText'
import { createRoutingPayload } from './routingPayload'

export type BounceUpdate = Extract<
  HostMessage,
  { type: 'bounce.state' | 'bounce.validation' | 'bounce.routing' }
>

export type JobRecord = ReturnType<typeof createJobRecord>

/** Holds one job's state and rows in their wire format, and publishes each change. */
export function createJobRecord(kind: BounceKind, publishUpdate: (update: BounceUpdate) => void) {
  const jobId = randomUUID()
  const validations = new Map<string, Validation>()
  let routing: BounceRouting | undefined
  let state: BounceJob = {
    id: jobId,
    kind,
    phase: 'preflightRunning',
    roundIndex: 0,
    roundCount: 0,
    percent: 0,
  }

  function updateState(changes: Partial<BounceJob>) {
    state = { ...state, ...changes }
    publishUpdate({ type: 'bounce.state', payload: state })
  }

  /** Reports that arrive after `signal` was aborted are dropped. */
  function createContext(signal: AbortSignal): JobContext {
    return {
      signal,
      reportProject(project) {
        if (!signal.aborted) updateState(project)
      },
      reportValidation(result) {
        if (signal.aborted) return
        const validation = describeValidation(jobId, result)
        validations.set(validation.id, validation)
        publishUpdate({ type: 'bounce.validation', payload: validation })
      },
      reportRouting({ entries, fileNames }) {
        if (signal.aborted) return
        routing = createRoutingPayload(jobId, entries, fileNames)
        updateState({ roundCount: fileNames.length })
        publishUpdate({ type: 'bounce.routing', payload: routing })
      },
      reportProgress({ fraction, roundIndex = 0 }) {
        const percent = Math.floor(fraction * 100)
        const hasChanged = percent !== state.percent || roundIndex !== state.roundIndex
        if (!signal.aborted && hasChanged) updateState({ percent, roundIndex })
      },
    }
  }

  function getSnapshot(): BounceUpdate[] {
    const updates: BounceUpdate[] = [{ type: 'bounce.state', payload: state }]
    validations.forEach((payload) => updates.push({ type: 'bounce.validation', payload }))
    if (routing) updates.push({ type: 'bounce.routing', payload: routing })
    return updates
  }

  return {
    getState: () => state,
    hasFailedValidation: () => [...validations.values()].some(({ status }) => status === 'fail'),
    updateState,
    createContext,
    getSnapshot,
  }
}
