import type { StoreApi } from 'zustand/vanilla'
import type { PermissionName } from '../device/DeviceServices'
import type { Services } from '../services/createServices'
import type { PermissionStatuses } from '../services/permissions/permissionTracker'
import { createMirrorStore } from './mirrorStore'

export type PermissionsState = PermissionStatuses & {
  requestPermission: (name: PermissionName) => void
  openSystemSettings: () => void
}

export function createPermissionsStore(services: Services): StoreApi<PermissionsState> {
  const { state, requestPermission, openSystemSettings } = services.permissionTracker
  return createMirrorStore({
    sources: [state],
    readValues: state.getState,
    actions: {
      requestPermission: (name: PermissionName) => void requestPermission(name),
      openSystemSettings: () => void openSystemSettings(),
    },
  })
}
