import type { MotionMode, TrackingState } from '@levare/shared/protocol'
import type { AxisValues } from './mapping'

export type MappingOutput = {
  mappingId: string
  /** The point on the mapping's curve: the result of `computeInput`, and its `computeLevel`. */
  input: number
  level: number
  /** The value last sent to the target, in its resolution; null before the first message. */
  sentValue: number | null
  /** False while muted, while another mapping is soloed, or when an earlier one has the target. */
  isActive: boolean
}

export type MotionSnapshot = {
  /** The name of the phone that has control; null while no phone streams. */
  deviceName: string | null
  mode: MotionMode
  /** The latest values. They remain after streaming stops, until the mode changes. */
  inputs: AxisValues & { tracking?: TrackingState }
  /** One entry for each mapping that has an axis in `mode`. */
  outputs: MappingOutput[]
}
