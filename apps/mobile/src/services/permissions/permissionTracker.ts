import { Mutex } from 'async-mutex'
import type { PermissionName, Permissions, PermissionStatus } from '../../device/DeviceServices'
import { createServiceState } from '../serviceState'
import type { ConsentDocument } from '../storage/consentDocument'

export type PermissionStatuses = Record<PermissionName, PermissionStatus>
export type PermissionTracker = ReturnType<typeof createPermissionTracker>

type Dependencies = { permissions: Permissions; consent: ConsentDocument }

export function createPermissionTracker({ permissions, consent }: Dependencies) {
  const state = createServiceState<PermissionStatuses>({
    camera: 'undetermined',
    notifications: 'undetermined',
  })
  // Closing a prompt foregrounds the app. The check that follows must wait for the request.
  const mutex = new Mutex()

  /** A failed system call leaves the last known status in place. */
  function runSystemCall(call: () => Promise<void>) {
    return mutex.runExclusive(call).catch(() => undefined)
  }

  function wasRefused(name: PermissionName) {
    return consent.getValue().refusedPermissions.includes(name)
  }

  function setRefused(name: PermissionName, isRefused: boolean) {
    if (wasRefused(name) === isRefused) return
    consent.updateValue((value) => {
      const otherNames = value.refusedPermissions.filter((refusedName) => refusedName !== name)
      return { ...value, refusedPermissions: isRefused ? [...otherNames, name] : otherNames }
    })
  }

  function checkPermission(name: PermissionName) {
    return runSystemCall(async () => {
      const status = await permissions.check(name)
      if (status === 'granted') setRefused(name, false)
      state.setState({ [name]: wasRefused(name) ? 'denied' : status })
    })
  }

  function requestPermission(name: PermissionName) {
    return runSystemCall(async () => {
      const status = await permissions.request(name)
      state.setState({ [name]: status })
      // Only Android needs the record. On iOS a restored backup would keep it past the refusal.
      setRefused(name, status === 'denied' && (await permissions.check(name)) === 'undetermined')
    })
  }

  return {
    state,
    requestPermission,
    checkPermissions: () =>
      Promise.all([checkPermission('camera'), checkPermission('notifications')]),
    openSystemSettings: () => runSystemCall(permissions.openSystemSettings),
  }
}
