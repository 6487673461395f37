import { Platform } from 'react-native'
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions'
import type { Permissions, PermissionStatus } from '../DeviceServices'

/** The library's `denied` means that the system can still show its prompt. */
const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'granted',
  blocked: 'denied',
  unavailable: 'denied',
}

export function createPermissions(): Permissions {
  const camera = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA

  return {
    async check(name) {
      const status = name === 'camera' ? await check(camera) : (await checkNotifications()).status
      return STATUS_BY_LIBRARY_STATUS[status]
    },
    async request(name) {
      const status =
        name === 'camera'
          ? await request(camera)
          : (await requestNotifications(['alert', 'sound'])).status
      return STATUS_BY_LIBRARY_STATUS[status] === 'granted' ? 'granted' : 'denied'
    },
    openSystemSettings: () => openSettings(),
  }
}
