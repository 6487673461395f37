import type { HapticEffect, Haptics } from '@levare/mobile/src/device/DeviceServices'

type FakeHaptics = Haptics & { playedEffects: HapticEffect[] }

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = []
  return { playedEffects, play: (effect) => void playedEffects.push(effect) }
}
