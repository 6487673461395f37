import { loadNotifee } from './testing/loadNotifee'

const PROGRESS = { title: 'Bouncing', body: 'Round 2 of 4', percent: 40 }
const CONNECTED_DEVICE_SERVICE_TYPE = 16

async function createStartedFixture() {
  const notifee = loadNotifee('android')
  const powerLocks = { acquireWakeLock: jest.fn(), releaseWakeLock: jest.fn() }
  const { createAndroidBackgroundTask } = jest.requireActual('./createAndroidBackgroundTask')
  const task = createAndroidBackgroundTask(powerLocks)
  await task.start(PROGRESS, { isUserInitiated: true })
  return { ...notifee, powerLocks, task }
}

it('starts a connectedDevice foreground service', async () => {
  const { displayed } = await createStartedFixture()

  expect([...displayed.values()]).toMatchObject([
    {
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [CONNECTED_DEVICE_SERVICE_TYPE],
      },
    },
  ])
})

it.each([0, 100])('updates the one service notification to %i percent', async (percent) => {
  const { task, displayed } = await createStartedFixture()

  await task.update({ ...PROGRESS, percent })

  expect([...displayed.values()]).toMatchObject([
    { android: { progress: { current: percent, max: 100 } } },
  ])
})

it("restarts the wake lock's timeout on each update", async () => {
  const { task, powerLocks } = await createStartedFixture()

  await task.update(PROGRESS)

  expect(powerLocks.acquireWakeLock.mock.calls).toEqual([[3_600_000], [3_600_000]])
})

it('keeps the headless task pending until stop', async () => {
  const { task, runHeadlessTask } = await createStartedFixture()
  const onFinish = jest.fn()
  runHeadlessTask('app.notifee.foreground-service-headless-task', {}).then(onFinish)
  await task.update(PROGRESS)
  expect(onFinish).not.toHaveBeenCalled()

  await task.stop({ isSuccess: true })

  expect(onFinish).toHaveBeenCalled()
})

it('releases the service and the wake lock on stop', async () => {
  const { task, nativeNotifee, powerLocks } = await createStartedFixture()

  await task.stop({ isSuccess: false })

  expect(nativeNotifee.stopForegroundService).toHaveBeenCalledTimes(1)
  expect(powerLocks.releaseWakeLock).toHaveBeenCalledTimes(1)
})

it('releases the wake lock when stopping the service fails', async () => {
  const { task, nativeNotifee, powerLocks } = await createStartedFixture()
  nativeNotifee.stopForegroundService.mockRejectedValue(new Error('Service not found'))

  await expect(task.stop({ isSuccess: true })).rejects.toThrow('Service not found')

  expect(powerLocks.releaseWakeLock).toHaveBeenCalledTimes(1)
})
