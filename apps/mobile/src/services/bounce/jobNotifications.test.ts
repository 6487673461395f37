import { advanceTime } from '../testing/applicationFixture'
import { createBounceFixture, createJob, createRound } from '../testing/bounceFixture'

const FULL_RUN = [createJob('runRunning'), ...[1, 2, 3, 4].map(createRound), createJob('completed')]

it('announces the start, each round and the end of both stages', async () => {
  const { reportSpacedStates, getNotificationTitles } = await createBounceFixture()

  await reportSpacedStates(createJob('preflightRunning'), createJob('preflightPassed'), ...FULL_RUN)

  expect(getNotificationTitles()).toEqual([
    'Preflight started',
    'Preflight passed',
    'Real run started',
    'Round 1 of 4 finished',
    'Round 2 of 4 finished',
    'Round 3 of 4 finished',
    'Round 4 of 4 finished',
    'Bounce complete',
  ])
})

it('combines the rounds missed while disconnected', async () => {
  const { host, reportSpacedStates, reconnect, getNotificationTitles } = await createBounceFixture()
  await reportSpacedStates(createRound(1), createRound(2))
  host.stopListening()

  await reportSpacedStates(createRound(3), createRound(4))
  await reconnect()
  await advanceTime(1_000)

  expect(getNotificationTitles()).toEqual([
    'Real run started',
    'Round 1 of 4 finished',
    'Rounds 2–3 of 4 finished',
  ])
})

it('repeats nothing after a reconnect', async () => {
  const { host, reportSpacedStates, reconnect, getNotificationTitles } = await createBounceFixture()
  await reportSpacedStates(createRound(1))

  host.closeSockets()
  await reconnect()
  await advanceTime(1_000)

  expect(getNotificationTitles()).toEqual(['Real run started'])
})

it('announces only what happens after a launch in mid-job', async () => {
  const { host, device, launch, reportSpacedStates, getNotificationTitles } =
    await createBounceFixture()
  device.permissions.setStatus('notifications', 'granted')
  host.bounceState = createRound(3)

  await launch()
  await reportSpacedStates(createRound(4))

  expect(getNotificationTitles()).toEqual(['Round 3 of 4 finished'])
})

it.each([
  [createJob('cancelled', { roundIndex: 1 }), 'Bounce cancelled'],
  [createJob('error', { roundIndex: 1 }), 'Bounce failed'],
  [{ phase: 'idle' }, 'Bounce interrupted'],
])('announces no round for a run that ends early (%#)', async (state, expectedTitle) => {
  const { reportSpacedStates, getNotificationTitles } = await createBounceFixture()

  await reportSpacedStates(createRound(1), state)

  expect(getNotificationTitles()).toEqual(['Real run started', expectedTitle])
})

it("gives the host's reason for an error", async () => {
  const { device, reportSpacedStates } = await createBounceFixture()

  await reportSpacedStates(createRound(1), createJob('error', { message: 'The disk is full.' }))

  expect(device.notifications.getHistory().at(-1).body).toBe('The disk is full.')
})

it.each([
  ['foreground', true, [false, false, false, false, false, true]],
  ['background', false, [true, true, true, true, true, true]],
])('chooses the sounds for the %s', async (_name, isForeground, expectedSounds) => {
  const { device, launch, reportSpacedStates } = await createBounceFixture()
  device.permissions.setStatus('notifications', 'granted')
  await launch()
  device.appState.setForeground(isForeground)

  await reportSpacedStates(...FULL_RUN)

  expect(device.notifications.getHistory().map(({ hasSound }) => hasSound)).toEqual(expectedSounds)
})

it('groups the notifications of a job, and keeps only its latest round visible', async () => {
  const { device, reportSpacedStates } = await createBounceFixture()

  await reportSpacedStates(...FULL_RUN)

  expect(device.notifications.getVisible()).toMatchObject([
    { groupId: 'j1', title: 'Real run started' },
    { groupId: 'j1', title: 'Round 4 of 4 finished' },
    { groupId: 'j1', title: 'Bounce complete' },
  ])
})

it('uses the chosen language', async () => {
  const { reportSpacedStates, getState, getNotificationTitles } = await createBounceFixture()
  getState('preferences').updatePreferences({ locale: 'de' })

  await reportSpacedStates(createRound(1), createRound(2))

  expect(getNotificationTitles()).toEqual(['Export gestartet', 'Durchgang 1 von 4 fertig'])
})

it('continues after the system rejects a notification', async () => {
  const { device, reportSpacedStates, getNotificationTitles } = await createBounceFixture()
  jest.spyOn(device.notifications, 'show').mockRejectedValueOnce(new Error('Rate limit'))

  await reportSpacedStates(createRound(1), createRound(2))

  expect(getNotificationTitles()).toEqual(['Round 1 of 4 finished'])
})
