import type { PerformanceInfo } from '@levare/shared/protocol'
import type { StoreApi } from 'zustand/vanilla'
import type { BounceStoreState } from './bounceStore'
import type { ConnectionState } from './connectionStore'
import type { HostsState } from './hostsStore'
import type { MotionState } from './motionStore'
import type { PairingState } from './pairingStore'
import type { PermissionsState } from './permissionsStore'
import type { PreferencesState } from './preferencesStore'
import type { StorageState } from './storageStore'

/** What the UI reads and calls. Actions are stable and never throw: a failure becomes state. */
export type Stores = {
  preferences: StoreApi<PreferencesState>
  hosts: StoreApi<HostsState>
  pairing: StoreApi<PairingState>
  connection: StoreApi<ConnectionState>
  motion: StoreApi<MotionState>
  performance: StoreApi<PerformanceInfo>
  bounce: StoreApi<BounceStoreState>
  permissions: StoreApi<PermissionsState>
  storage: StoreApi<StorageState>
}
