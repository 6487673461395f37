import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'
import type { BounceSettings } from '../bounceSettings'
import type { Command } from './installation'

/** Until the first progress. Loading sample libraries can take minutes. */
export const LOAD_TIMEOUT_MS = 600_000
/** Between two changes of the reported percentage. */
export const PROGRESS_TIMEOUT_MS = 120_000

const PROGRESS_PATTERN = /Exporting Audio (\d+[.,]\d+)%/

type Options = {
  command: Command
  snapshotFile: string
  outputFile: string
  bitDepth: BounceSettings['bitDepth']
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

export type ExporterResult =
  { status: 'finished' | 'failed' } | { status: 'stalled'; timeoutMs: number }

/** Renders a snapshot's master to a broadcast WAV file. Settles only after the process has ended. */
export async function runExporter(options: Options): Promise<ExporterResult> {
  const { command, signal, onProgress } = options
  signal.throwIfAborted()

  const [executable, ...leadingArguments] = command
  const exporter = spawn(executable, [...leadingArguments, ...getArguments(options)], {
    stdio: ['ignore', 'pipe', 'ignore'],
    windowsHide: true,
  })
  // A hung plug-in can block gentler signals, and the exporter has nothing worth saving.
  const killExporter = () => exporter.kill('SIGKILL')
  signal.addEventListener('abort', killExporter)

  let stalledResult: ExporterResult | undefined
  const startTimeout = (timeoutMs: number) =>
    setTimeout(() => {
      stalledResult = { status: 'stalled', timeoutMs }
      killExporter()
    }, timeoutMs)

  let timer = startTimeout(LOAD_TIMEOUT_MS)
  let lastFraction = 0
  const lines = createInterface({ input: exporter.stdout }).on('line', (line) => {
    const fraction = parseProgress(line)
    if (fraction <= lastFraction) return
    lastFraction = fraction
    clearTimeout(timer)
    timer = startTimeout(PROGRESS_TIMEOUT_MS)
    onProgress(fraction)
  })

  try {
    await once(exporter, 'exit')
  } finally {
    lines.close()
    // A plug-in's helper process may have inherited the pipe and would keep it open.
    exporter.stdout.destroy()
    clearTimeout(timer)
    signal.removeEventListener('abort', killExporter)
  }
  signal.throwIfAborted()
  return stalledResult ?? { status: exporter.exitCode === 0 ? 'finished' : 'failed' }
}

function getArguments({ snapshotFile, outputFile, bitDepth }: Options): string[] {
  const { dir: directory, name: snapshotName } = path.parse(snapshotFile)
  const format = bitDepth === 32 ? 'float' : bitDepth
  return [`--bitdepth=${format}`, '--broadcast', `--output=${outputFile}`, directory, snapshotName]
}

function parseProgress(line: string): number {
  const [, percent = '0'] = PROGRESS_PATTERN.exec(line) ?? []
  return Math.min(Number(percent.replace(',', '.')) / 100, 1)
}
