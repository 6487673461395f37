import type { ValidationResult } from '../bounceEngine'
import type { BounceSettings } from '../bounceSettings'
import { createListResult } from '../validationResults'

/** Above the dither at 16 bits, and otherwise above the noise that idle plug-ins leave. */
const SILENCE_PEAKS = { 16: 1e-4, 24: 1e-6, 32: 1e-6 }

export type OutputLevel = { fileName: string; peak: number }

/** Returns a warning for silent files and one for clipped files, if there are any. */
export function checkOutputLevels(
  levels: OutputLevel[],
  bitDepth: BounceSettings['bitDepth'],
): ValidationResult[] {
  const findNames = (isAffected: (peak: number) => boolean) =>
    levels.filter(({ peak }) => isAffected(peak)).map(({ fileName }) => fileName)
  const silentNames = findNames((peak) => peak < SILENCE_PEAKS[bitDepth])
  const clippedNames = findNames((peak) => peak >= 1 && bitDepth !== 32)

  return [
    createListResult({ id: 'silentOutputs', status: 'warn', code: 'outputsSilent' }, silentNames),
    createListResult(
      { id: 'clippedOutputs', status: 'warn', code: 'outputsClipped' },
      clippedNames,
    ),
  ].filter(({ status }) => status === 'warn')
}
