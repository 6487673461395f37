import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { renderSession, writeArdourProject } from '@levare/dev/ardour/projectGenerator'
import type { ProjectSpec } from '@levare/dev/ardour/projectSpec'
import {
  createStandInInstallation,
  type StandInOptions,
} from '@levare/dev/ardour/standInInstallation'
import { DEFAULT_BOUNCE_SETTINGS } from '../../bounceSettings'
import { createTemporaryDirectory } from '../../../testing/temporaryDirectory'
import { runPreflight } from '../preflight'
import { loadSession } from '../session/session'

const CUE: ProjectSpec = {
  name: 'Cue',
  sampleRate: 8_000,
  tracks: [
    { name: 'Violin', toneHz: 440, outputs: ['Strings'] },
    { name: 'Horn', toneHz: 220, outputs: ['Brass'] },
  ],
  buses: [{ name: 'Strings' }, { name: 'Brass' }],
}

export function loadSessionText(text: string) {
  return loadSession({ path: path.join(__dirname, 'Cue.ardour'), text })
}

/** Loads a cue without writing it. `editText` adds what the generator has no option for. */
export function createSession(spec: Partial<ProjectSpec> = {}, editText = (text: string) => text) {
  return loadSessionText(editText(renderSession({ ...CUE, ...spec })))
}

export function createRecordingContext() {
  return {
    signal: new AbortController().signal,
    reportProject: jest.fn(),
    reportValidation: jest.fn(),
    reportRouting: jest.fn(),
    reportProgress: jest.fn(),
  }
}

/** Writes a cue to disk, with stand-ins for Ardour's tools. */
export async function createProjectFixture(options: Partial<ProjectSpec> & StandInOptions = {}) {
  const parentDirectory = createTemporaryDirectory()
  const projectFile = await writeArdourProject(parentDirectory, { ...CUE, ...options })
  const projectDirectory = path.dirname(projectFile)
  const pidFile = path.join(parentDirectory, 'exporter.pid')
  const settings = { ...DEFAULT_BOUNCE_SETTINGS, projectFile }
  const installations = [createStandInInstallation({ faults: options.faults, pidFile })]

  return {
    projectFile,
    projectDirectory,
    exportDirectory: path.join(projectDirectory, 'export'),
    hornFile: path.join(projectDirectory, 'interchange/Cue/audiofiles/Horn.wav'),
    settings,
    installations,
    getExporterPid: () => Number(readFileSync(pidFile, 'utf8')),
    editProject(editText: (text: string) => string) {
      writeFileSync(projectFile, editText(readFileSync(projectFile, 'utf8')))
    },
    async runPreflight(request = {}) {
      const context = createRecordingContext()
      const plan = await runPreflight(
        { kind: 'mainPresets', settings, installations, ...request },
        context,
      )
      const rows = new Map(context.reportValidation.mock.calls.map(([row]) => [row.id, row]))
      const validations = [...rows.values()]
      return {
        plan,
        validations,
        findings: validations.filter(({ status }) => status !== 'pass'),
        project: context.reportProject.mock.lastCall?.[0],
        routing: context.reportRouting.mock.lastCall?.[0],
      }
    },
  }
}
