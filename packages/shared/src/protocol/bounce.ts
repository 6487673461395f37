import { z } from 'zod'

const dateTimeSchema = z.iso.datetime({ offset: true })

/** `message` is the host's English text. A receiver that knows `code` translates it with `params`. */
const translatableMessageSchema = z.object({
  message: z.string().optional(),
  code: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
})

export const bounceKindSchema = z.enum(['mainPresets', 'selection'])

const bounceJobSchema = translatableMessageSchema.extend({
  id: z.string(),
  kind: bounceKindSchema,
  phase: z.enum([
    'preflightRunning',
    'preflightPassed',
    'preflightFailed',
    'runRunning',
    'completed',
    'cancelled',
    'error',
  ]),
  /** The round in progress, from 1. It is 0 before the first round. */
  roundIndex: z.int().nonnegative(),
  roundCount: z.int().nonnegative(),
  /** Progress of the whole current phase. */
  percent: z.number().min(0).max(100),
  startedAt: dateTimeSchema.optional(),
  finishedAt: dateTimeSchema.optional(),
  projectName: z.string().optional(),
  projectSavedAt: dateTimeSchema.optional(),
})

export const bounceStateSchema = z.discriminatedUnion('phase', [
  z.object({ phase: z.literal('idle') }),
  bounceJobSchema,
])

export const validationSchema = translatableMessageSchema.extend({
  id: z.string(),
  jobId: z.string(),
  label: z.string(),
  status: z.enum(['pending', 'pass', 'warn', 'fail']),
})

const routingEntrySchema = z.object({
  source: z.string(),
  destination: z.string(),
  outputName: z.string(),
})

const outputPreviewSchema = z.object({
  jobId: z.string(),
  fileName: z.string(),
  round: z.int().nonnegative(),
})

export const bounceRoutingSchema = z.object({
  jobId: z.string(),
  entries: z.array(routingEntrySchema),
  outputs: z.array(outputPreviewSchema),
  /** Present when `entries` was truncated to the row limit or the message size limit. */
  totalCount: z.int().nonnegative().optional(),
})

export type TranslatableMessage = z.infer<typeof translatableMessageSchema>
export type BounceKind = z.infer<typeof bounceKindSchema>
export type BounceJob = z.infer<typeof bounceJobSchema>
export type BounceState = z.infer<typeof bounceStateSchema>
export type BouncePhase = BounceState['phase']
export type Validation = z.infer<typeof validationSchema>
export type ValidationStatus = Validation['status']
export type RoutingEntry = z.infer<typeof routingEntrySchema>
export type OutputPreview = z.infer<typeof outputPreviewSchema>
export type BounceRouting = z.infer<typeof bounceRoutingSchema>

export function isRunningPhase(phase: BouncePhase | undefined): boolean {
  return phase === 'preflightRunning' || phase === 'runRunning'
}
