import { createAttitudeSample, createRotation, multiplyQuaternions } from '@levare/dev/fakes/pose'
import { createAttitudeChannel } from './attitudeChannel'

function createChannelFixture() {
  const channel = createAttitudeChannel()
  const readSample = (sample, smoothing = 0) => {
    channel.addSample(sample)
    return { ...channel.advanceFilter(smoothing) }
  }
  const readPose = (pose, smoothing) => readSample(createAttitudeSample(pose, 0), smoothing)
  return { channel, readSample, readPose }
}

function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_value, index) => first + index)
}

function findLargestStep(readings) {
  const steps = readings
    .slice(1)
    .flatMap((reading, index) =>
      ['pitch', 'roll', 'yaw'].map((axis) => Math.abs(reading[axis] - readings[index][axis])),
    )
  return Math.max(...steps)
}

describe('angles', () => {
  it.each([
    [{ pitch: 45 }, [0.5, 0, 0]],
    [{ pitch: -90 }, [-1, 0, 0]],
    [{ pitch: 120 }, [1, 0, 0]],
    [{ roll: 45 }, [0, 0.5, 0]],
    [{ roll: -120 }, [0, -1, 0]],
    [{ yaw: 90 }, [0, 0, 0.5]],
    [{ pitch: 30, roll: 45 }, [1 / 3, 0.5, 0]],
    [{ pitch: -30, roll: 90 }, [-1 / 3, 1, 0]],
  ])('reads %j as the pitch, roll and yaw %j', (pose, expectedValues) => {
    const { readPose } = createChannelFixture()
    readPose({})

    const { pitch, roll, yaw } = readPose(pose)

    expect([pitch, roll, yaw]).toEqual(expectedValues.map((value) => expect.closeTo(value, 3)))
  })

  it.each([0, 5, -20, 45])('does not jump when tilting through upright at %i° roll', (roll) => {
    const { readPose } = createChannelFixture()

    const readings = createRange(0, 130).map((pitch) => readPose({ pitch, roll }))

    expect(findLargestStep(readings)).toBeLessThan(0.05)
  })

  it('does not jump when the direction of a 110° tilt goes full circle', () => {
    const { readSample } = createChannelFixture()
    const orientations = createRange(0, 360).map((direction) =>
      [
        createRotation('z', direction),
        createRotation('x', 110),
        createRotation('z', -direction),
      ].reduce(multiplyQuaternions),
    )

    const readings = orientations.map((orientation) =>
      readSample({ ...createAttitudeSample({}, 0), orientation }),
    )

    expect(findLargestStep(readings)).toBeLessThan(0.1)
  })

  it('holds yaw at 1 when turning past 180°', () => {
    const { readPose } = createChannelFixture()

    const readings = createRange(0, 270).map((yaw) => readPose({ yaw }))

    expect(findLargestStep(readings)).toBeLessThan(0.01)
    expect(readings.at(-1).yaw).toBe(1)
  })

  it.each([20, 70, 90])('does not jump when the quaternion changes sign at %i° pitch', (pitch) => {
    const { readSample } = createChannelFixture()
    const sample = createAttitudeSample({ pitch, roll: 10, yaw: 40 }, 0)
    const { x, y, z, w } = sample.orientation
    const negatedSample = { ...sample, orientation: { x: -x, y: -y, z: -z, w: -w } }

    const readings = [readSample(sample), readSample(negatedSample)]

    expect(findLargestStep(readings)).toBeCloseTo(0, 9)
  })
})

it('removes gravity from the acceleration', () => {
  const { readSample } = createChannelFixture()
  const uprightSample = createAttitudeSample({ pitch: 90 }, 0)

  const { ax, ay, az } = readSample({ ...uprightSample, acceleration: { x: 0.2, y: 1, z: -0.3 } })

  expect([ax, ay, az]).toEqual([expect.closeTo(0.2), expect.closeTo(0), expect.closeTo(-0.3)])
})

describe('smoothing', () => {
  it('is seeded by the first sample', () => {
    const { readPose } = createChannelFixture()

    expect(readPose({ pitch: 45 }, 0.9).pitch).toBeCloseTo(0.5)
  })

  it('weights the previous value by the smoothing factor', () => {
    const { readPose } = createChannelFixture()
    readPose({ pitch: 9 })

    expect(readPose({ pitch: 45 }, 0.2).pitch).toBeCloseTo(0.2 * 0.1 + 0.8 * 0.5, 6)
  })

  it('does not delay the zero after a recenter', () => {
    const { channel, readPose } = createChannelFixture()
    readPose({ yaw: 0 })
    readPose({ yaw: 60 })

    channel.recenterOrigin()

    expect(readPose({ yaw: 60 }, 0.9).yaw).toBe(0)
  })
})
