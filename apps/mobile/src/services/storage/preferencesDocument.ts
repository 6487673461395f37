import { motionModeSchema } from '@levare/shared/protocol'
import { z } from 'zod'
import type { KeyValueStorage } from '../../device/DeviceServices'
import { createStoredDocument, type StoredDocument } from './storedDocument'

export const SEND_RATES_HZ = [30, 60, 100] as const
export const MAX_SMOOTHING = 0.9

// Each field falls back to its default separately, so an unreadable one keeps the others.
const preferencesSchema = z.object({
  sendRateHz: z.literal(SEND_RATES_HZ).catch(100),
  smoothing: z.number().min(0).max(MAX_SMOOTHING).catch(0.2),
  invertPitch: z.boolean().catch(false),
  invertRoll: z.boolean().catch(false),
  invertYaw: z.boolean().catch(false),
  mode: motionModeSchema.catch('sensor'),
  notificationsEnabled: z.boolean().catch(true),
  locale: z.enum(['system', 'en', 'de']).catch('system'),
  keepAwake: z.boolean().catch(true),
  holdToSend: z.boolean().catch(false),
})

export type Preferences = z.infer<typeof preferencesSchema>
export type PreferencesDocument = StoredDocument<Preferences>

export const DEFAULT_PREFERENCES = preferencesSchema.parse({})

export function createPreferencesDocument(storage: KeyValueStorage): PreferencesDocument {
  return createStoredDocument({
    storage,
    key: 'preferences',
    schema: preferencesSchema,
    defaultValue: DEFAULT_PREFERENCES,
  })
}
