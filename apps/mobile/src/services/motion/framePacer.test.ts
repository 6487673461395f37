import fc from 'fast-check'
import { createFramePacer } from './framePacer'

const DURATION_S = 30
const WINDOW_MS = 10_000

function createTimestamps(sourceRateHz) {
  const jitterMicroseconds = fc.noBias(fc.integer({ min: -2_000, max: 2_000 }))
  return fc
    .sample(jitterMicroseconds, { seed: 1, numRuns: sourceRateHz * DURATION_S })
    .map((jitter, index) => (index * 1_000) / sourceRateHz + jitter / 1_000)
    .sort((first, second) => first - second)
}

/** The number of frames in each complete 10 s window that starts at a frame. */
function countFramesPerWindow(timestamps) {
  return timestamps
    .map((startMs, index) => timestamps.findIndex((time) => time >= startMs + WINDOW_MS) - index)
    .filter((count) => count > 0)
}

describe.each([30, 60, 100])('at a send rate of %i Hz', (sendRateHz) => {
  it.each([99, 100, 101, 200, 401])(
    'is never above the rate and at most 2 %% below it for a jittery %i Hz source',
    (sourceRateHz) => {
      const frameTimestamps = createTimestamps(sourceRateHz).filter(createFramePacer(sendRateHz))

      const frameCounts = countFramesPerWindow(frameTimestamps)

      expect(Math.max(...frameCounts)).toBeLessThanOrEqual(sendRateHz * 10)
      expect(Math.min(...frameCounts)).toBeGreaterThanOrEqual(sendRateHz * 10 * 0.98)
    },
  )
})

it('passes each sample of a slower source once', () => {
  const timestamps = createTimestamps(51)

  expect(timestamps.filter(createFramePacer(100))).toEqual(timestamps)
})

it('sends no burst to make up for a pause', () => {
  const timestamps = [0, 5_000, 5_001, 5_002, 5_003]

  expect(timestamps.filter(createFramePacer(30))).toEqual([0, 5_000])
})

it('continues after a non-finite timestamp', () => {
  expect([0, NaN, Infinity, 10].filter(createFramePacer(100))).toEqual([0, 10])
})
