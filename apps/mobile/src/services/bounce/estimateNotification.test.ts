import { createFakeBackgroundTask } from '@levare/dev/fakes/fakeBackgroundTask'
import { advanceTime, createFixture, flushPromises } from '../testing/applicationFixture'
import { createBounceFixture, createJob, createRound } from '../testing/bounceFixture'

async function createRunningFixture({ canBeSuspended = true } = {}) {
  const backgroundTask = createFakeBackgroundTask({ canBeSuspended })
  const fixture = await createBounceFixture({ backgroundTask })
  await fixture.reportStates(createRound(1))
  return { ...fixture, getScheduled: fixture.device.notifications.getScheduled }
}

it('is scheduled for the estimated finish, and calls it an estimate', async () => {
  const { reportStates, getScheduled } = await createRunningFixture()
  await advanceTime(60_000)

  await reportStates(createRound(2))

  expect(getScheduled()).toMatchObject([
    {
      fireAtMs: Date.now() + 180_000,
      body: expect.stringMatching(/^Estimated finish: 9:04\sAM\. Open Levare/),
    },
  ])
})

it('names no time before there is an estimate', async () => {
  const { getScheduled } = await createRunningFixture()

  expect(getScheduled()).toMatchObject([{ body: expect.stringMatching(/^Updates paused/) }])
})

it('is postponed while the app runs, also through a stalled round', async () => {
  const { getScheduled } = await createRunningFixture()

  await advanceTime(130_000)

  expect(getScheduled()[0].fireAtMs).toBeGreaterThan(Date.now() + 30_000)
})

it.each([
  ['completion', ({ reportStates }) => reportStates(createJob('completed'))],
  ['Forget', ({ getState }) => getState('hosts').forgetAllHosts()],
  [
    'turning notifications off',
    ({ getState }) => getState('preferences').updatePreferences({ notificationsEnabled: false }),
  ],
])('is cancelled by %s', async (_name, endMonitoring) => {
  const fixture = await createRunningFixture()

  await endMonitoring(fixture)
  await flushPromises()

  expect(fixture.getScheduled()).toEqual([])
})

it('is cancelled at launch if a terminated process left it', async () => {
  const [notification] = (await createRunningFixture()).getScheduled()
  const backgroundTask = createFakeBackgroundTask({ canBeSuspended: true })
  const { device, launch } = createFixture({ backgroundTask })
  await device.notifications.schedule(notification, notification.fireAtMs)

  await launch()

  expect(device.notifications.getScheduled()).toEqual([])
})

it('is not scheduled where the app cannot be suspended', async () => {
  const { getScheduled } = await createRunningFixture({ canBeSuspended: false })

  expect(getScheduled()).toEqual([])
})
