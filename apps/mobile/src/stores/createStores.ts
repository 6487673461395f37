import type { Services } from '../services/createServices'
import { createBounceStore } from './bounceStore'
import { createConnectionStore } from './connectionStore'
import { createHostsStore } from './hostsStore'
import { createMotionStore } from './motionStore'
import { createPairingStore } from './pairingStore'
import { createPerformanceStore } from './performanceStore'
import { createPermissionsStore } from './permissionsStore'
import { createPreferencesStore } from './preferencesStore'
import { createStorageStore } from './storageStore'
import type { Stores } from './Stores'

export function createStores(services: Services): Stores {
  return {
    preferences: createPreferencesStore(services),
    hosts: createHostsStore(services),
    pairing: createPairingStore(services),
    connection: createConnectionStore(services),
    motion: createMotionStore(services),
    performance: createPerformanceStore(services),
    bounce: createBounceStore(services),
    permissions: createPermissionsStore(services),
    storage: createStorageStore(services),
  }
}
