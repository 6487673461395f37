// Imitates `ardour7-lua` running the engine's two scripts, with the faults of a real export.
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { encodeWav } from './mediaFiles'
import type { StandInOptions } from './standInInstallation'

const PLUGIN_IDS = ['urn:ardour:a-reverb', 'https://community.ardour.org/node/7596']
const CHANNEL_COUNT = 2

function readNumber(file: string, pattern: RegExp): number {
  return Number(pattern.exec(readFileSync(file, 'utf8'))?.[1])
}

/** Counts the attempts in `file`, one byte each, and returns this attempt's number. */
function countAttempt(file: string): number {
  appendFileSync(file, '.')
  return readFileSync(file).length
}

function exportMaster({ faults = {}, pidFile }: StandInOptions, scriptArguments: string[]) {
  const [directory = '', snapshotName, , outputDirectory = '', outputName = ''] = scriptArguments
  const snapshotFile = path.join(directory, `${snapshotName}.ardour`)
  const sampleRate = readNumber(snapshotFile, /sample-rate="(\d+)"/)
  const durationSeconds =
    readNumber(snapshotFile, /<Location .*end="a(\d+)"/) /
    readNumber(snapshotFile, /superclocks-per-second="(\d+)"/)

  const fault = faults[Number(outputName.replace('round-', ''))]
  const attemptNumber = countAttempt(path.join(directory, `${outputName}.attempts`))
  const isCrashing = fault === 'crash' || (fault === 'transientCrash' && attemptNumber === 1)
  const isIncomplete = isCrashing || fault === 'stall' || fault === 'truncation'
  const amplitude = fault === 'clipping' ? 1 : 0.5
  const wav = encodeWav({
    sampleRate,
    channelCount: CHANNEL_COUNT,
    bitDepth: readNumber(path.join(directory, 'levare.format'), /SF_(\d+)/) || 32,
    frameCount: Math.round(durationSeconds * sampleRate * (isIncomplete ? 0.5 : 1)),
    getSample: () => (fault === 'silence' ? 0 : amplitude),
  })

  if (pidFile) writeFileSync(pidFile, String(process.pid))
  writeFileSync(path.join(outputDirectory, `${outputName}.wav`), wav)
  if (fault === 'stall') setInterval(() => {}, 1_000)
  if (isCrashing) process.exitCode = 134
}

const [options = '{}', script = '', ...scriptArguments] = process.argv.slice(2)
if (path.basename(script) === 'listPlugins.lua') console.log(PLUGIN_IDS.join('\n'))
else exportMaster(JSON.parse(options) as StandInOptions, scriptArguments)
