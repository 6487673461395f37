import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { getLocales } from 'react-native-localize'
import type { DeviceServices } from '../DeviceServices'
import { getNativeArTracker } from '../specs/NativeArTracker'
import { getNativeBackgroundTask } from '../specs/NativeBackgroundTaskIOS'
import { getNativePowerLocks } from '../specs/NativePowerLocksAndroid'
import { createAndroidBackgroundTask } from './createAndroidBackgroundTask'
import { createAppState } from './createAppState'
import { createArTracker } from './createArTracker'
import { createHaptics } from './createHaptics'
import { createHostDiscovery } from './createHostDiscovery'
import { createIosBackgroundTask } from './createIosBackgroundTask'
import { createKeepAwake } from './createKeepAwake'
import { createMotionSensor } from './createMotionSensor'
import { createNotifications } from './createNotifications'
import { createPermissions } from './createPermissions'
import { createTokenStorage } from './createTokenStorage'
import { createWebSocket } from './createWebSocket'

type PlatformServices = Pick<DeviceServices, 'deviceName' | 'backgroundTask' | 'lowLatencyWifi'>

export function createDeviceServices(): DeviceServices {
  return {
    ...createPlatformServices(),
    motionSensor: createMotionSensor(),
    arTracker: createArTracker(getNativeArTracker()),
    hostDiscovery: createHostDiscovery(),
    createSocket: createWebSocket,
    keyValueStorage: createAsyncStorage('levare'),
    tokenStorage: createTokenStorage(),
    permissions: createPermissions(),
    notifications: createNotifications(),
    keepAwake: createKeepAwake(),
    haptics: createHaptics(),
    systemLocale: { getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag) },
    appState: createAppState(),
  }
}

function createPlatformServices(): PlatformServices {
  if (Platform.OS === 'android') {
    const powerLocks = getNativePowerLocks()
    return {
      deviceName: Platform.constants.Model,
      backgroundTask: createAndroidBackgroundTask(powerLocks),
      lowLatencyWifi: { setHeld: (isHeld) => powerLocks.setWifiLockHeld(isHeld) },
    }
  }
  return {
    deviceName: Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone',
    backgroundTask: createIosBackgroundTask(getNativeBackgroundTask()),
    // iOS gives apps no control over Wi-Fi power saving.
    lowLatencyWifi: { setHeld: () => {} },
  }
}
