import type { TokenStorage } from '@levare/mobile/src/device/DeviceServices'
import { createFakeStorageArea, createMemoryBacking, type StorageControls } from './fakeStorageArea'

type FakeTokenStorage = TokenStorage & StorageControls

export function createFakeTokenStorage(backing = createMemoryBacking()): FakeTokenStorage {
  const { readEntries, writeEntry, controls } = createFakeStorageArea(backing, 'levare.keychain')
  return {
    ...controls,
    getToken: async (hostId) => (await readEntries())[hostId] ?? null,
    setToken: writeEntry,
    removeToken: (hostId) => writeEntry(hostId, undefined),
    listHostIds: async () => Object.keys(await readEntries()),
  }
}
