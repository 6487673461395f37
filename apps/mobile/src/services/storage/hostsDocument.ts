import { z } from 'zod'
import type { KeyValueStorage } from '../../device/DeviceServices'
import { isLocalAddress, isValidPort } from '../connection/hostAddress'
import { createStoredDocument, type StoredDocument } from './storedDocument'

const savedHostSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  address: z.string().refine(isLocalAddress),
  port: z.number().refine(isValidPort),
  lastSeen: z.iso.datetime(),
  isFavorite: z.boolean(),
  isPaired: z.boolean(),
})

// Entries are parsed separately, so an unreadable host keeps the others.
const savedHostsSchema = z
  .array(z.unknown())
  .transform((entries) => entries.flatMap((entry) => savedHostSchema.safeParse(entry).data ?? []))

export type SavedHost = z.infer<typeof savedHostSchema>
export type HostsDocument = StoredDocument<SavedHost[]>

export function createHostsDocument(storage: KeyValueStorage): HostsDocument {
  return createStoredDocument({ storage, key: 'hosts', schema: savedHostsSchema, defaultValue: [] })
}
