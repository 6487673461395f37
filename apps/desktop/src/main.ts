import { hostname } from 'node:os'
// The lazy entry point also loads where the native library cannot, such as Linux without ALSA.
import * as rtMidi from '@julusian/midi/lazy'
import open from 'open'
import { createArdourEngine } from './bounce/ardour/ardourEngine'
import { parseArguments } from './cli/parseArguments'
import { printStatus } from './cli/printStatus'
import { waitForLauncher } from './cli/waitForLauncher'
import { advertiseHost } from './discovery/advertiseHost'
import { createRtMidiDriver } from './midi/rtMidiDriver'
import { generatePairingCode } from './pairing/generatePairingCode'
import { startDesktop } from './startDesktop'

const QUIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const

function reportDiscoveryError(error: Error) {
  console.warn(`Discovery failed (${error.message}). Add this computer manually on the phone.`)
}

async function openInDefaultApp(target: string) {
  await waitForLauncher(await open(target))
}

async function main() {
  const { shouldOpenConsole, ...options } = parseArguments(process.argv)
  const quitRequest = new Promise((resolve) => {
    QUIT_SIGNALS.forEach((signal) => process.on(signal, resolve))
  })

  const desktop = await startDesktop(options, {
    hostName: hostname().replace(/\..*/, ''),
    midiDriver: createRtMidiDriver(rtMidi, process.platform),
    createBounceEngine: (getSettings) =>
      createArdourEngine({ getSettings, openDirectory: openInDefaultApp }),
    advertiseHost: (service) => advertiseHost({ ...service, onError: reportDiscoveryError }),
    generatePairingCode,
  })
  printStatus(desktop)
  if (shouldOpenConsole) {
    openInDefaultApp(desktop.consoleUrl).catch(() =>
      console.warn(`Open ${desktop.consoleUrl} in a browser.`),
    )
  }

  await quitRequest
  await desktop.stop()
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
