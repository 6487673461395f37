import { open } from 'node:fs/promises'

/** A RIFF file states its size in 32 bits. */
export const MAX_WAV_BYTES = 2 ** 32 - 1

const RIFF_HEADER_BYTES = 12
const CHUNK_HEADER_BYTES = 8
/** A multiple of 2, 3 and 4, so that no sample spans two blocks. */
const BLOCK_BYTES = 12 * 65_536

export type WavMeasurement = {
  frameCount: number
  /** The largest magnitude, where 1 is full scale. */
  peak: number
}

/** Measures a 16-bit, 24-bit or 32-bit float WAV file. Rejects if it is incomplete. */
export async function measureWavFile(file: string): Promise<WavMeasurement> {
  const handle = await open(file)
  try {
    const block = Buffer.alloc(BLOCK_BYTES)
    await handle.read(block, 0, BLOCK_BYTES, 0)
    const { channelCount, sampleBytes, dataOffset, dataBytes } = parseHeader(block)

    let peak = 0
    for (let offset = 0; offset < dataBytes; offset += BLOCK_BYTES) {
      const length = Math.min(BLOCK_BYTES, dataBytes - offset)
      const { bytesRead } = await handle.read(block, 0, length, dataOffset + offset)
      if (bytesRead < length) throw new Error(`${file} ends before its ${dataBytes} data bytes`)
      peak = Math.max(peak, measurePeak(block.subarray(0, length), sampleBytes))
    }
    return { frameCount: Math.floor(dataBytes / (channelCount * sampleBytes)), peak }
  } finally {
    await handle.close()
  }
}

function parseHeader(header: Buffer) {
  const formatOffset = findChunkContent(header, 'fmt ')
  const dataOffset = findChunkContent(header, 'data')
  return {
    channelCount: header.readUInt16LE(formatOffset + 2),
    sampleBytes: header.readUInt16LE(formatOffset + 14) / 8,
    dataOffset,
    dataBytes: header.readUInt32LE(dataOffset - 4),
  }
}

function findChunkContent(header: Buffer, chunkId: string): number {
  let offset = RIFF_HEADER_BYTES
  while (offset + CHUNK_HEADER_BYTES <= header.length) {
    if (header.toString('ascii', offset, offset + 4) === chunkId) return offset + CHUNK_HEADER_BYTES
    const contentBytes = header.readUInt32LE(offset + 4)
    offset += CHUNK_HEADER_BYTES + contentBytes + (contentBytes % 2)
  }
  throw new Error(`The WAV header has no "${chunkId}" chunk`)
}

function measurePeak(samples: Buffer, sampleBytes: number): number {
  const isFloat = sampleBytes === 4
  let peak = 0
  for (let offset = 0; offset + sampleBytes <= samples.length; offset += sampleBytes) {
    const sample = isFloat ? samples.readFloatLE(offset) : samples.readIntLE(offset, sampleBytes)
    peak = Math.max(peak, Math.abs(sample))
  }
  return isFloat ? peak : peak / (2 ** (sampleBytes * 8 - 1) - 1)
}
