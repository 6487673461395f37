import { rmSync, truncateSync } from 'node:fs'
import { createProjectFixture } from './testing/projectFixture'

it.each([
  ['a truncated project', 'projectDamaged', (text) => text.slice(0, text.length / 2)],
  ['an empty file', 'projectDamaged', () => ''],
  ['a project without a sample rate', 'projectDamaged', (text) => text.replace('sample-rate', 'x')],
  ['a Reaper project', 'projectNotArdour', () => '<REAPER_PROJECT 0.1 "7.0"\n  RIPPLE 0\n>'],
  ['other XML', 'projectNotArdour', () => '<?xml version="1.0"?><score-partwise/>'],
  ['binary data', 'projectNotArdour', () => 'RIFF\0\0\0\0WAVE'],
  ['a project of Ardour 5', 'projectTooOld', (text) => text.replace('"7002"', '"3002"')],
  ['a project of a newer Ardour', 'ardourTooOld', (text) => text.replaceAll('7.3.0', '9.2')],
])('fails %s with %s', async (_description, code, editText) => {
  const { runPreflight, editProject } = await createProjectFixture()
  editProject(editText)

  expect((await runPreflight()).findings).toMatchObject([{ status: 'fail', code }])
})

it('asks for a project when none is chosen', async () => {
  const { runPreflight, settings } = await createProjectFixture()
  settings.projectFile = ''

  expect((await runPreflight()).findings).toMatchObject([{ code: 'projectNotChosen' }])
})

it('names the path of a project that is gone', async () => {
  const { runPreflight, projectFile } = await createProjectFixture()
  rmSync(projectFile)

  const { findings } = await runPreflight()

  expect(findings).toMatchObject([{ code: 'projectNotFound', params: { path: projectFile } }])
})

it('refuses a file above 200 MB', async () => {
  const { runPreflight, projectFile } = await createProjectFixture()
  truncateSync(projectFile, 200_000_001)

  expect((await runPreflight()).findings).toMatchObject([{ code: 'projectTooLarge' }])
})

it('accepts the project’s directory for its file', async () => {
  const { runPreflight, settings, projectDirectory } = await createProjectFixture()
  settings.projectFile = projectDirectory

  expect((await runPreflight()).findings).toEqual([])
})

it('reads a project with a byte order mark and CRLF line ends', async () => {
  const { runPreflight, editProject } = await createProjectFixture()
  editProject((text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`)

  expect((await runPreflight()).findings).toEqual([])
})
