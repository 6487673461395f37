import { MAX_MIDI_VALUE } from '@levare/shared/protocol'
import { z } from 'zod'
import { MIDI_CHANNEL_COUNT } from '../mapping/mapping'

const dataByteSchema = z.int().min(0).max(MAX_MIDI_VALUE)

const triggerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['note', 'programChange']), number: dataByteSchema }),
  z.object({ kind: z.literal('cc'), number: dataByteSchema, value: dataByteSchema }),
])

const techniqueSchema = z.object({
  id: z.string(),
  name: z.string(),
  trigger: triggerSchema,
})

export const articulationSetSchema = z.object({
  id: z.string(),
  name: z.string(),
  channel: z.int().min(1).max(MIDI_CHANNEL_COUNT),
  techniques: z.array(techniqueSchema),
})

export type Trigger = z.infer<typeof triggerSchema>
export type Technique = z.infer<typeof techniqueSchema>
export type ArticulationSet = z.infer<typeof articulationSetSchema>
