import { AppState as NativeAppState } from 'react-native'
import type { AppState } from '../DeviceServices'

export function createAppState(): AppState {
  return {
    isForeground: () => NativeAppState.currentState !== 'background',
    subscribe(listener) {
      const subscription = NativeAppState.addEventListener('change', (status) => {
        if (status === 'active') listener(true)
        if (status === 'background') listener(false)
      })
      return () => subscription.remove()
    },
  }
}
