import { act, fireEvent, screen } from '@testing-library/react-native'
import { getAnimatedStyle } from 'react-native-reanimated'
import { launchPairedApp, launchStreamingApp } from './testing/appFixture'
import { advanceTime, waitUntil } from './testing/clock'
import { findText, getButton, openTab, pressButton, pressControl } from './testing/userActions'

it('check 4: moves the pitch bar when the phone tilts forward', async () => {
  const { device } = await launchStreamingApp()

  device.motionSensor.setPose({ pitch: -45 })
  await advanceTime(500)

  expect(getAnimatedStyle(screen.getByTestId('pitch-bar')).transform).toEqual([
    { scaleX: expect.closeTo(-0.5) },
  ])
})

it.each([30, 60, 100])('check 4: the host receives %i frames a second, ±10 %%', async (rateHz) => {
  const { host } = await launchStreamingApp()
  await openTab('Settings')
  await pressControl('radio', `${rateHz} Hz`)
  const initialCount = host.motionFrames.length

  await advanceTime(2_000)

  const receivedRateHz = (host.motionFrames.length - initialCount) / 2
  expect(Math.abs(receivedRateHz - rateHz)).toBeLessThanOrEqual(rateHz * 0.1)
})

it('check 5: yaw reads 0 after Recenter', async () => {
  const { device } = await launchStreamingApp()
  device.motionSensor.setPose({ yaw: 90 })
  await advanceTime(500)
  expect(screen.getByLabelText('Yaw +0.50')).toBeOnTheScreen()

  await pressButton('Recenter')
  await advanceTime(100)

  expect(screen.getByLabelText('Yaw 0.00')).toBeOnTheScreen()
})

it('check 6: disables AR and Combo with an explanation when the camera is denied', async () => {
  await launchPairedApp(({ permissions }) => permissions.setStatus('camera', 'denied'))

  expect(screen.getByRole('radio', { name: 'AR' })).toBeDisabled()
  expect(screen.getByRole('radio', { name: 'Combo' })).toBeDisabled()
  expect(screen.getByText('AR and Combo need the camera to follow your hand.')).toBeOnTheScreen()
})

it('check 7: shows a new articulation without waiting', async () => {
  const { host } = await launchPairedApp()

  host.setArticulation({ articulationSet: 'Horns', technique: 'Staccato' })

  expect(await findText('Staccato')).toBeOnTheScreen()
  expect(screen.getByText('Horns')).toBeOnTheScreen()
})

it('shows the CC value that the host derives from the tilt', async () => {
  const { device } = await launchStreamingApp()

  device.motionSensor.setPose({ pitch: 45 })
  await advanceTime(500)

  expect(await findText('95')).toBeOnTheScreen()
})

it('moves the meters before streaming starts', async () => {
  const { device } = await launchPairedApp()

  device.motionSensor.setPose({ roll: -45 })
  await advanceTime(500)

  expect(screen.getByLabelText('Roll −0.50')).toBeOnTheScreen()
})

it('stops the sensor on another tab while not streaming', async () => {
  const { device } = await launchPairedApp()

  await openTab('Settings')

  expect(device.motionSensor.isRunning()).toBe(false)
})

it('commits only for the readouts and the CC values while streaming at 100 Hz', async () => {
  const { device, onCommit } = await launchStreamingApp()
  const [readoutsPerSecond, ccUpdatesPerSecond, latencyUpdatesPerSecond] = [10, 15, 1]
  device.motionSensor.setAutoMoving(true)
  onCommit.mockClear()

  await advanceTime(1_000, 10)

  expect(onCommit.mock.calls.length).toBeLessThanOrEqual(
    readoutsPerSecond + ccUpdatesPerSecond + latencyUpdatesPerSecond,
  )
})

it('offers Sensor only without AR support', async () => {
  await launchPairedApp(({ arTracker }) => arTracker.setSupported(false))

  expect(screen.getByText(/^Sensor mode/)).toBeOnTheScreen()
  expect(screen.queryByRole('radio')).toBeNull()
})

it('starts AR only after the disclosure is accepted', async () => {
  const { device } = await launchPairedApp(({ arTracker }) => arTracker.setRequiresDisclosure(true))
  await pressControl('radio', 'Combo')
  expect(device.arTracker.isRunning()).toBe(false)

  await pressButton('Use AR')

  await waitUntil(() => expect(device.arTracker.isRunning()).toBe(true))
})

it('says when AR tracking is lost', async () => {
  const { device } = await launchPairedApp()
  await pressControl('radio', 'AR')
  await advanceTime(200)

  device.arTracker.setTracking('limited')
  await advanceTime(200)

  expect(screen.getAllByText('Tracking lost – move slowly, add light')[0]).toBeOnTheScreen()
})

it('says when the sensor falls silent', async () => {
  const { device } = await launchStreamingApp()

  device.motionSensor.setSilent(true)
  await advanceTime(1_000)

  expect(screen.getByText('The motion sensor has stopped reporting.')).toBeOnTheScreen()
})

describe('Hold to send', () => {
  async function launchWithHoldPad() {
    const fixture = await launchPairedApp()
    await pressControl('switch', 'Hold to send')
    await pressButton('Start streaming')
    return {
      countDataFrames: () => fixture.host.motionFrames.filter((frame) => frame.sensor).length,
    }
  }

  it('sends no motion while the pad is not held', async () => {
    const { countDataFrames } = await launchWithHoldPad()

    await advanceTime(500)

    expect(countDataFrames()).toBe(0)
  })

  it('sends motion while the pad is held', async () => {
    const { countDataFrames } = await launchWithHoldPad()

    await act(async () => fireEvent(getButton('Hold here to send'), 'responderGrant'))
    await advanceTime(500)

    expect(countDataFrames()).toBeGreaterThan(40)
  })
})
