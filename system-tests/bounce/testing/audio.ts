import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

function runSox(soxArguments: string[]): Buffer {
  return execFileSync('sox', soxArguments, { maxBuffer: Infinity, stdio: 'pipe' })
}

/** Decodes the left channel with SoX, independently of the product's WAV reader. */
export function readAudioFile(file: string) {
  const rawSamples = runSox([file, '--type', 'f32', '-', 'remix', '1'])
  return {
    samples: new Float32Array(new Uint8Array(rawSamples).buffer),
    sampleRate: Number(runSox(['--info', '-r', file])),
    bitDepth: Number(runSox(['--info', '-b', file])),
    timeReference: readTimeReference(file),
  }
}

/** Returns the amplitude of the sine at `frequencyHz`, measured over one windowed second. */
export function measureTone({ samples, sampleRate }, frequencyHz: number): number {
  let real = 0
  let imaginary = 0
  samples.subarray(sampleRate / 4, sampleRate * 1.25).forEach((sample, index) => {
    const angle = (2 * Math.PI * index) / sampleRate
    const windowedSample = sample * (1 - Math.cos(angle))
    real += windowedSample * Math.cos(angle * frequencyHz)
    imaginary += windowedSample * Math.sin(angle * frequencyHz)
  })
  return (2 * Math.hypot(real, imaginary)) / sampleRate
}

/** Returns those of `frequenciesHz` that are above −90 dBFS. */
export function findTones(audio, frequenciesHz: number[]): number[] {
  return frequenciesHz.filter((frequencyHz) => measureTone(audio, frequencyHz) > 10 ** (-90 / 20))
}

/** Returns the largest difference between a sample of `mix` and the sum of `stems`. */
export function measureResidual(mix, stems): number {
  return mix.samples.reduce((residual, sample, index) => {
    const sum = stems.reduce((total, { samples }) => total + samples[index], 0)
    return Math.max(residual, Math.abs(sample - sum))
  }, 0)
}

/** The broadcast WAV timestamp: the first sample's position on the timeline (EBU Tech 3285). */
function readTimeReference(file: string): number {
  const wav = readFileSync(file)
  const contentOffset = wav.indexOf('bext') + 8
  return Number(wav.readBigUInt64LE(contentOffset + 338))
}
