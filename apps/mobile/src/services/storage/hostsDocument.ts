import { z } from 'zod'
import type { KeyValueStorage } from '../../device/DeviceServices'
import { isLocalAddress, isValidPort } from '../connection/hostAddress'
import { createStoredDocument } from './storedDocument'

const savedHostSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  address: z.string().refine(isLocalAddress),
  port: z.number().refine(isValidPort),
  lastSeen: z.iso.datetime(),
  isFavorite: z.boolean(),
  isPaired: z.boolean(),
})

const entryIdSchema = savedHostSchema.pick({ id: true })

export type SavedHost = z.infer<typeof savedHostSchema>
export type HostsDocument = ReturnType<typeof createHostsDocument>

function isSavedHost(entry: unknown): entry is SavedHost {
  return savedHostSchema.safeParse(entry).success
}

function getEntryId(entry: unknown): string | undefined {
  return entryIdSchema.safeParse(entry).data?.id
}

/**
 * The saved hosts. An entry that is not a valid `SavedHost` is left out of the value, but stays
 * stored until a host with its id is saved or `clearEntries` is called.
 */
export function createHostsDocument(storage: KeyValueStorage) {
  const document = createStoredDocument({
    storage,
    key: 'hosts',
    schema: z.array(z.unknown()),
    defaultValue: [],
  })

  function updateValue(change: (hosts: SavedHost[]) => SavedHost[]) {
    document.updateValue((entries) => {
      const hosts = change(entries.filter(isSavedHost))
      const unreadableEntries = entries.filter(
        (entry) => !isSavedHost(entry) && !hosts.some(({ id }) => id === getEntryId(entry)),
      )
      return [...hosts, ...unreadableEntries]
    })
  }

  function hasUnreadableEntry(hostId: string) {
    return document.getValue().some((entry) => getEntryId(entry) === hostId && !isSavedHost(entry))
  }

  return {
    ...document,
    getValue: () => document.getValue().filter(isSavedHost),
    updateValue,
    hasUnreadableEntry,
    clearEntries: () => document.updateValue(() => []),
  }
}
