/** The part of Web Storage that the fakes use. With `localStorage`, entries survive a reload. */
export type StorageBacking = {
  getItem: (key: string) => string | null
  setItem: (key: string, value: string) => void
}

type Entries = Record<string, string>

export type StorageControls = {
  /** The stored entries, regardless of injected failures. */
  getEntries: () => Entries
  setReadFailing: (isFailing: boolean) => void
  setWriteFailing: (isFailing: boolean) => void
}

export function createMemoryBacking(): StorageBacking {
  const items = new Map<string, string>()
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
  }
}

/** Asynchronous string entries with failure injection, kept in `backing` under `areaKey`. */
export function createFakeStorageArea(backing: StorageBacking, areaKey: string) {
  let isReadFailing = false
  let isWriteFailing = false

  function getEntries() {
    return JSON.parse(backing.getItem(areaKey) ?? '{}') as Entries
  }

  function readEntries(): Promise<Entries> {
    if (isReadFailing) return Promise.reject(new Error(`Injected read failure in ${areaKey}`))
    return Promise.resolve(getEntries())
  }

  /** An undefined `value` removes the entry. */
  function writeEntry(key: string, value: string | undefined): Promise<void> {
    if (isWriteFailing) return Promise.reject(new Error(`Injected write failure in ${areaKey}`))
    backing.setItem(areaKey, JSON.stringify({ ...getEntries(), [key]: value }))
    return Promise.resolve()
  }

  const controls: StorageControls = {
    getEntries,
    setReadFailing(value) {
      isReadFailing = value
    },
    setWriteFailing(value) {
      isWriteFailing = value
    },
  }
  return { readEntries, writeEntry, controls }
}
