import { createRotation, multiplyQuaternions } from '@levare/dev/fakes/pose'
import { createPositionChannel } from './positionChannel'

const UPRIGHT = createRotation('y', 0)
const UPRIGHT_TURNED_RIGHT = createRotation('y', -90)
const FLAT_TURNED_RIGHT = multiplyQuaternions(UPRIGHT_TURNED_RIGHT, createRotation('x', -90))

function createChannelFixture() {
  const channel = createPositionChannel()

  function readPosition([x, y, z], options = {}) {
    const { orientation = UPRIGHT, tracking = 'normal', smoothing = 0 } = options
    channel.addSample({ timestampMs: 0, position: { x, y, z }, orientation, tracking })
    const values = channel.advanceFilter(smoothing)
    return [values.x, values.y, values.z]
  }

  return { channel, readPosition }
}

const matchPosition = (coordinates) => coordinates.map((value) => expect.closeTo(value, 6))

it('measures from the first tracked sample', () => {
  const { readPosition } = createChannelFixture()
  readPosition([0.9, 2, 3], { tracking: 'limited' })
  readPosition([1, 2, 3])

  expect(readPosition([1.1, 2.05, 2.9])).toEqual(matchPosition([0.1, 0.05, -0.1]))
})

it.each([
  ['upright', UPRIGHT_TURNED_RIGHT],
  ['flat', FLAT_TURNED_RIGHT],
])('aligns the axes with the heading of a phone recentered %s', (_name, orientation) => {
  const { channel, readPosition } = createChannelFixture()
  readPosition([0, 0, 0])
  readPosition([0, 0, 0], { orientation })

  channel.recenterOrigin()

  expect(readPosition([0.2, 0, 0.1])).toEqual(matchPosition([0.1, 0, -0.2]))
})

it('reads 0 at once after a recenter', () => {
  const { channel, readPosition } = createChannelFixture()
  readPosition([0, 0, 0])
  readPosition([0.1, 0.1, 0.1])

  channel.recenterOrigin()

  expect(readPosition([0.1, 0.1, 0.1], { smoothing: 0.9 })).toEqual([0, 0, 0])
})

it('shifts the origin when the position jumps while tracking is normal', () => {
  const { readPosition } = createChannelFixture()
  readPosition([0, 0, 0])
  readPosition([0.1, 0, 0])

  readPosition([3, 2, 0])

  expect(readPosition([3.1, 2, 0])).toEqual(matchPosition([0.2, 0, 0]))
})

it.each(['limited', 'none'])('holds the position while tracking is %s', (tracking) => {
  const { readPosition } = createChannelFixture()
  readPosition([0, 0, 0])
  readPosition([0.1, 0, 0])

  expect(readPosition([0.2, 0.1, 0], { tracking })).toEqual(matchPosition([0.1, 0, 0]))
})

it('applies a recenter without tracking to the next tracked sample', () => {
  const { channel, readPosition } = createChannelFixture()
  readPosition([0, 0, 0])
  readPosition([0, 0, 0], { tracking: 'limited' })

  channel.recenterOrigin()

  expect(readPosition([0.2, 0, 0])).toEqual([0, 0, 0])
})
