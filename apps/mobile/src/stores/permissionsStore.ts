import type { StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/createServices'
import type { PermissionStatuses } from '../services/permissions/permissionTracker'
import { createMirrorStore } from './mirrorStore'

export type PermissionsState = PermissionStatuses & { openSystemSettings: () => void }

export function createPermissionsStore(services: Services): StoreApi<PermissionsState> {
  const { state, openSystemSettings } = services.permissionTracker
  return createMirrorStore({
    sources: [state],
    readValues: state.getState,
    actions: { openSystemSettings: () => void openSystemSettings() },
  })
}
