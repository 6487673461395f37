import type { DeviceServices } from '@levare/mobile/src/device/DeviceServices'
import { createFakeAppState } from './fakeAppState'
import { createFakeArTracker } from './fakeArTracker'
import { createFakeBackgroundTask } from './fakeBackgroundTask'
import { createFakeHaptics } from './fakeHaptics'
import { createFakeHostDiscovery } from './fakeHostDiscovery'
import { createFakeKeyValueStorage } from './fakeKeyValueStorage'
import { createFakeMotionSensor } from './fakeMotionSensor'
import { createFakeNotifications } from './fakeNotifications'
import { createFakePermissions } from './fakePermissions'
import type { StorageBacking } from './fakeStorageArea'
import { createFakeSystemLocale } from './fakeSystemLocale'
import { createFakeSystemLock } from './fakeSystemLock'
import { createFakeTokenStorage } from './fakeTokenStorage'

function createFakes(storageBacking?: StorageBacking) {
  return {
    deviceName: 'Test Phone',
    motionSensor: createFakeMotionSensor(),
    arTracker: createFakeArTracker(),
    hostDiscovery: createFakeHostDiscovery(),
    keyValueStorage: createFakeKeyValueStorage(storageBacking),
    tokenStorage: createFakeTokenStorage(storageBacking),
    permissions: createFakePermissions(),
    notifications: createFakeNotifications(),
    backgroundTask: createFakeBackgroundTask(),
    keepAwake: createFakeSystemLock(),
    lowLatencyWifi: createFakeSystemLock(),
    haptics: createFakeHaptics(),
    systemLocale: createFakeSystemLocale(),
    appState: createFakeAppState(),
  } satisfies Omit<DeviceServices, 'createSocket'>
}

/** `DeviceServices` whose members also have controls. They run in Node, browsers and React Native. */
export type FakeDeviceServices = ReturnType<typeof createFakes> &
  Pick<DeviceServices, 'createSocket'>

type Options = Partial<FakeDeviceServices> &
  Pick<DeviceServices, 'createSocket'> & {
    /** Holds the storage and the keychain. The default is memory. */
    storageBacking?: StorageBacking
  }

export function createFakeDeviceServices(options: Options): FakeDeviceServices {
  const { storageBacking, ...overrides } = options
  return { ...createFakes(storageBacking), ...overrides }
}
