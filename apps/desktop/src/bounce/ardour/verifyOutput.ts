import path from 'node:path'
import { BounceError } from '../bounceEngine'
import { checkDiskSpace } from '../output/exportDirectory'
import { measureWavFile, type WavMeasurement } from '../output/wavFile'
import type { ExporterResult } from './exporter'
import type { Session } from './session/session'

type RoundOutput = {
  session: Session
  result: ExporterResult
  outputFile: string
  /** The final name, for messages. */
  fileName: string
  /** The size of a complete file. */
  fileBytes: number
}

/** Measures a round's file, or throws why it is incomplete. The exit code alone is no proof. */
export async function verifyOutput(output: RoundOutput): Promise<WavMeasurement> {
  const { session, result, outputFile, fileName, fileBytes } = output
  if (result.status === 'stalled') {
    const params = { fileName, seconds: result.timeoutMs / 1_000 }
    throw new BounceError({ code: 'exportStalled', params })
  }

  const measurement = await measureWavFile(outputFile).catch(() => undefined)
  const isComplete = measurement && measurement.frameCount >= getMinFrameCount(session)
  if (result.status === 'finished' && isComplete) return measurement

  const diskSpace = await checkDiskSpace(path.dirname(outputFile), fileBytes)
  const code = diskSpace.status === 'fail' ? 'diskFull' : 'exportFailed'
  throw new BounceError({ code, params: { fileName } })
}

function getMinFrameCount({ range, sampleRate }: Session): number {
  if (!range || range.isEstimated) return 1
  // Ardour rounds each marker to a whole frame.
  return Math.floor(range.durationSeconds * sampleRate) - 1
}
