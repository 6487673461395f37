import { createLaunchedFixture, flushPromises } from '../testing/applicationFixture'

/** Android's `check` reports a refused permission as `undetermined`. */
async function refuseCameraOnAndroid() {
  const fixture = await createLaunchedFixture()
  jest.spyOn(fixture.device.permissions, 'request').mockResolvedValue('denied')
  fixture.getState('motion').selectMode('ar')
  await flushPromises()
  return fixture
}

it('asks for no permission at launch', async () => {
  const { device } = await createLaunchedFixture()

  expect(device.permissions.requestedNames).toEqual([])
})

it('remembers a refusal on Android across a restart', async () => {
  const { launch, getState } = await refuseCameraOnAndroid()

  await launch()

  expect(getState('permissions').camera).toBe('denied')
})

it('notices a refused permission that was granted in the system settings', async () => {
  const { device, getState } = await refuseCameraOnAndroid()

  device.permissions.setStatus('camera', 'granted')
  device.appState.setForeground(true)
  await flushPromises()

  expect(getState('permissions').camera).toBe('granted')
})

it('can ask again after iOS has reset a refusal', async () => {
  const { device, launch, getState } = await createLaunchedFixture()
  device.permissions.setAnswer('camera', 'denied')
  getState('motion').selectMode('ar')
  await flushPromises()

  device.permissions.setStatus('camera', 'undetermined')
  await launch()

  expect(getState('permissions').camera).toBe('undetermined')
})

it('launches although the permission check fails', async () => {
  const { device, launch, getState } = await createLaunchedFixture()
  jest.spyOn(device.permissions, 'check').mockRejectedValue(new Error('No activity'))

  await launch()

  expect(getState('permissions').camera).toBe('undetermined')
})
