import { z } from 'zod'
import type { KeyValueStorage } from '../../device/DeviceServices'
import { createStoredDocument, type StoredDocument } from './storedDocument'

const consentSchema = z.object({
  hasAcceptedArDisclosure: z.boolean().catch(false),
  refusedPermissions: z.array(z.string()).catch([]),
})

/** The user's answers to prompts, where the system does not report them. */
export type ConsentDocument = StoredDocument<z.infer<typeof consentSchema>>

export function createConsentDocument(storage: KeyValueStorage): ConsentDocument {
  return createStoredDocument({
    storage,
    key: 'consent',
    schema: consentSchema,
    defaultValue: consentSchema.parse({}),
  })
}
