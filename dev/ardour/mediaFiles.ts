type WavOptions = {
  sampleRate: number
  channelCount?: number
  /** 32 is floating point. */
  bitDepth: number
  frameCount: number
  /** Returns the sample at a time, from −1 to 1. */
  getSample: (seconds: number) => number
}

export function encodeWav(options: WavOptions): Buffer {
  const { sampleRate, channelCount = 1, bitDepth, frameCount, getSample } = options
  const sampleCount = frameCount * channelCount
  const sampleBytes = bitDepth / 8
  const wav = Buffer.alloc(44 + sampleCount * sampleBytes)
  wav.write('RIFF', 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write('WAVEfmt ', 8)
  wav.writeUInt32LE(16, 16)
  wav.writeUInt16LE(bitDepth === 32 ? 3 : 1, 20)
  wav.writeUInt16LE(channelCount, 22)
  wav.writeUInt32LE(sampleRate, 24)
  wav.writeUInt32LE(sampleRate * channelCount * sampleBytes, 28)
  wav.writeUInt16LE(channelCount * sampleBytes, 32)
  wav.writeUInt16LE(bitDepth, 34)
  wav.write('data', 36)
  wav.writeUInt32LE(sampleCount * sampleBytes, 40)

  for (let index = 0; index < sampleCount; index++) {
    const sample = getSample(Math.floor(index / channelCount) / sampleRate)
    const offset = 44 + index * sampleBytes
    if (bitDepth === 32) wav.writeFloatLE(sample, offset)
    else wav.writeIntLE(Math.round(sample * (2 ** (bitDepth - 1) - 1)), offset, sampleBytes)
  }
  return wav
}

/** A Standard MIDI File at 32 ticks a beat that holds `note` for three beats. */
export function encodeMidiFile(note: number): Buffer {
  const noteOn = [0, 0x90, note, 100]
  const noteOff = [96, 0x80, note, 0]
  const endOfTrack = [0, 0xff, 0x2f, 0]
  const events = [...noteOn, ...noteOff, ...endOfTrack]
  return Buffer.concat([
    Buffer.from('MThd'),
    Buffer.from([0, 0, 0, 6, 0, 0, 0, 1, 0, 32]),
    Buffer.from('MTrk'),
    Buffer.from([0, 0, 0, events.length, ...events]),
  ])
}
