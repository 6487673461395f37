import {
  advanceTime,
  createConnectedFixture,
  createLaunchedFixture,
  flushPromises,
  LAPTOP,
  STUDIO,
} from '../testing/applicationFixture'
import { PAIRING_CODE } from '../testing/stubNetwork'

async function createCodeEntryFixture() {
  const fixture = await createLaunchedFixture()
  fixture.getState('pairing').startPairing({ address: STUDIO.address, port: STUDIO.port })
  await flushPromises()
  return fixture
}

it('asks for the code under the name that the host reports', async () => {
  const { getState } = await createCodeEntryFixture()

  expect(getState('pairing')).toMatchObject({ step: { name: 'codeEntry' }, hostName: STUDIO.name })
})

it('saves the host and connects after the right code', async () => {
  const { host, submitCode, getState } = await createLaunchedFixture()

  await submitCode(host, '123 456')

  expect(getState('pairing').step).toEqual({ name: 'paired' })
  expect(getState('hosts').savedHosts).toMatchObject([{ ...STUDIO, isPaired: true }])
  expect(getState('connection').status).toBe('connected')
})

it('stores the token in the keychain only', async () => {
  const { host, device } = await createConnectedFixture()

  expect(device.tokenStorage.getEntries()).toEqual({ [host.id]: host.token })
  expect(JSON.stringify(device.keyValueStorage.getEntries())).not.toContain(host.token)
})

it('reports the remaining attempts after a wrong code', async () => {
  const { host, submitCode, getState } = await createLaunchedFixture()

  await submitCode(host, '000000')

  expect(getState('pairing').step).toEqual({ name: 'codeEntry', remainingAttempts: 4 })
})

it.each([
  ['an incomplete code', ['12345'], []],
  ['a repeated submit', ['000000', '000000'], ['000000']],
])('spends no attempt on %s', async (_name, submittedCodes, expectedCodes) => {
  const { host, getState } = await createCodeEntryFixture()

  submittedCodes.forEach((code) => getState('pairing').submitCode(code))

  expect(host.getPayloads('pair').flatMap(({ code }) => code ?? [])).toEqual(expectedCodes)
})

it('reports when a lock ends', async () => {
  const { host, getState } = await createCodeEntryFixture()

  host.sendMessage('pair', { ok: false, error: 'pairingLocked', retryAfterMs: 45_000 })

  expect(getState('pairing').step).toEqual({ name: 'locked', unlockAtMs: Date.now() + 45_000 })
})

it('returns to code entry when the lock ends', async () => {
  const { host, getState } = await createCodeEntryFixture()
  host.sendMessage('pair', { ok: false, error: 'pairingLocked', retryAfterMs: 60_000 })

  await advanceTime(60_000)

  expect(getState('pairing').step).toEqual({ name: 'codeEntry' })
})

it('keeps the socket alive while the user reads the code', async () => {
  const { getState } = await createCodeEntryFixture()

  await advanceTime(120_000)

  expect(getState('pairing').step).toEqual({ name: 'codeEntry' })
})

it.each([
  ['connectionLost', (host) => host.closeSockets()],
  ['disabled', (host) => host.sendMessage('pair', { ok: false, error: 'pairingDisabled' })],
  ['updateRequired', (host) => host.sendData('{"v":2}')],
])('fails with the reason %s', async (reason, causeFailure) => {
  const { host, getState } = await createCodeEntryFixture()

  causeFailure(host)

  expect(getState('pairing').step).toEqual({ name: 'failed', reason })
})

it('reports an address that does not answer within 5 s as unreachable', async () => {
  const { getState } = await createLaunchedFixture()

  getState('pairing').startPairing(LAPTOP)
  await advanceTime(5_000)

  expect(getState('pairing').step).toEqual({ name: 'failed', reason: 'unreachable' })
})

it('fails when the code stays unanswered for 5 s', async () => {
  const { host, getState } = await createCodeEntryFixture()
  delete host.replies.pair

  getState('pairing').submitCode(PAIRING_CODE)
  await advanceTime(5_000)

  expect(getState('pairing').step).toEqual({ name: 'failed', reason: 'connectionLost' })
})

it('saves no host when the keychain fails', async () => {
  const { host, device, submitCode, getState } = await createLaunchedFixture()
  device.tokenStorage.setWriteFailing(true)

  await submitCode(host, PAIRING_CODE)

  expect(getState('pairing').step).toEqual({ name: 'failed', reason: 'saveFailed' })
  expect(getState('hosts').savedHosts).toEqual([])
})

it('retries a failed save without another code', async () => {
  const { host, device, submitCode, getState } = await createLaunchedFixture()
  device.tokenStorage.setWriteFailing(true)
  await submitCode(host, PAIRING_CODE)
  device.tokenStorage.setWriteFailing(false)

  getState('pairing').retryPairing()
  await flushPromises()

  expect(getState('connection').status).toBe('connected')
})

it('follows a paired host to a typed address without a code', async () => {
  const { host, getState } = await createConnectedFixture()
  host.closeSockets()
  host.address = '192.168.1.99'

  getState('pairing').startPairing(host)
  await flushPromises()

  expect(getState('pairing').step).toEqual({ name: 'paired' })
  expect(getState('connection').status).toBe('connected')
})

it('asks for a code when a saved host has revoked its token meanwhile', async () => {
  const { host, getState } = await createConnectedFixture()
  host.closeSockets()
  host.token = 'replacement'

  getState('pairing').startPairing(host)
  await flushPromises()

  expect(getState('pairing').step).toEqual({ name: 'codeEntry' })
})

it('keeps only the current connection when pairing with another host is closed', async () => {
  const { network, submitCode, getState } = await createConnectedFixture()
  await submitCode(network.addHost(LAPTOP), '000000')

  getState('pairing').closePairing()

  expect(network.countOpenSockets()).toBe(1)
  expect(getState('connection')).toMatchObject({ status: 'connected', hostId: STUDIO.id })
})
