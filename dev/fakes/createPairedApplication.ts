import type { Application } from '@levare/mobile/src/application/Application'
import { createApplication } from '@levare/mobile/src/application/createApplication'
import type { PairingStep } from '@levare/mobile/src/stores/pairingStore'
import type { Stores } from '@levare/mobile/src/stores/Stores'
import { createFakeDeviceServices, type FakeDeviceServices } from './createFakeDeviceServices'
import { createNodeSocket } from './createNodeSocket'
import { waitForState } from './waitForState'

type Options = Partial<FakeDeviceServices> & {
  /** The host's port on 127.0.0.1. */
  port: number
  /** Called once the host displays its code. */
  getPairingCode: () => string | Promise<string>
}

async function expectPairingStep(stores: Stores, expectedName: PairingStep['name']) {
  const { step } = await waitForState(
    stores.pairing,
    (state) => state.step.name !== 'connecting' && state.step.name !== 'checking',
  )
  if (step.name !== expectedName) {
    throw new Error(`Expected pairing step ${expectedName}, received ${JSON.stringify(step)}`)
  }
}

/**
 * Starts the app in Node on fake device services and pairs it over a real socket. Resolves once
 * the host's first `bounce.state` has arrived. The caller calls `application.dispose`.
 */
export async function createPairedApplication(
  options: Options,
): Promise<{ application: Application; device: FakeDeviceServices }> {
  const { port, getPairingCode, ...overrides } = options
  const device = createFakeDeviceServices({ createSocket: createNodeSocket, ...overrides })
  const application = createApplication(device)
  const { stores } = application
  const { startPairing, submitCode, closePairing } = stores.pairing.getState()

  try {
    await application.ready
    startPairing({ address: '127.0.0.1', port })
    await expectPairingStep(stores, 'codeEntry')
    submitCode(await getPairingCode())
    await expectPairingStep(stores, 'paired')
    closePairing()
    await waitForState(stores.bounce, ({ isCurrent }) => isCurrent)
    return { application, device }
  } catch (error) {
    application.dispose()
    throw error
  }
}
