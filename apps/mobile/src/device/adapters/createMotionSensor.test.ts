import { DeviceEventEmitter, NativeModules } from 'react-native'
import { matchVector } from './testing/matchVector'
import { setPlatform } from './testing/setPlatform'

// A phone at rest with its top edge raised by 30°, as each platform reports it.
const QUATERNION = { qx: 0.258819, qy: 0, qz: 0, qw: 0.965926 }
const TIMESTAMP = 1_799_510_400_000
const EVENTS = {
  ios: {
    orientation: { ...QUATERNION, pitch: 0.523599, roll: 0, yaw: 0, timestamp: TIMESTAMP },
    accelerometer: { x: 0, y: -0.5, z: -0.866025, timestamp: TIMESTAMP },
  },
  android: {
    orientation: { ...QUATERNION, pitch: -0.523599, roll: 0, yaw: 0, timestamp: TIMESTAMP },
    accelerometer: { x: 0, y: 4.903325, z: 8.492808, timestamp: TIMESTAMP },
  },
}

function createNativeSensor() {
  return {
    isAvailable: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  }
}

/** Runs the library's patched JavaScript on fake native modules. */
function createFixture() {
  const nativeOrientation = createNativeSensor()
  const nativeAccelerometer = createNativeSensor()
  NativeModules.RNSensorsOrientation = nativeOrientation
  NativeModules.RNSensorsAccelerometer = nativeAccelerometer

  // The library caches its native modules and their availability, so each test reloads it.
  let sensor
  jest.isolateModules(() => {
    sensor = jest.requireActual('./createMotionSensor').createMotionSensor()
  })
  const listener = { onSample: jest.fn(), onUnavailable: jest.fn() }
  return { sensor, listener, nativeOrientation, nativeAccelerometer }
}

function emitEvents({ accelerometer, orientation }) {
  DeviceEventEmitter.emit('RNSensorsAccelerometer', accelerometer)
  DeviceEventEmitter.emit('RNSensorsOrientation', orientation)
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve))
}

const reactNative = jest.requireActual('react-native')
// Keeps one instance of React Native across the reloads.
jest.doMock('react-native', () => reactNative)

it.each(['ios', 'android'])('gives the same sample for the same pose on %s', async (platform) => {
  setPlatform(platform)
  const { sensor, listener } = createFixture()
  sensor.start(100, listener)
  await flushPromises()

  emitEvents(EVENTS[platform])

  expect(listener.onSample).toHaveBeenCalledWith({
    timestampMs: expect.any(Number),
    orientation: { x: 0.258819, y: 0, z: 0, w: 0.965926 },
    acceleration: matchVector({ x: 0, y: 0.5, z: 0.866025 }),
  })
})

it('stamps samples with the monotonic clock', async () => {
  const { sensor, listener } = createFixture()
  sensor.start(100, listener)
  await flushPromises()
  jest.spyOn(performance, 'now').mockReturnValue(1_234.5)

  emitEvents(EVENTS.ios)

  expect(listener.onSample.mock.lastCall[0].timestampMs).toBe(1_234.5)
})

it('restarts the native sensor to apply a new rate', async () => {
  const { sensor, listener, nativeOrientation } = createFixture()
  sensor.start(30, listener)
  await flushPromises()

  sensor.start(100, listener)
  await flushPromises()

  expect(nativeOrientation.setUpdateInterval).toHaveBeenLastCalledWith(10)
  expect(nativeOrientation.stopUpdates).toHaveBeenCalledTimes(1)
  expect(nativeOrientation.startUpdates).toHaveBeenCalledTimes(2)
})

it('stops both native sensors', async () => {
  const { sensor, listener, nativeOrientation, nativeAccelerometer } = createFixture()
  sensor.start(100, listener)
  await flushPromises()

  sensor.stop()

  expect(nativeOrientation.stopUpdates).toHaveBeenCalled()
  expect(nativeAccelerometer.stopUpdates).toHaveBeenCalled()
})

it('does not start the native sensor when stopped during the availability check', async () => {
  const { sensor, listener, nativeOrientation } = createFixture()
  sensor.start(100, listener)

  sensor.stop()
  await flushPromises()

  expect(nativeOrientation.startUpdates).not.toHaveBeenCalled()
})

it('reports a missing orientation sensor', async () => {
  const { sensor, listener, nativeOrientation } = createFixture()
  nativeOrientation.isAvailable.mockRejectedValue(new Error('No RNSensorsOrientation found'))

  sensor.start(100, listener)
  await flushPromises()

  expect(listener.onUnavailable).toHaveBeenCalledTimes(1)
})
