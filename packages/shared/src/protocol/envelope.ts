import { z } from 'zod'
import { PROTOCOL_VERSION } from './constants'
import {
  hostPayloadSchemas,
  phonePayloadSchemas,
  type HostMessage,
  type PhoneMessage,
} from './messages'

export type DecodeResult<Message> =
  { kind: 'message'; message: Message } | { kind: 'newerVersion' } | { kind: 'invalid' }

// A newer protocol may change every field but `v`, so the others are validated after it.
type Envelope = { v: number; type?: unknown; payload?: unknown }

export function encodeMessage(
  { type, payload }: PhoneMessage | HostMessage,
  version = PROTOCOL_VERSION,
): string {
  return JSON.stringify({ type, v: version, payload })
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

function isEnvelope(value: unknown): value is Envelope {
  return typeof value === 'object' && value !== null && 'v' in value && typeof value.v === 'number'
}

function createDecoder<Message>(getPayloadSchemas: () => Record<string, z.ZodType>) {
  let schemasByType: Map<unknown, z.ZodType> | undefined

  return function decodeMessage(text: string): DecodeResult<Message> {
    const envelope = parseJson(text)
    if (!isEnvelope(envelope) || envelope.v < PROTOCOL_VERSION) return { kind: 'invalid' }
    if (envelope.v > PROTOCOL_VERSION) return { kind: 'newerVersion' }

    // Deferred, so that the phone does not compile a schema that only the host uses.
    schemasByType ??= new Map(Object.entries(getPayloadSchemas()))
    const { type } = envelope
    const payload = schemasByType.get(type)?.safeParse(envelope.payload)
    if (!payload?.success) return { kind: 'invalid' }
    return { kind: 'message', message: { type, payload: payload.data } as Message }
  }
}

/** Decodes a text frame from a phone. Malformed input and unknown types give `invalid`. */
export const decodePhoneMessage = createDecoder<PhoneMessage>(() => ({
  ...phonePayloadSchemas,
  motion: z.compile(phonePayloadSchemas.motion),
}))

/** Decodes a text frame from a host. Malformed input and unknown types give `invalid`. */
export const decodeHostMessage = createDecoder<HostMessage>(() => hostPayloadSchemas)
