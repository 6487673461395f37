import { z } from 'zod'

export const MAX_MIDI_VALUE = 127

const midiValueSchema = z.int().min(0).max(MAX_MIDI_VALUE)

const ccValueSchema = z.object({ cc: midiValueSchema, value: midiValueSchema, label: z.string() })

/** `articulationSet` and `technique` are empty while the host has no articulation. */
export const performanceInfoSchema = z.object({
  articulationSet: z.string(),
  technique: z.string(),
  ccValues: z.array(ccValueSchema),
})

export type CcValue = z.infer<typeof ccValueSchema>
export type PerformanceInfo = z.infer<typeof performanceInfoSchema>
