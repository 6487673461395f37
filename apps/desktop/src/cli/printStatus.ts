import type { MidiState } from '../midi/midiPorts'
import type { PairingState } from '../pairing/PairingState'
import type { Desktop } from '../startDesktop'

function describeMidiOutput(midi: MidiState, portName: string | null): string {
  if (!midi.isAvailable) {
    return 'none, no MIDI system was found. Linux needs the ALSA sequencer (modprobe snd-seq).'
  }
  const name = portName ?? 'Levare (virtual port)'
  return {
    open: name,
    notSelected:
      'none. Create a loopback port, for example in loopMIDI, and choose it in Settings.',
    missing: `${name} is not connected.`,
    failed: `${name} could not be opened.`,
  }[midi.output.status]
}

function describePairing({ status, code }: PairingState): string {
  return {
    ready: `Pairing code: ${code}`,
    locked: 'Pairing is locked for a minute after too many wrong codes.',
    disabled: 'Pairing is off after too many wrong codes. Turn it on in the console.',
  }[status]
}

/** Prints how to reach `desktop`, and from then on each new pairing code. */
export function printStatus({ services, consoleUrl, getEndpoint }: Desktop) {
  const { hostServer, midiPorts, settingsStore } = services
  const { addresses, port } = getEndpoint()
  const { outputPort } = services.getPreferences().midi
  const { filePath, backupPath, saveErrorCode } = settingsStore.getStorageState()

  console.log(`Levare Desktop on ${services.hostName}`)
  console.log(`Console: ${consoleUrl}`)
  console.log(`Address: ${addresses.join(', ') || 'no network'}, port ${port}`)
  console.log(`MIDI output: ${describeMidiOutput(midiPorts.getState(), outputPort)}`)
  if (backupPath) console.warn(`The settings were unreadable. The file was kept as ${backupPath}`)
  if (saveErrorCode) console.warn(`Cannot write ${filePath} (${saveErrorCode}).`)

  let lastLine = ''
  function printPairing(state: PairingState) {
    const line = describePairing(state)
    if (line !== lastLine) console.log(line)
    lastLine = line
  }
  printPairing(hostServer.getPairingState())
  hostServer.subscribeToPairing(printPairing)
}
