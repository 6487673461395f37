import { createFixture, flushPromises } from '../testing/applicationFixture'

/** Launches with the meters shown, and selects Combo. */
async function selectCombo(configureDevice = () => {}) {
  const fixture = createFixture()
  configureDevice(fixture.device)
  await fixture.launch()
  fixture.getState('motion').subscribeToReadings(jest.fn())
  fixture.getState('motion').selectMode('combo')
  await flushPromises()
  return fixture
}

it('asks for the camera when an AR mode is first chosen', async () => {
  const { device, getState } = await selectCombo()

  expect(device.permissions.requestedNames).toEqual(['camera'])
  expect(getState('motion').activeMode).toBe('combo')
})

it('stays in Sensor mode when the camera is denied', async () => {
  const { getState } = await selectCombo(({ permissions }) =>
    permissions.setAnswer('camera', 'denied'),
  )

  expect(getState('motion').activeMode).toBe('sensor')
  expect(getState('permissions').camera).toBe('denied')
})

it('asks for nothing on a phone without AR', async () => {
  const { device, getState } = await selectCombo(({ arTracker }) => arTracker.setSupported(false))

  expect(device.permissions.requestedNames).toEqual([])
  expect(getState('motion')).toMatchObject({ activeMode: 'sensor', isArSupported: false })
})

it('falls back to Sensor mode when the camera is revoked in the system settings', async () => {
  const { device, getState } = await selectCombo()

  device.permissions.setStatus('camera', 'denied')
  device.appState.setForeground(true)
  await flushPromises()

  expect(getState('motion').activeMode).toBe('sensor')
})

describe('where AR needs a disclosure', () => {
  const requireDisclosure = ({ arTracker }) => arTracker.setRequiresDisclosure(true)

  it('shows it before the camera request', async () => {
    const { device, getState } = await selectCombo(requireDisclosure)

    expect(getState('motion').isArDisclosurePending).toBe(true)
    expect(device.permissions.requestedNames).toEqual([])
  })

  it.each([true, false])('runs the tracker only if the answer is true (%s)', async (isAccepted) => {
    const { device, getState } = await selectCombo(requireDisclosure)

    getState('motion').answerArDisclosure(isAccepted)
    await flushPromises()

    expect(getState('motion').isArDisclosurePending).toBe(false)
    expect(device.arTracker.isRunning()).toBe(isAccepted)
  })

  it('does not run the tracker for a stored AR mode without consent', async () => {
    const { device, getState } = await selectCombo((fakes) => {
      requireDisclosure(fakes)
      fakes.permissions.setStatus('camera', 'granted')
    })

    getState('preferences').updatePreferences({ mode: 'ar' })

    expect(device.arTracker.isRunning()).toBe(false)
  })

  it('remembers the consent across a restart', async () => {
    const { launch, getState } = await selectCombo(requireDisclosure)
    getState('motion').answerArDisclosure(true)
    await flushPromises()

    await launch()

    expect(getState('motion').activeMode).toBe('combo')
  })
})
