import type { ArdourInstallation } from '@levare/desktop/src/bounce/ardour/installation'

export type StandInOptions = {
  /** The injected fault of each round, from 1. A `transientCrash` ends only the first attempt. */
  faults?: Record<
    number,
    'stall' | 'crash' | 'transientCrash' | 'truncation' | 'silence' | 'clipping'
  >
  /** The exporter writes its process id to this file. */
  pidFile?: string
}

/** A stand-in for Ardour, for `createArdourEngine({ installations })`. */
export function createStandInInstallation(options: StandInOptions = {}): ArdourInstallation {
  return {
    majorVersion: 7,
    command: [
      process.execPath,
      `--require=${require.resolve('tsx/cjs')}`,
      require.resolve('./standInLuaTool'),
      JSON.stringify(options),
    ],
  }
}
