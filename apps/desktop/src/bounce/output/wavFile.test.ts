import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { encodeWav } from '@levare/dev/ardour/mediaFiles'
import { createTemporaryDirectory } from '../../testing/temporaryDirectory'
import { measureWavFile } from './wavFile'

function writeTemporaryFile(content: Buffer) {
  const file = path.join(createTemporaryDirectory(), 'stem.wav')
  writeFileSync(file, content)
  return file
}

function encodeWavWithFinalPeak(bitDepth: number) {
  const getSample = (seconds: number) => (seconds > 9.9 ? -0.25 : 0)
  return encodeWav({ sampleRate: 48_000, frameCount: 480_000, bitDepth, getSample })
}

it.each([16, 24, 32])('finds a peak at the end of a %i-bit file', async (bitDepth) => {
  const file = writeTemporaryFile(encodeWavWithFinalPeak(bitDepth))

  expect(await measureWavFile(file)).toEqual({ frameCount: 480_000, peak: expect.closeTo(0.25) })
})

it('rejects a file that is shorter than its header states', async () => {
  const file = writeTemporaryFile(encodeWavWithFinalPeak(16).subarray(0, 1_000))

  await expect(measureWavFile(file)).rejects.toThrow('ends before')
})
