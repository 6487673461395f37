import { EventEmitter } from 'node:events'
import { createArTracker } from './createArTracker'
import { matchVector } from './testing/matchVector'
import { setPlatform } from './testing/setPlatform'

const POSE = { x: 0.1, y: 0.2, z: -0.3, qx: 0, qy: 0, qz: 0, qw: 1, tracking: 'normal' }
const SIN_45 = Math.SQRT1_2

function createFixture(platform) {
  setPlatform(platform)
  const events = new EventEmitter()
  function subscribe(eventName, handler) {
    events.on(eventName, handler)
    return { remove: () => events.off(eventName, handler) }
  }
  const nativeTracker = {
    start: jest.fn(),
    stop: jest.fn(),
    onPose: (handler) => subscribe('pose', handler),
    onFailure: (handler) => subscribe('failure', handler),
  }
  const listener = { onSample: jest.fn(), onFailure: jest.fn() }
  const tracker = createArTracker(nativeTracker)
  tracker.start(listener)
  return { tracker, nativeTracker, events, listener }
}

describe.each([
  {
    poseName: 'upright',
    expected: { x: 0, y: 0, z: 0, w: 1 },
    ios: { qx: 0, qy: 0, qz: -SIN_45, qw: SIN_45 },
    android: { qx: 0, qy: 0, qz: 0, qw: 1 },
  },
  {
    poseName: 'flat and face up',
    expected: { x: -SIN_45, y: 0, z: 0, w: SIN_45 },
    ios: { qx: -0.5, qy: -0.5, qz: -0.5, qw: 0.5 },
    android: { qx: -SIN_45, qy: 0, qz: 0, qw: SIN_45 },
  },
])('a phone held $poseName', (rotations) => {
  it.each(['ios', 'android'])('has its portrait orientation on %s', (platform) => {
    const { events, listener } = createFixture(platform)

    events.emit('pose', { ...POSE, ...rotations[platform] })

    expect(listener.onSample).toHaveBeenCalledWith({
      timestampMs: expect.any(Number),
      position: { x: 0.1, y: 0.2, z: -0.3 },
      orientation: matchVector(rotations.expected),
      tracking: 'normal',
    })
  })
})

it.each([
  ['android', true],
  ['ios', false],
])('on %s, sets requiresDisclosure to %s', (platform, expected) => {
  const { tracker } = createFixture(platform)

  expect(tracker.requiresDisclosure).toBe(expected)
})

it('reports the reason of a failure', () => {
  const { events, listener } = createFixture('android')

  events.emit('failure', { reason: 'cameraUnavailable' })

  expect(listener.onFailure).toHaveBeenCalledWith('cameraUnavailable')
})

it('reports each pose once after a restart', () => {
  const { tracker, events, listener } = createFixture('android')
  tracker.start(listener)

  events.emit('pose', POSE)

  expect(listener.onSample).toHaveBeenCalledTimes(1)
})

it('drops a pose that arrives after stop', () => {
  const { tracker, nativeTracker, events, listener } = createFixture('android')

  tracker.stop()
  events.emit('pose', POSE)

  expect(nativeTracker.stop).toHaveBeenCalled()
  expect(listener.onSample).not.toHaveBeenCalled()
})
