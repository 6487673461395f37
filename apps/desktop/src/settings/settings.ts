import { z } from 'zod'
import { articulationSetSchema } from '../articulation/articulationSet'
import { bounceSettingsSchema, DEFAULT_BOUNCE_SETTINGS } from '../bounce/bounceSettings'
import { DEFAULT_PRESET } from '../mapping/defaultPreset'
import { presetSchema, type Preset } from '../mapping/mapping'
import { midiSettingsSchema } from '../midi/midiPorts'
import { pairedDeviceSchema } from '../pairing/pairedDevice'

const FORMAT_VERSION = 1

export const LOCALES = ['system', 'en', 'de'] as const

/** The settings that the console reads and edits. */
export const preferencesSchema = z.object({
  locale: z.enum(LOCALES),
  midi: midiSettingsSchema,
  presets: z.array(presetSchema).min(1),
  activePresetId: z.string(),
  articulationSets: z.array(articulationSetSchema),
  bounce: bounceSettingsSchema,
})

export const settingsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  hostId: z.uuid(),
  pairedDevices: z.array(pairedDeviceSchema),
  preferences: preferencesSchema,
})

export type Preferences = z.infer<typeof preferencesSchema>
export type Settings = z.infer<typeof settingsSchema>

export function createDefaultSettings(): Settings {
  return {
    version: FORMAT_VERSION,
    hostId: crypto.randomUUID(),
    pairedDevices: [],
    preferences: {
      locale: 'system',
      midi: { outputPort: null, inputPort: null },
      presets: [DEFAULT_PRESET],
      activePresetId: DEFAULT_PRESET.id,
      articulationSets: [],
      bounce: DEFAULT_BOUNCE_SETTINGS,
    },
  }
}

export function getActivePreset({ presets, activePresetId }: Preferences): Preset {
  return presets.find(({ id }) => id === activePresetId) ?? presets[0] ?? DEFAULT_PRESET
}
