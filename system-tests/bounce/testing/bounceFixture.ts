import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createArdourEngine } from '@levare/desktop/src/bounce/ardour/ardourEngine'
import { findInstallations } from '@levare/desktop/src/bounce/ardour/installation'
import { DEFAULT_BOUNCE_SETTINGS } from '@levare/desktop/src/bounce/bounceSettings'
import { createTemporaryDirectory } from '@levare/desktop/src/testing/temporaryDirectory'
import { writeArdourProject } from '@levare/dev/ardour/projectGenerator'
import type { ProjectSpec } from '@levare/dev/ardour/projectSpec'
import { FAKE_PAIRING_CODE, LOOPBACK_ADDRESS } from '@levare/dev/fakehost/fakeHostIdentity'
import { createFakeServer } from '@levare/dev/fakehost/fakeServer'
import { createPairedApplication } from '@levare/dev/fakes/createPairedApplication'
import { waitForState } from '@levare/dev/fakes/waitForState'
import { readAudioFile } from './audio'

/** A bounce runs at reduced priority, so other load slows it down severalfold. */
export const BOUNCE_TIMEOUT_MS = 600_000

async function runArdourTool(tool: 'export' | 'lua', toolArguments: string[]) {
  const [installation] = await findInstallations()
  if (!installation) throw new Error('The bounce system tests need an installation of Ardour')
  execFileSync(installation.command[0].replace(/lua$/, tool), toolArguments, {
    // Leaves Ardour one DSP thread. With several, it has a rare use-after-free of its process graph.
    env: { ...process.env, ARDOUR_CONCURRENCY: '2' },
    stdio: 'pipe',
    timeout: BOUNCE_TIMEOUT_MS,
  })
}

export function editProjectFile(
  projectFile: string,
  pattern: RegExp | string,
  replacement: string,
) {
  const text = readFileSync(projectFile, 'utf8')
  expect(text).toMatch(pattern)
  writeFileSync(projectFile, text.replace(pattern, replacement))
}

export async function saveInArdour(projectFile: string, luaEdits = '') {
  const { dir: directory, name } = path.parse(projectFile)
  await runArdourTool('lua', [path.join(__dirname, 'saveProject.lua'), directory, name, luaEdits])
}

/** Generates a project and lets Ardour save it, so that the file is Ardour's own. */
export async function createSavedProject(spec: ProjectSpec, luaEdits = '') {
  const projectFile = await writeArdourProject(createTemporaryDirectory(), spec)
  await saveInArdour(projectFile, luaEdits)
  return projectFile
}

/** Exports the master with Ardour alone, as a reference. */
export async function exportReferenceMix(projectFile: string) {
  const { dir: directory, name } = path.parse(projectFile)
  const file = path.join(createTemporaryDirectory(), 'reference.wav')
  await runArdourTool('export', [
    '--bitdepth=24',
    '--broadcast',
    `--output=${file}`,
    directory,
    name,
  ])
  return readAudioFile(file)
}

/** Runs a preflight and the real run from the phone app, through the host server, in Ardour. */
export async function bounceFromPhone(projectFile: string, kind = 'mainPresets', overrides = {}) {
  const exportDirectory = createTemporaryDirectory()
  const settings = { ...DEFAULT_BOUNCE_SETTINGS, projectFile, exportDirectory, ...overrides }
  const server = createFakeServer({
    bounceEngine: createArdourEngine({ getSettings: () => settings, openDirectory: jest.fn() }),
  })
  const { application } = await createPairedApplication({
    port: await server.listen(0, LOOPBACK_ADDRESS),
    getPairingCode: () => FAKE_PAIRING_CODE,
  })
  const store = application.stores.bounce

  try {
    store.getState().startPreflight(kind)
    const { routing } = await waitForPhase(store, 'preflightPassed')
    store.getState().startRun()
    const { validations } = await waitForPhase(store, 'completed')
    return {
      previewedNames: routing.outputs.map(({ fileName }) => fileName),
      exportedNames: readdirSync(exportDirectory).sort(),
      findings: validations.filter(({ status }) => status !== 'pass'),
      readOutput: (fileName: string) => readAudioFile(path.join(exportDirectory, fileName)),
    }
  } finally {
    application.dispose()
    await server.close()
  }
}

export async function bounceSelectedTrack(projectFile: string, settings = {}) {
  const { previewedNames, readOutput } = await bounceFromPhone(projectFile, 'selection', settings)
  return readOutput(previewedNames[0])
}

/** Returns every path below `directory`, each with the hash of its content. */
export function hashDirectory(directory: string) {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true }).map((name) => {
      const file = path.join(directory, name)
      const content = statSync(file).isFile() ? readFileSync(file) : 'directory'
      return [name, createHash('sha256').update(content).digest('hex')]
    }),
  )
}

/** Rejects with the job's messages if it fails instead. */
export async function waitForPhase(store, expectedPhase: string) {
  const state = await waitForState(store, ({ job }) =>
    [expectedPhase, 'preflightFailed', 'error'].includes(job?.phase),
  )
  if (state.job.phase === expectedPhase) return state

  const failures = [state.job, ...state.validations.filter(({ status }) => status === 'fail')]
  throw new Error(
    `${state.job.phase}: ${failures.flatMap(({ message }) => message ?? []).join(' ')}`,
  )
}
