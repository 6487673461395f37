import { setImmediate } from 'node:timers/promises'
import { createScriptedEngine } from '@levare/dev/fakehost/bounce/scriptedEngine'
import { FAKE_PAIRING_CODE } from '@levare/dev/fakehost/fakeHostIdentity'
import { createFakeArticulationSource, createFakeServer } from '@levare/dev/fakehost/fakeServer'
import { connectTestPhone } from './testPhone'

const cleanups = []

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }))
afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())))

/** Starts the server on loopback under fake timers. It and its phones are closed after the test. */
export async function startServerFixture(options = {}) {
  const midiMessages = []
  const articulationSource = createFakeArticulationSource()
  const bounceEngine = createScriptedEngine()
  const server = createFakeServer({
    midiOutput: { send: (bytes) => midiMessages.push(bytes) },
    articulationSource,
    bounceEngine,
    ...options,
  })
  cleanups.push(server.close)
  const port = await server.listen(0, '127.0.0.1')

  async function connectPhone(socketOptions = {}) {
    const phone = await connectTestPhone(port, socketOptions)
    cleanups.push(() => phone.socket.terminate())
    return phone
  }

  async function connectPairedPhone(deviceName = 'Pixel') {
    const phone = await connectPhone()
    const { token } = await phone.sendRequest('pair', { deviceName, code: FAKE_PAIRING_CODE })
    await phone.sendRequest('hello', { token })
    await phone.waitForHost()
    return { ...phone, token }
  }

  return {
    server,
    port,
    midiMessages,
    articulationSource,
    bounceEngine,
    connectPhone,
    connectPairedPhone,
  }
}

export async function waitForDisconnection(server) {
  while (server.getPairedPhones().some(({ isConnected }) => isConnected)) await setImmediate()
}
