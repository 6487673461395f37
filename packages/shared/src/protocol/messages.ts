import { z } from 'zod'
import {
  bounceKindSchema,
  bounceRoutingSchema,
  bounceStateSchema,
  validationSchema,
} from './bounce'
import { motionFrameSchema } from './motion'
import { performanceInfoSchema } from './performance'

const failureSchema = z.object({
  ok: z.literal(false),
  error: z
    .enum([
      'tokenRefused',
      'wrongCode',
      'pairingLocked',
      'pairingDisabled',
      'unauthenticated',
      'busy',
      'invalidPhase',
      'openFailed',
      'unknown',
    ])
    .catch('unknown'),
  remainingAttempts: z.int().nonnegative().optional(),
  retryAfterMs: z.number().nonnegative().optional(),
})

function createReplySchema<Shape extends z.ZodRawShape>(successShape: Shape) {
  return z.union([z.object({ ok: z.literal(true), ...successShape }), failureSchema])
}

const pingSchema = z.object({ t: z.number() })

/** Payloads that the phone sends, by message type. */
export const phonePayloadSchemas = {
  hello: z.object({ token: z.string().optional() }),
  pair: z.object({ deviceName: z.string(), code: z.string().optional() }),
  ping: pingSchema,
  motion: motionFrameSchema,
  'bounce.start': z.object({ kind: bounceKindSchema }),
  'bounce.run': z.object({ id: z.string() }),
  'bounce.cancel': z.object({ id: z.string() }),
  'host.openExportFolder': z.object({}),
}

/** Payloads that the host sends, by message type. A reply has the type of its request. */
export const hostPayloadSchemas = {
  hello: createReplySchema({ hostId: z.string().min(1), hostName: z.string() }),
  pair: createReplySchema({ token: z.string().min(1).optional() }),
  ping: pingSchema,
  perf: performanceInfoSchema,
  'bounce.start': createReplySchema({}),
  'bounce.run': createReplySchema({}),
  'bounce.cancel': createReplySchema({}),
  'bounce.state': bounceStateSchema,
  'bounce.validation': validationSchema,
  'bounce.routing': bounceRoutingSchema,
  'host.openExportFolder': createReplySchema({}),
}

export type Failure = z.infer<typeof failureSchema>

export type PhoneMessageType = keyof typeof phonePayloadSchemas
export type PhonePayload<Type extends PhoneMessageType> = z.infer<
  (typeof phonePayloadSchemas)[Type]
>
export type PhoneMessage = {
  [Type in PhoneMessageType]: { type: Type; payload: PhonePayload<Type> }
}[PhoneMessageType]

export type HostMessageType = keyof typeof hostPayloadSchemas
export type HostPayload<Type extends HostMessageType> = z.infer<(typeof hostPayloadSchemas)[Type]>
export type HostMessage = {
  [Type in HostMessageType]: { type: Type; payload: HostPayload<Type> }
}[HostMessageType]
