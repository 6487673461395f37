import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import writeFileAtomic from 'write-file-atomic'
import { getErrorCode } from '../getErrorCode'
import { loadSettings } from './loadSettings'
import type { Settings } from './settings'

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
  let { settings, backupPath } = loadSettings(filePath)
  let savedSettings: Settings | undefined
  let saveErrorCode: string | null = null
  let writeQueue = Promise.resolve()

  async function writeLatestSettings() {
    const snapshot = settings
    if (snapshot === savedSettings) return

    try {
      await mkdir(dataDirectory, { recursive: true })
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
