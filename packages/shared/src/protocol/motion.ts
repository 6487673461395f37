import { z } from 'zod'

export const motionModeSchema = z.enum(['sensor', 'ar', 'combo'])

const trackingStateSchema = z.enum(['normal', 'limited', 'none'])

/** Angles are normalized to −1…1. Acceleration is in g, with gravity removed. */
const sensorValuesSchema = z.object({
  pitch: z.number(),
  roll: z.number(),
  yaw: z.number(),
  ax: z.number(),
  ay: z.number(),
  az: z.number(),
})

/** Meters from the position and heading at the last recenter. */
const arValuesSchema = z.object({
  x: z.number(),
  y: z.number(),
  z: z.number(),
  tracking: trackingStateSchema,
})

const invertHintsSchema = z.object({ pitch: z.boolean(), roll: z.boolean(), yaw: z.boolean() })

/** A data frame has `sensor`, `ar` or both. A control frame has `isStreaming` and `invert` instead. */
export const motionFrameSchema = z.object({
  seq: z.int().nonnegative(),
  t: z.number(),
  mode: motionModeSchema,
  sensor: sensorValuesSchema.optional(),
  ar: arValuesSchema.optional(),
  isStreaming: z.boolean().optional(),
  invert: invertHintsSchema.optional(),
})

export type MotionMode = z.infer<typeof motionModeSchema>
export type TrackingState = z.infer<typeof trackingStateSchema>
export type SensorValues = z.infer<typeof sensorValuesSchema>
export type ArValues = z.infer<typeof arValuesSchema>
export type InvertHints = z.infer<typeof invertHintsSchema>
export type MotionFrame = z.infer<typeof motionFrameSchema>

export function isControlFrame(frame: MotionFrame): boolean {
  return frame.sensor === undefined && frame.ar === undefined
}
