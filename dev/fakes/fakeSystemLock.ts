import type { SystemLock } from '@levare/mobile/src/device/DeviceServices'

type FakeSystemLock = SystemLock & { isHeld: () => boolean }

export function createFakeSystemLock(): FakeSystemLock {
  let isHeld = false

  return {
    isHeld: () => isHeld,
    setHeld(value) {
      isHeld = value
    },
  }
}
