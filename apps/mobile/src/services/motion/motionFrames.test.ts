import { createAttitudeSample } from '@levare/dev/fakes/pose'
import {
  advanceTime,
  createConnectedFixture,
  createStreamingFixture,
  flushPromises,
} from '../testing/applicationFixture'

describe('data frames', () => {
  it.each([
    ['sensor', ['sensor']],
    ['ar', ['ar']],
    ['combo', ['sensor', 'ar']],
  ])('carry in %s mode the values %j', async (mode, valueKeys) => {
    const { getDataFrames } = await createStreamingFixture({ mode })

    await advanceTime(100)

    expect(Object.keys(getDataFrames().at(-1))).toEqual(['seq', 't', 'mode', ...valueKeys])
  })

  it('carry their time in whole milliseconds', async () => {
    const { device, getDataFrames } = await createStreamingFixture()

    device.motionSensor.emitSample(createAttitudeSample({ pitch: 45 }, 10.218))

    expect(getDataFrames()).toMatchObject([{ t: 10 }])
  })

  it('leave during the sensor event, without a store update or a timer', async () => {
    const { device, getApplication, getDataFrames } = await createStreamingFixture()
    const handleUpdate = jest.fn()
    Object.values(getApplication().stores).forEach((store) => store.subscribe(handleUpdate))
    const timerCount = jest.getTimerCount()

    device.motionSensor.emitSample(createAttitudeSample({ pitch: 45 }, 10))

    expect(getDataFrames()).toMatchObject([{ t: 10, sensor: { pitch: expect.closeTo(0.5) } }])
    expect(handleUpdate).not.toHaveBeenCalled()
    expect(jest.getTimerCount()).toBe(timerCount)
  })

  it('follow a new send rate at once', async () => {
    const { getState, getDataFrames } = await createStreamingFixture()

    getState('preferences').updatePreferences({ sendRateHz: 30 })
    await advanceTime(10_000)

    expect(getDataFrames()).toHaveLength(300)
  })

  it('keep the yaw origin when the send rate changes', async () => {
    const { device, getState, getDataFrames } = await createStreamingFixture()
    await advanceTime(100)
    device.motionSensor.setPose({ yaw: 90 })

    getState('preferences').updatePreferences({ sendRateHz: 60 })
    await advanceTime(200)

    expect(getDataFrames().at(-1).sensor.yaw).toBeCloseTo(0.5)
  })

  it('are not inverted by the invert hints', async () => {
    const { device, getDataFrames } = await createStreamingFixture({ invertPitch: true })

    device.motionSensor.setPose({ pitch: 45 })
    await advanceTime(100)

    expect(getDataFrames().at(-1).sensor.pitch).toBeCloseTo(0.5)
  })
})

describe('control frames', () => {
  it('start each connection', async () => {
    const { host } = await createConnectedFixture()

    const invert = { pitch: false, roll: false, yaw: false }
    expect(host.getPayloads('motion')).toEqual([
      { seq: 0, t: 0, mode: 'sensor', isStreaming: false, invert },
    ])
  })

  it('report a mode change at once', async () => {
    const { host, getState } = await createConnectedFixture()

    getState('motion').selectMode('combo')
    await flushPromises()

    expect(host.getPayloads('motion').map(({ mode }) => mode)).toEqual(['sensor', 'combo'])
  })

  it('report the invert hints at once', async () => {
    const { getState, getControlFrames } = await createStreamingFixture()

    getState('preferences').updatePreferences({ invertRoll: true })

    expect(getControlFrames().at(-1).invert).toEqual({ pitch: false, roll: true, yaw: false })
  })

  it('are not repeated for an unrelated preference', async () => {
    const { host, getState } = await createConnectedFixture()

    getState('preferences').updatePreferences({ smoothing: 0.5 })

    expect(host.getPayloads('motion')).toHaveLength(1)
  })
})

it('numbers control and data frames from 0 on each connection', async () => {
  const { host, reconnect } = await createStreamingFixture()
  await advanceTime(100)
  host.closeSockets()
  host.receivedMessages.length = 0

  await reconnect()
  await advanceTime(30)

  expect(host.getPayloads('motion').map(({ seq }) => seq)).toEqual([0, 1, 2, 3])
})
