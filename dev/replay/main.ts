import { readFileSync } from 'node:fs'
import {
  DEFAULT_PREFERENCES,
  MAX_SMOOTHING,
  SEND_RATES_HZ,
} from '@levare/mobile/src/services/storage/preferencesDocument'
import { Command, InvalidArgumentError } from 'commander'
import { parseTrace } from './parseTrace'
import { replayTrace } from './replayTrace'

type Flags = { rate: number; smoothing: number }

function parseRate(text: string): number {
  const rateHz = SEND_RATES_HZ.find((candidate) => candidate === Number(text))
  if (!rateHz) throw new InvalidArgumentError(`It must be one of ${SEND_RATES_HZ.join(', ')}.`)
  return rateHz
}

function parseSmoothing(text: string): number {
  const smoothing = Number(text.replace(',', '.'))
  if (smoothing >= 0 && smoothing <= MAX_SMOOTHING) return smoothing
  throw new InvalidArgumentError(`It must be a number from 0 to ${MAX_SMOOTHING}.`)
}

function printFrames(filePath: string, { rate, smoothing }: Flags) {
  const frames = replayTrace(parseTrace(readFileSync(filePath)), { sendRateHz: rate, smoothing })
  frames.forEach((frame) => console.log(JSON.stringify(frame)))
}

new Command('npm run replay --')
  .description("Feeds a trace through the app's motion path and prints each frame as a JSON line.")
  .argument('<file>', 'CSV with the columns timestampMs,qx,qy,qz,qw or timestampMs,x,y,z')
  .option('--rate <hz>', 'send rate', parseRate, DEFAULT_PREFERENCES.sendRateHz)
  .option('--smoothing <factor>', 'smoothing', parseSmoothing, DEFAULT_PREFERENCES.smoothing)
  .action(printFrames)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  })
