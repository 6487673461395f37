import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createScriptedEngine } from '@levare/dev/fakehost/bounce/scriptedEngine'
import { createFakeMidiDriver } from '../midi/testing/fakeMidiDriver'
import { generatePairingCode } from '../pairing/generatePairingCode'
import { startDesktop, type DesktopDependencies, type DesktopOptions } from '../startDesktop'

type Overrides = Partial<DesktopOptions & DesktopDependencies>

export type DesktopEnvironment = ReturnType<typeof createDesktopEnvironment>
export type TestDesktop = Awaited<ReturnType<DesktopEnvironment['startDesktop']>>

/** Starts desktops on loopback that share one temporary data directory. */
export function createDesktopEnvironment() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'levare-'))
  const stopFunctions: (() => Promise<void>)[] = []

  async function startTestDesktop(overrides: Overrides = {}) {
    const midiDriver = createFakeMidiDriver()
    const bounceEngine = createScriptedEngine({ speedFactor: 100 })
    const desktop = await startDesktop(
      { bindAddress: '127.0.0.1', port: 0, consolePort: 0, dataDirectory, ...overrides },
      {
        hostName: 'Studio Mac',
        midiDriver,
        createBounceEngine: () => bounceEngine,
        advertiseHost: () => ({ stop: async () => {} }),
        generatePairingCode,
        ...overrides,
      },
    )
    let stopResult: Promise<void> | undefined
    const stop = () => (stopResult ??= desktop.stop())
    stopFunctions.push(stop)
    return { ...desktop, stop, port: desktop.getEndpoint().port, midiDriver, bounceEngine }
  }

  async function dispose() {
    await Promise.all(stopFunctions.map((stop) => stop()))
    rmSync(dataDirectory, { recursive: true, force: true })
  }

  return {
    dataDirectory,
    settingsPath: path.join(dataDirectory, 'settings.json'),
    startDesktop: startTestDesktop,
    dispose,
  }
}
