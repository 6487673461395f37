import { createFakeBackgroundTask } from '@levare/dev/fakes/fakeBackgroundTask'
import {
  createConnectedFixture,
  createFixture,
  createLaunchedFixture,
  createStreamingFixture,
  flushPromises,
  LAPTOP,
} from '../services/testing/applicationFixture'
import { createBounceFixture, createRound } from '../services/testing/bounceFixture'
import { createApplication } from './createApplication'

describe('the language', () => {
  it('follows the system on returning to the foreground', async () => {
    const { device, getApplication } = await createLaunchedFixture()

    device.systemLocale.setLanguageTags(['fr-CH', 'de-CH'])
    device.appState.setForeground(true)

    expect(getApplication().i18n.language).toBe('de-CH')
  })

  it('is the stored choice once the app is ready', async () => {
    const { launch, getApplication, getState } = await createLaunchedFixture()
    getState('preferences').updatePreferences({ locale: 'de' })
    await flushPromises()

    await launch()

    expect(getApplication().i18n.language).toBe('de')
  })
})

describe('a notification press', () => {
  it('opens Bouncer', async () => {
    const { device, getApplication } = await createLaunchedFixture()
    const navigate = jest.fn()
    getApplication().subscribeToNavigation(navigate)

    device.notifications.pressNotification()

    expect(navigate.mock.calls).toEqual([['Bouncer']])
  })

  it('opens Bouncer once after a cold start', async () => {
    const { device, launch, getApplication } = createFixture()
    const navigate = jest.fn()
    device.notifications.pressNotification()
    await launch()

    const unsubscribe = getApplication().subscribeToNavigation(navigate)
    unsubscribe()
    getApplication().subscribeToNavigation(navigate)

    expect(navigate.mock.calls).toEqual([['Bouncer']])
  })
})

describe('keep-awake', () => {
  it.each([true, false])('follows the preference %s', async (keepAwake) => {
    const { device, getState } = await createLaunchedFixture()

    getState('preferences').updatePreferences({ keepAwake })

    expect(device.keepAwake.isHeld()).toBe(keepAwake)
  })

  it('is applied again in the foreground, where Android may have a new activity', async () => {
    const { device } = await createLaunchedFixture()
    device.keepAwake.setHeld(false)

    device.appState.setForeground(true)

    expect(device.keepAwake.isHeld()).toBe(true)
  })
})

describe('the low-latency Wi-Fi lock', () => {
  it('is held while streaming', async () => {
    const { device } = await createStreamingFixture()

    expect(device.lowLatencyWifi.isHeld()).toBe(true)
  })

  it.each([
    ['Stop', ({ getState }) => getState('motion').stopStreaming()],
    ['Forget', ({ getState }) => getState('hosts').forgetAllHosts()],
    ['backgrounding', ({ device }) => device.appState.setForeground(false)],
    ['connection loss', ({ host }) => host.stopListening()],
  ])('is released on %s', async (_name, endStreaming) => {
    const fixture = await createStreamingFixture()

    endStreaming(fixture)

    expect(fixture.device.lowLatencyWifi.isHeld()).toBe(false)
  })
})

it('clears the performance info when the host changes', async () => {
  const { host, network, pairWithHost, getState } = await createConnectedFixture()
  host.sendMessage('perf', { articulationSet: 'Strings', technique: 'Legato', ccValues: [] })

  await pairWithHost(network.addHost(LAPTOP))

  expect(getState('performance')).toEqual({ articulationSet: '', technique: '', ccValues: [] })
})

describe('dispose', () => {
  it('leaves no socket, timer or task', async () => {
    const backgroundTask = createFakeBackgroundTask({ canBeSuspended: true })
    const fixture = await createBounceFixture({ backgroundTask })
    fixture.getState('motion').selectMode('combo')
    fixture.getState('motion').startStreaming()
    fixture.getState('pairing').startPairing(fixture.network.addHost(LAPTOP))
    await fixture.reportStates(createRound(1))

    fixture.getApplication().dispose()
    await flushPromises()

    expect(fixture.network.countOpenSockets()).toBe(0)
    expect(jest.getTimerCount()).toBe(0)
    expect(backgroundTask.isHeld()).toBe(false)
  })

  it('prevents the start when called while storage is loading', async () => {
    const { device } = createFixture()
    const application = createApplication(device)

    application.dispose()
    await application.ready

    expect(device.hostDiscovery.isRunning()).toBe(false)
  })
})
