import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import type { AppState, SystemLock } from '../DeviceServices'

export function createKeepAwake(appState: AppState): SystemLock {
  let isHeld = false

  function applyLock() {
    if (isHeld) activateKeepAwake()
    else deactivateKeepAwake()
  }

  // On Android the flag belongs to the activity, which the system may destroy in the background.
  appState.subscribe((isForeground) => {
    if (isForeground) applyLock()
  })

  return {
    setHeld(value) {
      isHeld = value
      applyLock()
    },
  }
}
