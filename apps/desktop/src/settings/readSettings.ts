import { readFileSync } from 'node:fs'
import { settingsSchema, type Settings } from './settings'

/** Returns `undefined` if `filePath` is missing, unreadable or invalid. */
export function readSettings(filePath: string): Settings | undefined {
  try {
    // TextDecoder removes the byte order mark that some editors add.
    const text = new TextDecoder().decode(readFileSync(filePath))
    return settingsSchema.parse(JSON.parse(text))
  } catch {
    return undefined
  }
}
