import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import type { SystemLock } from '../DeviceServices'

export function createKeepAwake(): SystemLock {
  return { setHeld: (isHeld) => (isHeld ? activateKeepAwake() : deactivateKeepAwake()) }
}
