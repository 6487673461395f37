import { Presets, Settings } from 'react-native-pulsar'
import type { HapticEffect, Haptics } from '../DeviceServices'

const PRESET_BY_EFFECT: Record<HapticEffect, () => void> = {
  start: Presets.System.impactHeavy,
  stop: Presets.System.impactSoft,
  tick: Presets.System.impactLight,
  success: Presets.System.notificationSuccess,
  warning: Presets.System.notificationWarning,
  error: Presets.System.notificationError,
}

export function createHaptics(): Haptics {
  // Pulsar can mirror each haptic as audio, which a studio microphone would record.
  Settings.enableSound(false)
  return { play: (effect) => PRESET_BY_EFFECT[effect]() }
}
