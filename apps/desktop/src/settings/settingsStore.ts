import { existsSync } from 'node:fs'
import { mkdir, rename } from 'node:fs/promises'
import path from 'node:path'
import writeFileAtomic from 'write-file-atomic'
import { getErrorCode } from '../getErrorCode'
import { readSettings } from './readSettings'
import { createDefaultSettings, type Settings } from './settings'

const OWNER_READ_WRITE = 0o600

export type StorageState = {
  filePath: string
  /** The new path of the settings file that was unreadable at start. */
  backupPath: string | null
  /** The system error code of the last write, such as `ENOSPC`. */
  saveErrorCode: string | null
}

/** Changes apply at once and are written in the background. A failed write keeps them in memory. */
export function createSettingsStore(dataDirectory: string) {
  const filePath = path.join(dataDirectory, 'settings.json')
  const storedSettings = readSettings(filePath)
  let settings = storedSettings ?? createDefaultSettings()
  let isFileUnreadable = !storedSettings && existsSync(filePath)
  let backupPath: string | null = null
  let savedSettings: Settings | undefined
  let saveErrorCode: string | null = null
  let writeQueue = Promise.resolve()

  /** Deferred until the first write, so that a failed start leaves the file for the next to report. */
  async function backUpUnreadableFile() {
    const newPath = `${filePath}.unreadable-${Date.now()}`
    await rename(filePath, newPath)
    backupPath = newPath
    isFileUnreadable = false
  }

  async function writeLatestSettings() {
    const snapshot = settings
    if (snapshot === savedSettings) return

    try {
      await mkdir(dataDirectory, { recursive: true })
      if (isFileUnreadable) await backUpUnreadableFile()
      await writeFileAtomic(filePath, JSON.stringify(snapshot, null, 2), { mode: OWNER_READ_WRITE })
      savedSettings = snapshot
      saveErrorCode = null
    } catch (error) {
      saveErrorCode = getErrorCode(error)
    }
  }

  /** Resolves once the current settings are written or `saveErrorCode` is set. */
  function saveSettings(): Promise<void> {
    writeQueue = writeQueue.then(writeLatestSettings)
    return writeQueue
  }

  return {
    getSettings: () => settings,
    getStorageState: (): StorageState => ({ filePath, backupPath, saveErrorCode }),
    updateSettings(changes: Partial<Settings>) {
      settings = { ...settings, ...changes }
      void saveSettings()
    },
    saveSettings,
    acknowledgeBackup() {
      backupPath = null
    },
  }
}
