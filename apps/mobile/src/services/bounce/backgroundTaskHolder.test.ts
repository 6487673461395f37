import { REPLY_TIMEOUT_MS } from '../connection/hostSession'
import { advanceTime, flushPromises, LAPTOP, STUDIO } from '../testing/applicationFixture'
import { createBounceFixture, createJob, createRound } from '../testing/bounceFixture'

const MINUTE_MS = 60_000

async function createRunningFixture() {
  const fixture = await createBounceFixture()
  await fixture.reportStates(createRound(1))
  return { ...fixture, backgroundTask: fixture.device.backgroundTask }
}

describe('starting', () => {
  it('holds the task for a job started at the desk', async () => {
    const { backgroundTask } = await createRunningFixture()

    expect(backgroundTask.history).toEqual([{ isUserInitiated: false }])
  })

  it('marks only the stage that this phone started as user-initiated', async () => {
    const { device, reportStates, getState } = await createBounceFixture()

    getState('bounce').startPreflight('mainPresets')
    await reportStates(createJob('preflightRunning'), createJob('preflightPassed'), createRound(1))

    expect(device.backgroundTask.history).toEqual([
      { isUserInitiated: true, isSuccess: true },
      { isUserInitiated: false },
    ])
  })

  it('waits for the foreground', async () => {
    const { device, reportStates } = await createBounceFixture()
    device.appState.setForeground(false)
    await reportStates(createRound(1))
    const wasHeldInBackground = device.backgroundTask.isHeld()

    device.appState.setForeground(true)
    await flushPromises()

    expect([wasHeldInBackground, device.backgroundTask.isHeld()]).toEqual([false, true])
  })

  it('is repeated at the next update after the system refused it', async () => {
    const { device, reportStates } = await createBounceFixture()
    jest.spyOn(device.backgroundTask, 'start').mockRejectedValueOnce(new Error('Not allowed'))

    await reportStates(createRound(1), createRound(2))

    expect(device.backgroundTask.isHeld()).toBe(true)
  })
})

describe('when the phone is locked before the host answers "Start real run"', () => {
  async function createLockedFixture() {
    const fixture = await createBounceFixture()
    await fixture.reportStates(createJob('preflightPassed'))
    fixture.getState('bounce').startRun()
    await flushPromises()
    fixture.device.appState.setForeground(false)
    return fixture
  }

  it('holds the task for the run', async () => {
    const { device, reportStates } = await createLockedFixture()

    await reportStates(createRound(1))

    expect(device.backgroundTask.history).toEqual([{ isUserInitiated: true }])
  })

  it('releases the task if no answer arrives', async () => {
    const { device } = await createLockedFixture()

    await advanceTime(REPLY_TIMEOUT_MS)

    expect(device.backgroundTask.isHeld()).toBe(false)
  })
})

it('shows the progress in the background', async () => {
  const { device, backgroundTask, reportStates } = await createRunningFixture()
  device.appState.setForeground(false)

  await reportStates(createRound(3))

  expect(backgroundTask.getProgress()).toEqual({
    title: 'Real run in progress',
    body: 'Round 3 of 4',
    percent: 50,
  })
})

it.each([
  ['completion', ({ reportStates }) => reportStates(createJob('completed')), true],
  ['cancellation', ({ reportStates }) => reportStates(createJob('cancelled')), false],
  ['an error', ({ reportStates }) => reportStates(createJob('error')), false],
  ['a host restart', ({ reportStates }) => reportStates({ phase: 'idle' }), false],
  ['Forget', ({ getState }) => getState('hosts').forgetHost(STUDIO.id), false],
  ['a host switch', ({ network, pairWithHost }) => pairWithHost(network.addHost(LAPTOP)), false],
  ['a required update', ({ host }) => host.sendData('{"v":2}'), false],
])('releases the task on %s', async (_name, endJob, isSuccess) => {
  const fixture = await createRunningFixture()

  await endJob(fixture)
  await flushPromises()

  expect(fixture.backgroundTask.history).toMatchObject([{ isSuccess }])
})

it('releases the task only after the final notification is posted', async () => {
  const { backgroundTask, reportStates, getNotificationTitles } = await createRunningFixture()
  const stopTask = jest.spyOn(backgroundTask, 'stop').mockImplementation(getNotificationTitles)

  await reportStates(createJob('completed'))

  expect(stopTask).toHaveReturnedWith(expect.arrayContaining(['Bounce complete']))
})

describe('when the host goes offline in mid-job', () => {
  async function createOfflineFixture() {
    const fixture = await createRunningFixture()
    fixture.host.stopListening()
    await advanceTime(MINUTE_MS)
    return fixture
  }

  it('posts "Connection lost" once', async () => {
    const { getNotificationTitles } = await createOfflineFixture()

    await advanceTime(5 * MINUTE_MS)

    expect(getNotificationTitles()).toEqual(['Real run started', 'Connection lost'])
  })

  it('withdraws "Connection lost" when the host returns', async () => {
    const { device, reconnect } = await createOfflineFixture()

    await reconnect()

    expect(device.notifications.getVisible()).toMatchObject([{ title: 'Real run started' }])
  })

  it.each([
    [30 * MINUTE_MS - 1, true],
    [30 * MINUTE_MS, false],
  ])('after %i ms offline, isHeld is %s', async (durationMs, isHeld) => {
    const { backgroundTask } = await createOfflineFixture()

    await advanceTime(durationMs)

    expect(backgroundTask.isHeld()).toBe(isHeld)
  })

  it('keeps the task past 30 minutes if the host has returned', async () => {
    const { backgroundTask, reconnect } = await createOfflineFixture()
    await advanceTime(29 * MINUTE_MS)

    await reconnect()
    await advanceTime(2 * MINUTE_MS)

    expect(backgroundTask.isHeld()).toBe(true)
  })
})
