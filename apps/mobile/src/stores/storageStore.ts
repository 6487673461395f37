import type { StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/createServices'
import type { StorageProblem } from '../services/storage/storedDocument'
import { createMirrorStore } from './mirrorStore'

export type StorageState = { problem: StorageProblem; retryStorage: () => void }

export function createStorageStore(services: Services): StoreApi<StorageState> {
  const storages = [services.hosts, services.preferences, services.consent, services.hostRegistry]
  return createMirrorStore({
    sources: storages.map(({ state }) => state),
    readValues: () => ({
      problem: storages.map(({ state }) => state.getState().problem).find(Boolean) ?? null,
    }),
    actions: { retryStorage: () => storages.forEach((storage) => storage.retryStorage()) },
  })
}
