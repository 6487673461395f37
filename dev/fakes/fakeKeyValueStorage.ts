import type { KeyValueStorage } from '@levare/mobile/src/device/DeviceServices'
import { createFakeStorageArea, createMemoryBacking, type StorageControls } from './fakeStorageArea'

type FakeKeyValueStorage = KeyValueStorage & StorageControls

export function createFakeKeyValueStorage(backing = createMemoryBacking()): FakeKeyValueStorage {
  const { readEntries, writeEntry, controls } = createFakeStorageArea(backing, 'levare.storage')
  return {
    ...controls,
    getItem: async (key) => (await readEntries())[key] ?? null,
    setItem: writeEntry,
  }
}
