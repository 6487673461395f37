// Takes the arguments of `ardour7-export` and imitates its output, exit codes and failures.
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { encodeMonoWav } from './mediaFiles'

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    bitdepth: { type: 'string', default: '16' },
    broadcast: { type: 'boolean' },
    output: { type: 'string', default: '' },
    faults: { type: 'string', default: '{}' },
    'pid-file': { type: 'string' },
  },
})
const [directory = '', snapshotName] = positionals
const xml = readFileSync(path.join(directory, `${snapshotName}.ardour`), 'utf8')
const readNumber = (pattern: RegExp) => Number(pattern.exec(xml)?.[1])

const sampleRate = readNumber(/sample-rate="(\d+)"/)
const rangeSuperclocks =
  readNumber(/<Location .*end="a(\d+)"/) - readNumber(/<Location .*start="a(\d+)"/)
const frameCount = (rangeSuperclocks / readNumber(/superclocks-per-second="(\d+)"/)) * sampleRate

const [, round = ''] = /(\d+)\.wav$/.exec(values.output) ?? []
const fault = (JSON.parse(values.faults) as Record<string, string>)[round] ?? 'none'
const isComplete = !['stall', 'crash', 'truncation'].includes(fault)
const amplitude = { silence: 0, clipping: 1 }[fault] ?? 0.5

if (values['pid-file']) writeFileSync(values['pid-file'], String(process.pid))
writeFileSync(
  values.output,
  encodeMonoWav({
    sampleRate,
    bitDepth: values.bitdepth === 'float' ? 32 : Number(values.bitdepth),
    frameCount: Math.round(isComplete ? frameCount : frameCount / 2),
    getSample: () => amplitude,
  }),
)

const printProgress = () => process.stdout.write('* Exporting Audio 50.0%  \r')
printProgress()
if (fault === 'stall') setInterval(printProgress, 1_000)
else if (fault === 'crash') process.exitCode = 134
else process.stdout.write('\n* Done.\n')
