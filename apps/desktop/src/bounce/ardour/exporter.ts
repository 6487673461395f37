import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { rm, stat } from 'node:fs/promises'
import path from 'node:path'
import { resolvePackagePath } from '../../resolvePackagePath'
import { EXPORT_PRESET_ID } from './exportPreset'
import type { Command } from './installation'

/** Until the output file appears. Loading sample libraries can take minutes. */
export const LOAD_TIMEOUT_MS = 600_000
/** Since the output file last grew. */
export const PROGRESS_TIMEOUT_MS = 120_000

const POLL_INTERVAL_MS = 250
const EXPORT_SCRIPT = resolvePackagePath('src/bounce/ardour/exportMaster.lua')

type Options = {
  command: Command
  /** Its directory also holds the export preset. */
  snapshotFile: string
  outputFile: string
  signal: AbortSignal
  onProgress: (writtenBytes: number) => void
}

export type ExporterResult =
  { status: 'finished' | 'failed' } | { status: 'stalled'; timeoutMs: number }

/**
 * Renders a snapshot's master to a WAV file. Settles only after the process has ended. Ardour and
 * plug-ins have rare crashes that do not repeat, so a failed process gets a second attempt.
 */
export async function runExporter(options: Options): Promise<ExporterResult> {
  const result = await runAttempt(options)
  if (result.status !== 'failed') return result

  await rm(options.outputFile, { force: true })
  return runAttempt(options)
}

async function runAttempt(options: Options): Promise<ExporterResult> {
  const { outputFile, signal, onProgress } = options
  signal.throwIfAborted()

  const exporter = spawnExporter(options)
  // A hung plug-in can block SIGTERM, and the exporter has no state to save.
  const killExporter = () => exporter.kill('SIGKILL')
  signal.addEventListener('abort', killExporter)

  let stalledResult: ExporterResult | undefined
  const startTimeout = (timeoutMs: number) =>
    setTimeout(() => {
      stalledResult = { status: 'stalled', timeoutMs }
      killExporter()
    }, timeoutMs)

  let timer = startTimeout(LOAD_TIMEOUT_MS)
  const stopWatching = watchFileGrowth(outputFile, (writtenBytes) => {
    clearTimeout(timer)
    timer = startTimeout(PROGRESS_TIMEOUT_MS)
    onProgress(writtenBytes)
  })

  try {
    await once(exporter, 'exit')
  } finally {
    stopWatching()
    clearTimeout(timer)
    signal.removeEventListener('abort', killExporter)
  }
  signal.throwIfAborted()
  return stalledResult ?? { status: exporter.exitCode === 0 ? 'finished' : 'failed' }
}

function spawnExporter({ command, snapshotFile, outputFile }: Options) {
  const [executable, ...leadingArguments] = command
  const snapshot = path.parse(snapshotFile)
  const output = path.parse(outputFile)
  const scriptArguments = [snapshot.dir, snapshot.name, EXPORT_PRESET_ID, output.dir, output.name]
  return spawn(executable, [...leadingArguments, EXPORT_SCRIPT, ...scriptArguments], {
    env: { ...process.env, ARDOUR_EXPORT_FORMATS_PATH: snapshot.dir },
    stdio: 'ignore',
    windowsHide: true,
  })
}

/** Returns the function that stops watching. */
function watchFileGrowth(file: string, onGrowth: (size: number) => void): () => void {
  let lastSize = 0
  let isWatching = true

  async function checkSize() {
    const { size } = await stat(file).catch(() => ({ size: 0 }))
    if (!isWatching || size <= lastSize) return
    lastSize = size
    onGrowth(size)
  }

  const timer = setInterval(() => void checkSize(), POLL_INTERVAL_MS)
  return () => {
    isWatching = false
    clearInterval(timer)
  }
}
