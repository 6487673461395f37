import { FAKE_PAIRING_CODE } from '@levare/dev/fakehost/fakeHostIdentity'
import { startFakeHost } from '@levare/dev/fakehost/startFakeHost'
import { createPairedApplication } from '@levare/dev/fakes/createPairedApplication'
import { waitForState } from '@levare/dev/fakes/waitForState'

let host, application, device, stores

beforeEach(async () => {
  host = await startFakeHost({ port: 0, bounce: { speedFactor: 1_000 } })
  const phone = await createPairedApplication({
    port: host.port,
    getPairingCode: () => FAKE_PAIRING_CODE,
  })
  application = phone.application
  device = phone.device
  stores = application.stores
})

afterEach(async () => {
  application.dispose()
  await host.close()
})

const waitForPhase = (phase) => waitForState(stores.bounce, ({ job }) => job?.phase === phase)

async function startRealRun() {
  stores.bounce.getState().startPreflight('mainPresets')
  await waitForPhase('preflightPassed')
  stores.bounce.getState().startRun()
  await waitForPhase('runRunning')
}

async function restartHost() {
  const disconnection = waitForState(stores.connection, ({ status }) => status === 'reconnecting')
  await Promise.all([host.restart(), disconnection])
  stores.connection.getState().retryConnection()
  await waitForState(stores.bounce, ({ isCurrent }) => isCurrent)
}

it('turns a tilt into a MIDI control change', async () => {
  device.motionSensor.setPose({ pitch: 90 })

  stores.motion.getState().startStreaming()
  await waitForState(stores.performance, ({ ccValues }) => ccValues[0]?.value === 127)

  expect(host.midiMessages).toContainEqual([0xb0, 1, 127])
})

it('reports a job as interrupted after a host restart', async () => {
  host.bounceEngine.setScenario('stalledRound')
  await startRealRun()

  await restartHost()

  expect(stores.bounce.getState()).toMatchObject({ job: null, wasInterrupted: true })
})

it('streams to a restarted host without user action', async () => {
  stores.motion.getState().startStreaming()

  await restartHost()
  device.motionSensor.setPose({ pitch: 90 })
  await waitForState(stores.performance, ({ ccValues }) => ccValues[0]?.value === 127)

  expect(host.midiMessages).toContainEqual([0xb0, 1, 127])
})

it('unpairs the host after the token is revoked at the desk', async () => {
  host.revokeAllTokens()
  await waitForState(stores.connection, ({ status }) => status !== 'connected')

  stores.connection.getState().retryConnection()
  await waitForState(stores.connection, ({ status }) => status === 'error')

  expect(stores.hosts.getState().savedHosts).toMatchObject([{ isPaired: false }])
})
