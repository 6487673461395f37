import type { ArdourInstallation } from '@levare/desktop/src/bounce/ardour/installation'

export type StandInOptions = {
  /** What goes wrong, by round from 1. */
  faults?: Record<number, 'stall' | 'crash' | 'truncation' | 'silence' | 'clipping'>
  /** The exporter writes its process id to this file. */
  pidFile?: string
}

const PLUGIN_IDS = ['urn:ardour:a-reverb', 'https://community.ardour.org/node/7596']

/** Stand-ins for Ardour's command-line tools, for `createArdourEngine({ installations })`. */
export function createStandInInstallation(options: StandInOptions = {}): ArdourInstallation {
  const { faults = {}, pidFile = '' } = options
  return {
    majorVersion: 7,
    exportCommand: [
      process.execPath,
      `--require=${require.resolve('tsx/cjs')}`,
      require.resolve('./standInExporter'),
      `--faults=${JSON.stringify(faults)}`,
      `--pid-file=${pidFile}`,
    ],
    luaCommand: [process.execPath, '--print', JSON.stringify(PLUGIN_IDS.join('\n'))],
  }
}
