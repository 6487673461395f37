import { FAKE_PAIRING_CODE } from '@levare/dev/fakehost/fakeHostIdentity'
import { createFakeHostService } from '@levare/dev/fakehost/fakeHostService'
import { startFakeHost } from '@levare/dev/fakehost/startFakeHost'
import { createFakeDeviceServices } from '@levare/dev/fakes/createFakeDeviceServices'
import { createNodeSocket } from '@levare/dev/fakes/createNodeSocket'
import { act, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { Dimensions } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { App } from '../../src/App'
import { createApplication } from '../../src/application/createApplication'
import { advanceTime, installFakeClock } from './clock'
import { enterText, findText, openTab, pressButton } from './userActions'

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }
const METRICS = {
  frame: { x: 0, y: 0, ...WINDOW },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
}
const PAIRING_ANIMATION_MS = 1_500
export const PREFLIGHT_DURATION_MS = 3_000
const ROUND_DURATION_MS = 5_000

let closeFixture = async () => {}

beforeEach(() => {
  installFakeClock()
  Dimensions.set({ window: WINDOW })
})

afterEach(async () => {
  await closeFixture()
  // Pending fake timers and recorded mock calls retain the component tree of each test.
  jest.clearAllTimers()
  jest.clearAllMocks()
})

/** Renders a fresh install of the app beside a fake host that discovery can find. */
export async function launchApp(configureDevice?) {
  const host = await startFakeHost({ port: 0 })
  const device = createFakeDeviceServices({ createSocket: createNodeSocket })
  const onCommit = jest.fn()
  let application

  async function renderApp() {
    application = createApplication(device)
    render(
      <SafeAreaProvider initialMetrics={METRICS}>
        <Profiler id="app" onRender={onCommit}>
          <App application={application} />
        </Profiler>
      </SafeAreaProvider>,
    )
    await act(() => application.ready)
  }

  async function relaunchApp() {
    screen.unmount()
    application.dispose()
    await renderApp()
  }

  closeFixture = async () => {
    // `application` is undefined if the launch threw. An open host would keep Jest from exiting.
    act(() => application?.dispose())
    await host.close()
  }

  device.hostDiscovery.advertiseService(createFakeHostService(host.port))
  configureDevice?.(device)
  await renderApp()
  return { host, device, application, onCommit, relaunchApp }
}

export async function launchPairedApp(configureDevice?) {
  const fixture = await launchApp(configureDevice)
  await pressButton(/Studio Mac/)
  await enterText('Pairing code', FAKE_PAIRING_CODE)
  await findText(/^Paired/)
  await advanceTime(PAIRING_ANIMATION_MS)
  await findText('Legato con sordino')
  return fixture
}

export async function launchStreamingApp() {
  const fixture = await launchPairedApp()
  await pressButton('Start streaming')
  await advanceTime(200)
  return fixture
}

/** Opens Bouncer and runs a Main Presets preflight of `scenario` to its end. */
export async function launchAfterPreflight(scenario = 'default') {
  const fixture = await launchPairedApp()
  fixture.host.bounceEngine.setScenario(scenario)
  await openTab('Bouncer')
  await pressButton('Preflight Main Presets')
  await findText('Checking the project')
  await advanceTime(PREFLIGHT_DURATION_MS)
  return fixture
}

export async function startRealRun() {
  await pressButton('Start real run')
  await findText(/^Round 1 of/)
}

/** Steps of 250 ms match the scripted engine's timers, so that rounds last exactly their duration. */
export const advanceRounds = (roundCount: number) =>
  advanceTime(roundCount * ROUND_DURATION_MS, 250)
