import { createBounceController } from '@levare/desktop/src/bounce/bounceController'
import type { BounceEngine } from '@levare/desktop/src/bounce/bounceEngine'
import type { PairedDevice, PairedDeviceStorage } from '@levare/desktop/src/pairing/pairedDevice'
import type { Articulation } from '@levare/desktop/src/server/ArticulationSource'
import { createHostServer } from '@levare/desktop/src/server/createHostServer'
import type { HostServerOptions } from '@levare/desktop/src/server/HostServer'
import { createStore } from 'zustand/vanilla'
import { createScriptedEngine } from './bounce/scriptedEngine'
import { FAKE_HOST_ID, FAKE_HOST_NAME, FAKE_PAIRING_CODE } from './fakeHostIdentity'
import { createFakePreset } from './fakePresets'

type Options = Partial<Omit<HostServerOptions, 'bounceController'>> & {
  bounceEngine?: BounceEngine
}

export function createFakeArticulationSource() {
  const store = createStore<Articulation>(() => ({
    articulationSet: 'Violins I',
    technique: 'Legato con sordino',
  }))
  return {
    getArticulation: store.getState,
    subscribe: store.subscribe,
    setArticulation: (articulation: Articulation) => store.setState(articulation),
  }
}

export function createMemoryDeviceStorage(): PairedDeviceStorage {
  let storedDevices: PairedDevice[] = []
  return {
    getDevices: () => storedDevices,
    setDevices: (devices) => {
      storedDevices = devices
    },
  }
}

/** The real host server, with a fake for each dependency that `options` omits. */
export function createFakeServer({
  bounceEngine = createScriptedEngine(),
  ...options
}: Options = {}) {
  const bounceController = createBounceController(bounceEngine)
  const server = createHostServer({
    hostId: FAKE_HOST_ID,
    hostName: FAKE_HOST_NAME,
    preset: createFakePreset(3),
    midiOutput: { send: () => {} },
    articulationSource: createFakeArticulationSource(),
    pairedDeviceStorage: createMemoryDeviceStorage(),
    generatePairingCode: () => FAKE_PAIRING_CODE,
    bounceController,
    ...options,
  })

  async function close() {
    await Promise.all([server.close(), bounceController.close()])
  }

  return { ...server, bounceController, close }
}
