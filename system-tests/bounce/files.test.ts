import { renameSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory } from '@levare/desktop/src/testing/temporaryDirectory'
import { TONE_AMPLITUDE } from '@levare/dev/ardour/projectGenerator'
import { findTones, measureTone } from './testing/audio'
import {
  BOUNCE_TIMEOUT_MS,
  bounceFromPhone,
  bounceSelectedTrack,
  createSavedProject,
  editProjectFile,
} from './testing/bounceFixture'

const HORN = { name: 'Horn', toneHz: 310, isSelected: true }

jest.setTimeout(BOUNCE_TIMEOUT_MS)

it('stamps a file with the start of the range', async () => {
  const projectFile = await createSavedProject({
    name: 'Cue',
    tracks: [HORN],
    rangeSeconds: [0.5, 2],
  })

  const stem = await bounceSelectedTrack(projectFile)

  expect(stem.timeReference).toBe(24_000)
})

it.each([16, 32])('exports at a bit depth of %i', async (bitDepth) => {
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [HORN] })

  const stem = await bounceSelectedTrack(projectFile, { bitDepth })

  expect(stem.bitDepth).toBe(bitDepth)
})

it('plays media from outside the project', async () => {
  const externalFile = path.join(createTemporaryDirectory(), 'Horn & "Flöte".wav')
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [{ ...HORN, externalFile }] })

  const stem = await bounceSelectedTrack(projectFile)

  expect(measureTone(stem, HORN.toneHz)).toBeCloseTo(TONE_AMPLITUDE, 3)
})

it('plays the media of a project whose directory was renamed', async () => {
  const directory = path.dirname(await createSavedProject({ name: 'Cue', tracks: [HORN] }))
  renameSync(directory, `${directory}: copy`)

  const stem = await bounceSelectedTrack(`${directory}: copy/Cue.ardour`)

  expect(measureTone(stem, HORN.toneHz)).toBeCloseTo(TONE_AMPLITUDE, 3)
})

it('exports buses with special characters in their names, each with its own tone', async () => {
  const names = ['Tom 12"', 'Brass/Low', '../x', '$(id)', '-o', 'Flöte']
  const tonesHz = [200, 300, 400, 500, 600, 700]
  const projectFile = await createSavedProject({
    name: 'Cue',
    tracks: tonesHz.map((toneHz, index) => ({
      name: `Tone ${toneHz}`,
      toneHz,
      outputs: [names[index]],
    })),
    buses: names.map((name) => ({ name })),
  })

  const { readOutput } = await bounceFromPhone(projectFile, 'mainPresets', {
    fileNamePattern: '{stem}',
  })

  const stems = ['Tom 12', 'Brass-Low', 'x', '$(id)', 'o', 'Flöte'].map((name) =>
    readOutput(`${name}.wav`),
  )
  expect(stems.map((stem) => findTones(stem, tonesHz))).toEqual(tonesHz.map((toneHz) => [toneHz]))
})

it('fails the preflight for a plug-in that Ardour does not have', async () => {
  const plugins = [{ name: 'Sampler', uri: 'urn:example:sampler' }]
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [{ ...HORN, plugins }] })

  await expect(bounceFromPhone(projectFile)).rejects.toThrow(
    'preflightFailed: Sampler (Horn) is missing.',
  )
})

it('warns about a silent file despite the dither at 16 bits', async () => {
  const projectFile = await createSavedProject({
    name: 'Cue',
    tracks: [HORN],
    rangeSeconds: [5, 6],
  })

  const { findings } = await bounceFromPhone(projectFile, 'selection', { bitDepth: 16 })

  expect(findings).toMatchObject([{ message: 'Cue_Horn.wav contains only silence.' }])
})

it('ignores the file name settings of Ardour’s export dialog', async () => {
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [HORN] })
  const fields =
    '<Folder relative="1" path="export"/><Field name="label" enabled="1" value="Demo"/>'
  editProjectFile(
    projectFile,
    '</Session>',
    `<Extra><ExportFilename>${fields}</ExportFilename></Extra>$&`,
  )

  const { exportedNames } = await bounceFromPhone(projectFile, 'selection')

  expect(exportedNames).toEqual(['Cue_Horn.wav'])
})
