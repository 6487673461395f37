import { z } from 'zod'
import { validateFileNamePattern } from './fileNamePattern'

/** 16 and 24 are integer PCM. 32 is floating point. */
export const BIT_DEPTHS = [16, 24, 32] as const

export const bounceSettingsSchema = z.object({
  /** The path of an `.ardour` file. Empty until a project is chosen. */
  projectFile: z.string().trim(),
  /** Empty for the project's own `export` directory. */
  exportDirectory: z.string().trim(),
  fileNamePattern: z
    .string()
    .trim()
    .refine((pattern) => !validateFileNamePattern(pattern), 'Invalid file name pattern'),
  bitDepth: z.literal(BIT_DEPTHS),
})

export type BounceSettings = z.infer<typeof bounceSettingsSchema>

export const DEFAULT_BOUNCE_SETTINGS: BounceSettings = {
  projectFile: '',
  exportDirectory: '',
  fileNamePattern: '{project}_{stem}',
  bitDepth: 24,
}
