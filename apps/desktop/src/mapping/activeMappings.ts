import type { MotionMode } from '@levare/shared/protocol'
import { AR_AXES, AXES, SENSOR_AXES, type Axis, type Mapping, type Preset } from './mapping'
import { getTargetKey } from './midiWriter'

const AXES_BY_MODE: Record<MotionMode, readonly Axis[]> = {
  sensor: SENSOR_AXES,
  ar: AR_AXES,
  combo: AXES,
}

export function isDrivenInMode({ source }: Mapping, mode: MotionMode): boolean {
  return source.some(({ axis }) => AXES_BY_MODE[mode].includes(axis))
}

export function hasSameTarget(first: Mapping, second: Mapping): boolean {
  return getTargetKey(first.target) === getTargetKey(second.target)
}

/** MIDI learn takes the last controller that it receives, which for a 14-bit CC is the LSB. */
function omitLsb(mapping: Mapping): Mapping {
  const { target } = mapping
  return target.type === 'cc14' ? { ...mapping, target: { ...target, type: 'cc' } } : mapping
}

/** The mappings that produce MIDI in `mode`, at most one for each target. */
export function selectActiveMappings(preset: Preset, mode: MotionMode): Mapping[] {
  const soloMapping = preset.mappings.find(({ id }) => id === preset.soloMappingId)
  const enabledMappings = soloMapping
    ? [omitLsb(soloMapping)]
    : preset.mappings.filter(({ isMuted }) => !isMuted)
  const drivenMappings = enabledMappings.filter((mapping) => isDrivenInMode(mapping, mode))
  return drivenMappings.filter(
    (mapping) => drivenMappings.find((other) => hasSameTarget(mapping, other)) === mapping,
  )
}
