import { MAX_MIDI_VALUE } from '@levare/shared/protocol'
import type { Axis, AxisValues, Curve, Mapping, SourceTerm, Target } from './mapping'

const MAX_14_BIT_VALUE = 16_383

const CURVE_FUNCTIONS: Record<Curve, (position: number) => number> = {
  linear: (position) => position,
  exponential: (position) => position ** 2,
  logarithmic: (position) => 1 - (1 - position) ** 2,
  sCurve: (position) => position ** 2 * (3 - 2 * position),
}

export type InvertedAxes = Partial<Record<Axis, boolean>>

/** The weighted sum in which an absent axis counts as 0. Calibration records this value. */
export function sumSource(source: SourceTerm[], values: AxisValues): number {
  let sum = 0
  for (const { axis, weight } of source) sum += weight * (values[axis] ?? 0)
  return sum
}

/**
 * The source's sum after the phone's invert hints. A hinted axis is mirrored around the center of
 * `inputRange`, not around 0, so a calibrated movement stays in range and `isInverted` cancels it.
 */
export function computeInput(
  { source, inputRange }: Mapping,
  values: AxisValues,
  invertedAxes: InvertedAxes,
): number {
  let sum = 0
  let mirrorOffset = 0
  for (const { axis, weight } of source) {
    const value = values[axis]
    if (value === undefined) continue
    if (invertedAxes[axis]) mirrorOffset = inputRange.min + inputRange.max
    sum += invertedAxes[axis] ? -weight * value : weight * value
  }
  return sum + mirrorOffset
}

function normalizeInput({ min, max }: Mapping['inputRange'], input: number): number {
  const fraction = (input - min) / (max - min)
  // The comparison also maps NaN, from a sum that overflowed, to 0.
  return fraction > 0 ? Math.min(1, fraction) : 0
}

function applyDeadZone(position: number, deadZone: number): number {
  const offset = position - 0.5
  const distance = Math.max(0, Math.abs(offset) - deadZone / 2) / (1 - deadZone)
  return 0.5 + Math.sign(offset) * distance
}

/** Maps `input` to a level in 0…1: input range, invert, dead zone, curve, then output range. */
export function computeLevel(mapping: Mapping, input: number): number {
  const { inputRange, outputRange } = mapping
  const fraction = normalizeInput(inputRange, input)
  const position = applyDeadZone(mapping.isInverted ? 1 - fraction : fraction, mapping.deadZone)
  const curved = CURVE_FUNCTIONS[mapping.curve](position)
  return outputRange.min * (1 - curved) + outputRange.max * curved
}

/** True inside the dead zone and outside `inputRange`, where noise cannot change the level. */
export function isInFlatRegion({ inputRange, deadZone }: Mapping, input: number): boolean {
  const distanceFromCenter = Math.abs(normalizeInput(inputRange, input) - 0.5)
  return distanceFromCenter === 0.5 || distanceFromCenter < deadZone / 2
}

export function getMaxValue(target: Target): number {
  return target.type === 'cc' ? MAX_MIDI_VALUE : MAX_14_BIT_VALUE
}

/** Level 0.5 gives the MIDI centers, 64 and 8192. */
export function quantizeLevel(level: number, target: Target): number {
  return Math.round(level * getMaxValue(target))
}
