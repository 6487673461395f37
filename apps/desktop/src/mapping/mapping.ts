import { z } from 'zod'

export const SENSOR_AXES = ['pitch', 'roll', 'yaw', 'ax', 'ay', 'az'] as const
export const AR_AXES = ['x', 'y', 'z'] as const
export const AXES = [...SENSOR_AXES, ...AR_AXES] as const
export const CURVES = ['linear', 'exponential', 'logarithmic', 'sCurve'] as const

export const MIDI_CHANNEL_COUNT = 16
/** Controllers 120 to 127 are channel mode messages, such as All Notes Off. */
export const MAX_CONTROLLER = 119
/** Only controllers 0 to 31 have an LSB counterpart. */
export const MAX_14_BIT_CONTROLLER = 31
export const MAX_DEAD_ZONE = 0.9

/** A fraction of the target's full scale, so it is independent of the target's resolution. */
const levelSchema = z.number().min(0).max(1)
const channelSchema = z.int().min(1).max(MIDI_CHANNEL_COUNT)

const sourceTermSchema = z.object({ axis: z.enum(AXES), weight: z.number() })

const targetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('cc'),
    channel: channelSchema,
    controller: z.int().min(0).max(MAX_CONTROLLER),
  }),
  z.object({
    type: z.literal('cc14'),
    channel: channelSchema,
    controller: z.int().min(0).max(MAX_14_BIT_CONTROLLER),
  }),
  z.object({ type: z.literal('pitchBend'), channel: channelSchema }),
])

export const mappingSchema = z.object({
  id: z.string().min(1),
  label: z.string(),
  /** The input is the weighted sum of these axes. A single axis is one term with weight 1. */
  source: z.array(sourceTermSchema).min(1),
  target: targetSchema,
  /** In the axes' protocol units: normalized angles, g and meters. */
  inputRange: z
    .object({ min: z.number(), max: z.number() })
    .refine(({ min, max }) => min < max, 'inputRange.min must be less than inputRange.max'),
  outputRange: z.object({ min: levelSchema, max: levelSchema }),
  curve: z.enum(CURVES),
  /** The fraction of `inputRange`, around its center, in which the output stays constant. */
  deadZone: z.number().min(0).max(MAX_DEAD_ZONE),
  isInverted: z.boolean(),
  isMuted: z.boolean(),
  /** The level that a CC takes when motion ends; null holds it. Pitch bend always centers. */
  resetLevel: levelSchema.nullable(),
})

export const presetSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  /** Of several mappings with one target, the first that the current mode drives is sent. */
  mappings: z.array(mappingSchema),
  /** While this is the id of one of `mappings`, only that mapping is sent, even if muted. */
  soloMappingId: z.string().nullable(),
})

export type Axis = (typeof AXES)[number]
export type Curve = (typeof CURVES)[number]
/** The axes that the current mode does not send are absent. */
export type AxisValues = Partial<Record<Axis, number>>
export type SourceTerm = z.infer<typeof sourceTermSchema>
export type Target = z.infer<typeof targetSchema>
export type Mapping = z.infer<typeof mappingSchema>
export type Preset = z.infer<typeof presetSchema>

type MappingFields = Pick<Mapping, 'id' | 'label' | 'source' | 'target'> & Partial<Mapping>

/** Fills the omitted fields with a linear response from −1…1 to the target's full scale. */
export function createMapping(fields: MappingFields): Mapping {
  return {
    inputRange: { min: -1, max: 1 },
    outputRange: { min: 0, max: 1 },
    curve: 'linear',
    deadZone: 0,
    isInverted: false,
    isMuted: false,
    resetLevel: null,
    ...fields,
  }
}
