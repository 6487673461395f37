import { renameSync, rmSync, utimesSync } from 'node:fs'
import path from 'node:path'
import { createTemplateSpec } from '@levare/dev/ardour/projectSpec'
import { createTemporaryDirectory } from '../../testing/temporaryDirectory'
import { createProjectFixture } from './testing/projectFixture'

const MISSING_PLUGIN = { name: 'Sampler', uri: 'urn:example:sampler' }

describe('a valid project', () => {
  it('passes with its routing map and final names', async () => {
    const { runPreflight } = await createProjectFixture()

    const { findings, routing } = await runPreflight()

    expect(findings).toEqual([])
    expect(routing).toEqual({
      entries: [
        { source: 'Violin', destination: 'Strings', outputName: 'Cue_Strings.wav' },
        { source: 'Horn', destination: 'Brass', outputName: 'Cue_Brass.wav' },
      ],
      fileNames: ['Cue_Strings.wav', 'Cue_Brass.wav', 'Cue_Full Mix.wav'],
    })
  })

  it('passes with instrument tracks and installed plug-ins', async () => {
    const { runPreflight } = await createProjectFixture(createTemplateSpec(50))

    expect((await runPreflight()).findings).toEqual([])
  })

  it('has the Ardour-only notice as its first validation', async () => {
    const { runPreflight } = await createProjectFixture()

    const { validations } = await runPreflight()

    expect(validations[0]).toEqual({ id: 'daw', status: 'pass', code: 'ardourFound' })
  })

  it('is reported with its name and save time', async () => {
    const { runPreflight, projectFile } = await createProjectFixture()
    utimesSync(projectFile, 0, new Date('2027-01-09T09:30:00Z'))

    const { project } = await runPreflight()

    expect(project).toEqual({ projectName: 'Cue', projectSavedAt: '2027-01-09T09:30:00.000Z' })
  })
})

describe('failures', () => {
  it.each([
    ['rangeMissing', { rangeSeconds: null }],
    ['rangeMissing', { rangeSeconds: [5, 5] }],
    ['rangeTooLong', { rangeSeconds: [0, 100_000] }],
    ['noTracks', { tracks: [] }],
  ])('reports %s for %j', async (code, spec) => {
    const { runPreflight } = await createProjectFixture(spec)

    expect((await runPreflight()).findings).toMatchObject([{ status: 'fail', code }])
  })

  it('reports an empty selection', async () => {
    const { runPreflight } = await createProjectFixture()

    const { findings } = await runPreflight({ kind: 'selection' })

    expect(findings).toEqual([{ id: 'selection', status: 'fail', code: 'nothingSelected' }])
  })

  it('names a missing plug-in and its track', async () => {
    const tracks = [{ name: 'Piano', plugins: [MISSING_PLUGIN] }]
    const { runPreflight } = await createProjectFixture({ tracks })

    const { findings } = await runPreflight()

    expect(findings).toMatchObject([{ status: 'fail', params: { names: 'Sampler (Piano)' } }])
  })

  it.each([
    ['Brass', 'brass'],
    ['Brass/Low', 'Brass-Low'],
  ])('counts the buses %p and %p as a collision', async (firstName, secondName) => {
    const { runPreflight } = await createProjectFixture({
      tracks: [{ name: 'Horn', outputs: [firstName, secondName] }],
      buses: [{ name: firstName }, { name: secondName }],
    })

    const { findings } = await runPreflight()

    expect(findings).toMatchObject([{ status: 'fail', params: { firstName, secondName } }])
  })

  it('still runs the other checks and reports the routing map', async () => {
    const { runPreflight, hornFile } = await createProjectFixture({ rangeSeconds: null })
    rmSync(hornFile)

    const { findings, routing } = await runPreflight({ installations: [] })

    expect(findings.map(({ code }) => code)).toEqual([
      'ardourMissing',
      'rangeMissing',
      'mediaMissing',
    ])
    expect(routing.entries).toHaveLength(2)
  })
})

describe('media', () => {
  it('names a missing file and its track', async () => {
    const { runPreflight, hornFile } = await createProjectFixture()
    rmSync(hornFile)

    const { findings } = await runPreflight()

    expect(findings).toMatchObject([{ status: 'fail', params: { names: 'Horn.wav (Horn)' } }])
  })

  it('finds a file on the project’s search path', async () => {
    const { runPreflight, editProject, hornFile } = await createProjectFixture()
    const directory = createTemporaryDirectory()
    renameSync(hornFile, path.join(directory, 'Horn.wav'))
    editProject((text) =>
      text.replace('search-path" value=""', `search-path" value="${directory}"`),
    )

    expect((await runPreflight()).findings).toEqual([])
  })

  it('ignores what is missing on tracks outside the selection', async () => {
    const { runPreflight, hornFile } = await createProjectFixture({
      tracks: [
        { name: 'Violin', toneHz: 440, isSelected: true },
        { name: 'Horn', toneHz: 220, plugins: [MISSING_PLUGIN] },
      ],
    })
    rmSync(hornFile)

    expect((await runPreflight({ kind: 'selection' })).findings).toEqual([])
  })
})
