import type { BounceEngine } from '../bounceEngine'
import type { BounceSettings } from '../bounceSettings'

type Dependencies = {
  getSettings: () => BounceSettings
  /** Shows `directory` in the system's file manager. */
  openDirectory: (directory: string) => Promise<unknown>
}

export function createArdourEngine({ getSettings, openDirectory }: Dependencies): BounceEngine {
  return {
    runPreflight: () => Promise.reject(new Error('The Ardour preflight is not implemented')),
    async openExportDirectory() {
      await openDirectory(getSettings().exportDirectory)
    },
  }
}
