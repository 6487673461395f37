import { createFakeDeviceServices } from '@levare/dev/fakes/createFakeDeviceServices'
import { createApplication } from '../../application/createApplication'
import { createStubNetwork, PAIRING_CODE } from './stubNetwork'

export const STUDIO = { id: 'studio', name: 'Studio Mac', address: '192.168.1.20', port: 9473 }
export const LAPTOP = { id: 'laptop', name: 'Laptop', address: '192.168.1.30', port: 9473 }

const applications = []

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 0) })
})

afterEach(() => {
  applications.splice(0).forEach((application) => application.dispose())
  jest.useRealTimers()
})

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)
export const flushPromises = () => advanceTime(0)

export function createService({ id, name, address, port }, addresses = [address]) {
  return { name, addresses, port, txt: { id, v: '1' } }
}

/** A phone with fake device services and one stub host. The app starts with `launch`. */
export function createFixture(deviceOverrides = {}) {
  const network = createStubNetwork()
  const host = network.addHost(STUDIO)
  const { createSocket } = network
  const device = createFakeDeviceServices({ createSocket, ...deviceOverrides })
  let application

  const getState = (storeName) => application.stores[storeName].getState()

  /** Starts the app, or restarts it with the same storage. */
  async function launch() {
    application?.dispose()
    application = createApplication(device)
    applications.push(application)
    await application.ready
    await flushPromises()
  }

  async function submitCode(targetHost, code) {
    getState('pairing').startPairing(targetHost)
    await flushPromises()
    getState('pairing').submitCode(code)
    await flushPromises()
  }

  async function pairWithHost(targetHost = host) {
    await submitCode(targetHost, PAIRING_CODE)
    getState('pairing').closePairing()
  }

  async function reconnect() {
    Object.assign(host, { isListening: true, isReachable: true })
    getState('connection').retryConnection()
    await flushPromises()
  }

  return {
    network,
    host,
    device,
    getApplication: () => application,
    getState,
    launch,
    submitCode,
    pairWithHost,
    reconnect,
  }
}

export async function createLaunchedFixture(deviceOverrides = {}) {
  const fixture = createFixture(deviceOverrides)
  await fixture.launch()
  return fixture
}

export async function createConnectedFixture(deviceOverrides = {}) {
  const fixture = await createLaunchedFixture(deviceOverrides)
  await fixture.pairWithHost()
  return fixture
}

export async function createStreamingFixture(preferences = {}) {
  const fixture = await createConnectedFixture()
  fixture.getState('preferences').updatePreferences(preferences)
  if (preferences.mode) fixture.getState('motion').selectMode(preferences.mode)
  await flushPromises()
  fixture.getState('motion').startStreaming()

  const getFrames = () => fixture.host.getPayloads('motion')
  return {
    ...fixture,
    getDataFrames: () => getFrames().filter((frame) => frame.sensor || frame.ar),
    getControlFrames: () => getFrames().filter((frame) => !frame.sensor && !frame.ar),
  }
}
