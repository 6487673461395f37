import type { BounceMessage, ValidationId } from '@levare/shared/bounce-text'
import type { BounceKind, RoutingEntry, ValidationStatus } from '@levare/shared/protocol'

export type ValidationResult = {
  id: ValidationId
  status: ValidationStatus
} & Partial<BounceMessage>

/** What an engine receives for one preflight or one real run. */
export type JobContext = {
  /** Aborted on cancel and on shutdown. The engine then cleans up and rejects. */
  signal: AbortSignal
  reportProject: (project: { projectName: string; projectSavedAt: string }) => void
  /** A repeated `id` replaces its row. */
  reportValidation: (result: ValidationResult) => void
  /** `fileNames` has one name for each round, in order. */
  reportRouting: (routing: { entries: RoutingEntry[]; fileNames: string[] }) => void
  /** `fraction` is 0 to 1 over the whole phase. `roundIndex` is the round in progress, from 1. */
  reportProgress: (progress: { fraction: number; roundIndex?: number }) => void
}

/** The real run that a preflight previewed. */
export type PreparedRun = {
  exportFiles: (context: JobContext) => Promise<void>
}

/** The DAW-specific part of a bounce. The job rules are in `createBounceController`. */
export type BounceEngine = {
  /** The preflight passes if it resolves to a run and no reported validation has failed. */
  runPreflight: (kind: BounceKind, context: JobContext) => Promise<PreparedRun | undefined>
  /** Rejects if the directory could not be opened. */
  openExportDirectory: () => Promise<void>
}

/** Ends the job in the `error` phase with a message that the phone can translate. */
export class BounceError extends Error {
  readonly bounceMessage: BounceMessage

  constructor(bounceMessage: BounceMessage, options?: ErrorOptions) {
    super(`Bounce failed with ${JSON.stringify(bounceMessage)}`, options)
    this.bounceMessage = bounceMessage
  }
}

export function toBounceMessage(error: unknown): BounceMessage {
  if (error instanceof BounceError) return error.bounceMessage
  const reason = error instanceof Error ? error.message : String(error)
  return { code: 'unexpectedError', params: { reason } }
}
