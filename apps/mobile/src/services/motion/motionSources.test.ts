import {
  advanceTime,
  createLaunchedFixture,
  createStreamingFixture,
} from '../testing/applicationFixture'

describe('the sensor', () => {
  it('moves the meters before streaming starts', async () => {
    const { device, getState } = await createLaunchedFixture()
    const handleReading = jest.fn()
    device.motionSensor.setPose({ roll: 45 })

    getState('motion').subscribeToReadings(handleReading)
    await advanceTime(10)

    expect(handleReading.mock.calls).toMatchObject([[{ roll: expect.closeTo(0.5), x: 0 }]])
  })

  it('is off when neither shown nor streaming', async () => {
    const { device, getState } = await createLaunchedFixture()
    const unsubscribe = getState('motion').subscribeToReadings(jest.fn())

    unsubscribe()

    expect(device.motionSensor.isRunning()).toBe(false)
  })

  it('does not reuse the origin after restarting with a new heading zero', async () => {
    const { device, getState, getDataFrames } = await createStreamingFixture()
    await advanceTime(100)
    getState('motion').stopStreaming()
    device.motionSensor.setPose({ yaw: 120 })

    getState('motion').startStreaming()
    await advanceTime(10)

    expect(getDataFrames().at(-1).sensor.yaw).toBe(0)
  })

  it.each([
    [499, 'active'],
    [600, 'silent'],
  ])('after %i ms without a sample is %s', async (durationMs, expectedStatus) => {
    const { device, getState } = await createStreamingFixture()
    await advanceTime(1_050)

    device.motionSensor.setSilent(true)
    await advanceTime(durationMs)

    expect(getState('motion').sensorStatus).toBe(expectedStatus)
  })

  it('is active again with the next sample', async () => {
    const { device, getState } = await createStreamingFixture()
    device.motionSensor.setSilent(true)
    await advanceTime(1_000)

    device.motionSensor.setSilent(false)
    await advanceTime(10)

    expect(getState('motion').sensorStatus).toBe('active')
  })

  it('is reported as unavailable, not as silent, when it is missing', async () => {
    const { device, getState } = await createLaunchedFixture()
    device.motionSensor.setAvailable(false)

    getState('motion').subscribeToReadings(jest.fn())
    await advanceTime(1_000)

    expect(getState('motion').sensorStatus).toBe('unavailable')
  })
})

describe('the AR session', () => {
  async function createTrackingFixture() {
    const fixture = await createStreamingFixture({ mode: 'ar' })
    fixture.getState('motion').subscribeToReadings(jest.fn())
    await advanceTime(100)
    return fixture
  }

  it.each([
    [1_000, 'starting'],
    [10_000, 'lost'],
  ])('after %i ms without a first position is %s', async (durationMs, expectedStatus) => {
    const { device, getState } = await createStreamingFixture({ mode: 'ar' })

    device.arTracker.setTracking('limited')
    await advanceTime(durationMs)

    expect(getState('motion').arStatus).toBe(expectedStatus)
  })

  it.each([
    ['limited tracking', (tracker) => tracker.setTracking('limited'), 'lost', 'limited'],
    ['silence', (tracker) => tracker.setSilent(true), 'lost', 'none'],
    ['a failure', (tracker) => tracker.setFailure('sessionFailed'), 'sessionFailed', 'none'],
  ])('reports %s to the user and the host', async (_name, causeFault, arStatus, tracking) => {
    const { device, getState, getDataFrames } = await createTrackingFixture()

    causeFault(device.arTracker)
    await advanceTime(1_000)

    expect(getState('motion').arStatus).toBe(arStatus)
    expect(getDataFrames().at(-1).ar.tracking).toBe(tracking)
  })

  it('tracks again after Retry', async () => {
    const { device, getState } = await createTrackingFixture()
    device.arTracker.setFailure('cameraUnavailable')
    device.arTracker.setFailure(null)

    getState('motion').restartSources()
    await advanceTime(100)

    expect(getState('motion').arStatus).toBe('tracking')
  })

  it('releases the camera in Sensor mode', async () => {
    const { device, getState } = await createTrackingFixture()

    getState('motion').selectMode('sensor')

    expect(device.arTracker.isRunning()).toBe(false)
  })

  it('releases the camera in the background', async () => {
    const { device } = await createTrackingFixture()

    device.appState.setForeground(false)

    expect(device.arTracker.isRunning()).toBe(false)
  })

  it('starts again when the meters return to the foreground', async () => {
    const { device } = await createTrackingFixture()
    device.appState.setForeground(false)

    device.appState.setForeground(true)

    expect(device.arTracker.isRunning()).toBe(true)
  })
})
