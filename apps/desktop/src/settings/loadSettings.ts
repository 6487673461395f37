import { existsSync, readFileSync, renameSync } from 'node:fs'
import { createDefaultSettings, settingsSchema, type Settings } from './settings'

type LoadResult = {
  settings: Settings
  /** The new path of a file that could not be read. */
  backupPath: string | null
}

/** An unreadable file is renamed, so that saving the defaults cannot overwrite it. */
export function loadSettings(filePath: string): LoadResult {
  if (!existsSync(filePath)) return { settings: createDefaultSettings(), backupPath: null }

  try {
    // TextDecoder removes the byte order mark that some editors add.
    const text = new TextDecoder().decode(readFileSync(filePath))
    return { settings: settingsSchema.parse(JSON.parse(text)), backupPath: null }
  } catch {
    const backupPath = `${filePath}.unreadable-${Date.now()}`
    renameSync(filePath, backupPath)
    return { settings: createDefaultSettings(), backupPath }
  }
}
