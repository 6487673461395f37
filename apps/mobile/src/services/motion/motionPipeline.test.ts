import { createAttitudeSample, createOrientation } from '@levare/dev/fakes/pose'
import fc from 'fast-check'
import { createMotionPipeline } from './motionPipeline'

function createPipelineFixture(settings) {
  const frames = []
  const pipeline = createMotionPipeline(settings, (t, sensor, ar) =>
    frames.push({ t, ...sensor, ...ar }),
  )
  return { pipeline, frames }
}

it('smooths once for each frame, not for each sample', () => {
  const settings = { mode: 'sensor', sendRateHz: 30, smoothing: 0.5 }
  const { pipeline, frames } = createPipelineFixture(settings)
  pipeline.addAttitudeSample(createAttitudeSample({ pitch: 0 }, 0))

  for (const timestampMs of [5, 10, 35]) {
    pipeline.addAttitudeSample(createAttitudeSample({ pitch: 45 }, timestampMs))
  }

  expect(frames.map(({ pitch }) => pitch)).toEqual([0, expect.closeTo(0.25)])
})

it('gives finite values in range for any input', () => {
  const anyNumber = fc.oneof(fc.double(), fc.double({ min: -1, max: 1 }), fc.constant(NaN))
  const angle = fc.integer({ min: -180, max: 180 })
  const vector = fc.record({ x: anyNumber, y: anyNumber, z: anyNumber })
  const orientation = fc.oneof(
    fc.record({ x: anyNumber, y: anyNumber, z: anyNumber, w: anyNumber }),
    fc.record({ pitch: angle, roll: angle, yaw: angle }).map(createOrientation),
  )
  const sample = fc.record({ orientation, acceleration: vector, position: vector })

  const property = fc.property(fc.array(sample), (samples) => {
    const settings = { mode: 'combo', sendRateHz: 100, smoothing: 0.2 }
    const { pipeline, frames } = createPipelineFixture(settings)

    samples.forEach((values, index) => {
      pipeline.addArSample({ ...values, timestampMs: index * 20, tracking: 'normal' })
      pipeline.addAttitudeSample({ ...values, timestampMs: index * 20 })
    })
    pipeline.addAttitudeSample(createAttitudeSample({}, 1_000))

    expect(frames.at(-1).t).toBe(1_000)
    for (const { pitch, roll, yaw, ax, ay, az, x, y, z } of frames) {
      expect(Math.max(...[pitch, roll, yaw].map(Math.abs))).toBeLessThanOrEqual(1)
      expect([ax, ay, az, x, y, z].every(Number.isFinite)).toBe(true)
    }
  })

  fc.assert(property, { seed: 1, numRuns: 500 })
})
