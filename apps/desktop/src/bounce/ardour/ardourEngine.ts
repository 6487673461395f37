import { access, mkdir } from 'node:fs/promises'
import path from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import { BounceError, type BounceEngine } from '../bounceEngine'
import type { BounceSettings } from '../bounceSettings'
import type { ArdourInstallation } from './installation'
import { runJobProcess } from './jobProcess'
import { resolveExportDirectory } from './projectPaths'

type Dependencies = {
  getSettings: () => BounceSettings
  /** Shows `directory` in the system's file manager. */
  openDirectory: (directory: string) => Promise<unknown>
  /** Defaults to the installations that each preflight finds on this computer. */
  installations?: ArdourInstallation[]
}

export function createArdourEngine(dependencies: Dependencies): BounceEngine {
  const { getSettings, openDirectory, installations } = dependencies
  return {
    async runPreflight(kind, context) {
      const settings = { ...getSettings() }
      const request = { kind, settings, installations }
      const plan = await runJobProcess({ type: 'preflight', request }, context)
      if (!plan) return undefined

      return {
        async exportFiles(runContext) {
          if (!isDeepStrictEqual({ ...getSettings() }, settings)) {
            throw new BounceError({ code: 'settingsChanged' })
          }
          await runJobProcess({ type: 'run', plan }, runContext)
        },
      }
    },

    async openExportDirectory() {
      const directory = await resolveExportDirectory(getSettings())
      // Only the last level is created, so a mistyped path leaves nothing behind.
      await access(path.dirname(directory))
      await mkdir(directory, { recursive: true })
      await openDirectory(directory)
    },
  }
}
