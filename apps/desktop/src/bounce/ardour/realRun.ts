import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { BounceKind } from '@levare/shared/protocol'
import { BounceError, type JobContext } from '../bounceEngine'
import type { BounceSettings } from '../bounceSettings'
import { assertOutputsAbsent, publishOutput } from '../output/exportDirectory'
import { checkOutputLevels, type OutputLevel } from '../output/outputLevels'
import { runExporter } from './exporter'
import { writeExportPreset } from './exportPreset'
import { computeFingerprint } from './fingerprint'
import type { Command } from './installation'
import { planRounds } from './rounds'
import { copyWritableFiles, createScratchDirectory } from './scratchProject'
import { estimateFileBytes, loadSession } from './session/session'
import { readSessionFile } from './session/sessionFile'
import { renderSnapshot } from './snapshot'
import { getRenderedRoutes } from './stemPath'
import { verifyOutput } from './verifyOutput'

const SNAPSHOT_FILE_NAME = 'Levare bounce.ardour'

/** What a preflight decided. The rounds follow from the project, which `fingerprint` pins. */
export type RunPlan = {
  kind: BounceKind
  projectFile: string
  fingerprint: string
  command: Command
  bitDepth: BounceSettings['bitDepth']
  exportDirectory: string
  fileNames: string[]
}

export async function exportFiles(plan: RunPlan, context: JobContext): Promise<void> {
  const { command, bitDepth, exportDirectory, fileNames } = plan
  const { session, rounds, assertAudioUnchanged } = await reopenProject(plan)
  const fileBytes = estimateFileBytes(session, bitDepth)
  assertOutputsAbsent(exportDirectory, fileNames)

  await runInTemporaryDirectories(exportDirectory, async (scratchDirectory, stagingDirectory) => {
    await copyWritableFiles(session, scratchDirectory)
    await writeExportPreset(scratchDirectory, bitDepth)
    const snapshotFile = path.join(scratchDirectory, SNAPSHOT_FILE_NAME)
    const levels: OutputLevel[] = []

    for (const [index, round] of rounds.entries()) {
      const fileName = fileNames[index] ?? ''
      const roundIndex = index + 1
      const outputFile = path.join(stagingDirectory, `round-${roundIndex}.wav`)
      const reportRoundProgress = (fraction: number) =>
        context.reportProgress({ roundIndex, fraction: (index + fraction) / rounds.length })

      reportRoundProgress(0)
      await writeFile(snapshotFile, renderSnapshot(session, round))
      const result = await runExporter({
        command,
        snapshotFile,
        outputFile,
        signal: context.signal,
        onProgress: (writtenBytes) => reportRoundProgress(Math.min(writtenBytes / fileBytes, 1)),
      })
      const { peak } = await verifyOutput({ session, result, outputFile, fileName, fileBytes })
      assertAudioUnchanged()
      await publishOutput(outputFile, exportDirectory, fileName)

      levels.push({ fileName, peak })
      for (const warning of checkOutputLevels(levels, bitDepth)) context.reportValidation(warning)
    }
  })
}

async function reopenProject(plan: RunPlan) {
  const session = loadSession(await readSessionFile(plan.projectFile))
  const rounds = planRounds(session, plan.kind)
  const regions = getRenderedRoutes(session, rounds).flatMap((route) => route.regions)
  const sources = session.media.getRegionSources(regions)
  if (computeFingerprint(session.text, sources) !== plan.fingerprint) {
    throw new BounceError({ code: 'projectChanged' })
  }

  // Everything else is copied, so the user can keep working. Audio is read in place, and Ardour
  // renders silence without an error if a drive is disconnected.
  const audioSources = sources.filter(({ type }) => type === 'audio')
  const audioFingerprint = computeFingerprint('', audioSources)
  function assertAudioUnchanged() {
    if (computeFingerprint('', audioSources) !== audioFingerprint) {
      throw new BounceError({ code: 'projectChanged' })
    }
  }
  return { session, rounds, assertAudioUnchanged }
}

/** The staging directory is inside `exportDirectory`, so that publishing a file is one rename. */
async function runInTemporaryDirectories(
  exportDirectory: string,
  runTask: (scratchDirectory: string, stagingDirectory: string) => Promise<void>,
) {
  const removeDirectory = (directory: string) =>
    rm(directory, { recursive: true, force: true, maxRetries: 3 })

  const stagingDirectory = await mkdir(exportDirectory, { recursive: true })
    .then(() => mkdtemp(path.join(exportDirectory, '.levare-')))
    .catch((cause: unknown) => {
      const params = { path: exportDirectory }
      throw new BounceError({ code: 'directoryNotWritable', params }, { cause })
    })
  try {
    const scratchDirectory = await createScratchDirectory()
    await runTask(scratchDirectory, stagingDirectory).finally(() =>
      removeDirectory(scratchDirectory),
    )
  } finally {
    await removeDirectory(stagingDirectory)
  }
}
