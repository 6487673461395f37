import { createArticulationTracker } from './articulation/articulationTracker'
import { createBounceController } from './bounce/bounceController'
import type { BounceEngine } from './bounce/bounceEngine'
import type { BounceSettings } from './bounce/bounceSettings'
import { getControllers } from './mapping/midiWriter'
import type { MidiDriver } from './midi/MidiDriver'
import { createMidiPorts } from './midi/midiPorts'
import { createHostServer } from './server/createHostServer'
import { getActivePreset, type Preferences } from './settings/settings'
import { createSettingsStore } from './settings/settingsStore'

/** RtMidi does not report plugged or unplugged devices. */
const MIDI_SCAN_INTERVAL_MS = 2_000

export type ServiceDependencies = {
  hostName: string
  midiDriver: MidiDriver
  createBounceEngine: (getSettings: () => BounceSettings) => BounceEngine
  generatePairingCode: () => string
}

export type DesktopServices = ReturnType<typeof createDesktopServices>

/** Builds the services and keeps them in sync with the settings. It opens no port. */
export function createDesktopServices(dataDirectory: string, dependencies: ServiceDependencies) {
  const { hostName, midiDriver, createBounceEngine, generatePairingCode } = dependencies
  const settingsStore = createSettingsStore(dataDirectory)
  const getPreferences = () => settingsStore.getSettings().preferences

  const articulationTracker = createArticulationTracker(getPreferences().articulationSets)
  const midiPorts = createMidiPorts(midiDriver, articulationTracker.handleMidiMessage)
  const bounceController = createBounceController(createBounceEngine(() => getPreferences().bounce))
  const hostServer = createHostServer({
    hostId: settingsStore.getSettings().hostId,
    hostName,
    preset: getActivePreset(getPreferences()),
    midiOutput: midiPorts,
    articulationSource: articulationTracker,
    pairedDeviceStorage: {
      getDevices: () => settingsStore.getSettings().pairedDevices,
      setDevices: (pairedDevices) => settingsStore.updateSettings({ pairedDevices }),
    },
    bounceController,
    generatePairingCode,
  })

  const midiScanTimer = setInterval(() => {
    // Without a MIDI system each scan prints a driver error, so only the user repeats it.
    if (midiPorts.getState().isAvailable) connectMidiPorts()
  }, MIDI_SCAN_INTERVAL_MS)

  function connectMidiPorts() {
    const { hasOutputChanged } = midiPorts.connectPorts(getPreferences().midi)
    if (hasOutputChanged) hostServer.resendOutputs()
  }

  /** A DAW that forwards a track also returns the mappings' own CCs, on any channel. */
  function learnTrigger(signal?: AbortSignal) {
    const mappings = getActivePreset(getPreferences()).mappings.filter(({ isMuted }) => !isMuted)
    const mappedControllers = mappings.flatMap(({ target }) => getControllers(target))
    return articulationTracker.waitForTrigger(signal, mappedControllers)
  }

  function updatePreferences(changes: Partial<Preferences>): Preferences {
    const preferences = { ...getPreferences(), ...changes }
    settingsStore.updateSettings({ preferences })
    if (changes.presets || changes.activePresetId) {
      hostServer.setPreset(getActivePreset(preferences))
    }
    if (changes.articulationSets) articulationTracker.replaceSets(changes.articulationSets)
    if (changes.midi) connectMidiPorts()
    return preferences
  }

  async function close() {
    clearInterval(midiScanTimer)
    // The server centers pitch bend as it closes, so the MIDI ports close after it.
    await Promise.all([hostServer.close(), bounceController.close()])
    midiPorts.close()
  }

  return {
    hostName,
    settingsStore,
    articulationTracker,
    midiPorts,
    bounceController,
    hostServer,
    getPreferences,
    updatePreferences,
    connectMidiPorts,
    learnTrigger,
    close,
  }
}
