import { readFileSync, renameSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory } from '@levare/desktop/src/bounce/testing/temporaryDirectory'
import { TONE_AMPLITUDE } from '@levare/dev/ardour/projectGenerator'
import { findTones, measureResidual, measureTone } from './testing/audio'
import {
  BOUNCE_TIMEOUT_MS,
  bounceFromPhone,
  createSavedProject,
  exportReferenceMix,
} from './testing/bounceFixture'

const HORN = { name: 'Horn', toneHz: 310, isSelected: true }
const TUBA = { name: 'Tuba', toneHz: 110 }
const TONES_HZ = [HORN.toneHz, TUBA.toneHz]

jest.setTimeout(BOUNCE_TIMEOUT_MS)

async function bounceHorn(projectFile: string, settings = {}) {
  const bounce = await bounceFromPhone(projectFile, 'selection', settings)
  return bounce.readOutput('Cue_Horn.wav')
}

it('renders a selected track without the other tracks of its bus', async () => {
  const tracks = [HORN, TUBA].map((track) => ({ ...track, outputs: ['Brass'] }))
  const projectFile = await createSavedProject({ name: 'Cue', tracks, buses: [{ name: 'Brass' }] })

  const stem = await bounceHorn(projectFile)

  expect(findTones(stem, TONES_HZ)).toEqual([HORN.toneHz])
})

it('stamps a file with the start of the range', async () => {
  const projectFile = await createSavedProject({
    name: 'Cue',
    tracks: [HORN],
    rangeSeconds: [0.5, 2],
  })

  const stem = await bounceHorn(projectFile)

  expect(stem.timeReference).toBe(24_000)
})

it.each([16, 32])('exports at a bit depth of %i', async (bitDepth) => {
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [HORN] })

  const stem = await bounceHorn(projectFile, { bitDepth })

  expect(stem.bitDepth).toBe(bitDepth)
})

it('plays media from outside the project', async () => {
  const externalFile = path.join(createTemporaryDirectory(), 'Horn & "Flöte".wav')
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [{ ...HORN, externalFile }] })

  const stem = await bounceHorn(projectFile)

  expect(measureTone(stem, HORN.toneHz)).toBeCloseTo(TONE_AMPLITUDE, 3)
})

it('plays the media of a project whose directory was renamed', async () => {
  const directory = path.dirname(await createSavedProject({ name: 'Cue', tracks: [HORN] }))
  renameSync(directory, `${directory}: copy`)

  const stem = await bounceHorn(`${directory}: copy/Cue.ardour`)

  expect(measureTone(stem, HORN.toneHz)).toBeCloseTo(TONE_AMPLITUDE, 3)
})

it('follows a VCA’s level', async () => {
  const projectFile = await createSavedProject(
    { name: 'Cue', tracks: [HORN, TUBA] },
    `local vca = Session:vca_manager():create_vca(1, "Brass"):front()
     for track in Session:get_tracks():iter() do track:to_slavable():assign(vca) end
     Session:set_control(vca:gain_control(), 0.5, PBD.GroupControlDisposition.NoGroup)`,
  )

  const stem = await bounceHorn(projectFile)

  expect(measureTone(stem, HORN.toneHz)).toBeCloseTo(TONE_AMPLITUDE / 2, 3)
})

it('follows mute automation', async () => {
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [HORN] })
  const muteAfterOneSecond = '$1state="Play"><events>a0 0\na282240000 1\n</events></AutomationList>'
  const hornMuteList = /(<Route [^>]*name="Horn".*?automation-id="mute".*?)state="Off"\/>/s
  writeFileSync(
    projectFile,
    readFileSync(projectFile, 'utf8').replace(hornMuteList, muteAfterOneSecond),
  )

  const { samples, sampleRate } = await bounceHorn(projectFile)

  const lastAudibleIndex = samples.findLastIndex((sample) => sample > TONE_AMPLITUDE / 2)
  expect(lastAudibleIndex / sampleRate).toBeCloseTo(1, 1)
})

it('ignores a solo that was left on', async () => {
  const projectFile = await createSavedProject(
    { name: 'Cue', tracks: [HORN, TUBA] },
    `local solo = Session:route_by_name("Horn"):solo_control()
     Session:set_control(solo, 1, PBD.GroupControlDisposition.NoGroup)`,
  )

  const { findings, readOutput } = await bounceFromPhone(projectFile)

  expect(findings).toMatchObject([{ code: 'tracksSoloed' }])
  expect(findTones(readOutput('Cue_Full Mix.wav'), TONES_HZ)).toEqual(TONES_HZ)
})

it('keeps the ducking by a sidechain from another stem', async () => {
  const ducker = {
    name: 'Ducker',
    uri: 'urn:ardour:a-comp#stereo',
    controls: { sidech: 1, thr: -40 },
    sidechainSource: 'Low',
  }
  const projectFile = await createSavedProject({
    name: 'Cue',
    tracks: [
      { ...HORN, outputs: ['High'] },
      { ...TUBA, outputs: ['Low'] },
    ],
    buses: [{ name: 'High', plugins: [ducker] }, { name: 'Low' }],
  })

  const { readOutput } = await bounceFromPhone(projectFile)

  const stems = ['Cue_High.wav', 'Cue_Low.wav'].map(readOutput)
  expect(measureTone(stems[0], HORN.toneHz)).toBeLessThan(TONE_AMPLITUDE / 2)
  expect(measureResidual(await exportReferenceMix(projectFile), stems)).toBeLessThan(1e-5)
})

it('exports buses with awkward names, each with its own tone', async () => {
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
