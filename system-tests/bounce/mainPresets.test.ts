import path from 'node:path'
import { findTones, measureResidual, measureTone } from './testing/audio'
import {
  BOUNCE_TIMEOUT_MS,
  bounceFromPhone,
  createSavedProject,
  exportReferenceMix,
  hashDirectory,
} from './testing/bounceFixture'

const VIOLIN_HZ = 660
const HORN_HZ = 310
const PIANO_HZ = 150
/** MIDI note 81. */
const SYNTH_HZ = 880
const ALL_TONES_HZ = [VIOLIN_HZ, HORN_HZ, SYNTH_HZ, PIANO_HZ]
const STEM_NAMES = ['Cue_Strings.wav', 'Cue_Brass.wav', 'Cue_Synths.wav', 'Cue_Direct.wav']

const SYNTH = { name: 'Synth', uri: 'https://community.ardour.org/node/7596' }
const REVERB = { name: 'Reverb', uri: 'urn:ardour:a-reverb' }
const COMPRESSOR = { name: 'Compressor', uri: 'urn:ardour:a-comp#stereo', controls: { thr: -40 } }

const CUE = {
  name: 'Cue',
  sampleRate: 44_100,
  rangeSeconds: [0, 3],
  tracks: [
    { name: 'Violin', toneHz: VIOLIN_HZ, outputs: ['Strings'], sends: ['Hall'] },
    { name: 'Horn', toneHz: HORN_HZ, outputs: ['Brass'] },
    { name: 'Lead', midiNote: 81, plugins: [SYNTH], outputs: ['Synths'], sends: ['Hall'] },
    { name: 'Piano', toneHz: PIANO_HZ },
  ],
  buses: [
    { name: 'Strings', outputs: ['Orchestra'] },
    { name: 'Brass', outputs: ['Orchestra'], sends: ['Hall'] },
    { name: 'Synths' },
    { name: 'Orchestra' },
    { name: 'Hall', plugins: [REVERB] },
  ],
}

jest.setTimeout(BOUNCE_TIMEOUT_MS)

let projectDirectory
let hashesBefore
let bounce

beforeAll(async () => {
  const projectFile = await createSavedProject({ ...CUE, masterPlugins: [COMPRESSOR] })
  projectDirectory = path.dirname(projectFile)
  hashesBefore = hashDirectory(projectDirectory)
  bounce = await bounceFromPhone(projectFile)
})

it('passes every validation', () => {
  expect(bounce.findings).toEqual([])
})

it('writes each file under its previewed name', () => {
  expect(bounce.previewedNames).toEqual([...STEM_NAMES, 'Cue_Full Mix.wav'])
  expect(bounce.exportedNames).toEqual(bounce.previewedNames.toSorted())
})

it.each([
  ['Cue_Strings.wav', [VIOLIN_HZ]],
  ['Cue_Brass.wav', [HORN_HZ]],
  ['Cue_Direct.wav', [PIANO_HZ]],
  ['Cue_Full Mix.wav', ALL_TONES_HZ],
])('puts in %s only the tones %j', (fileName, expectedTones) => {
  expect(findTones(bounce.readOutput(fileName), ALL_TONES_HZ)).toEqual(expectedTones)
})

it('renders an instrument track', () => {
  expect(findTones(bounce.readOutput('Cue_Synths.wav'), ALL_TONES_HZ)).toEqual([SYNTH_HZ])
})

it('gives every file the range’s length and the project’s sample rate', () => {
  const formats = bounce.exportedNames
    .map(bounce.readOutput)
    .map(({ samples, sampleRate }) => ({ frameCount: samples.length, sampleRate }))

  expect(formats).toEqual(Array(5).fill({ frameCount: 3 * 44_100, sampleRate: 44_100 }))
})

it('renders stems that sum to the mix before the master’s plug-in', async () => {
  const mixWithoutPlugin = await exportReferenceMix(await createSavedProject(CUE))

  const residual = measureResidual(mixWithoutPlugin, STEM_NAMES.map(bounce.readOutput))

  expect(residual).toBeLessThan(1e-5)
})

it('renders the full mix through the master’s plug-in', () => {
  const stemLevel = measureTone(bounce.readOutput('Cue_Direct.wav'), PIANO_HZ)

  const mixLevel = measureTone(bounce.readOutput('Cue_Full Mix.wav'), PIANO_HZ)

  expect(mixLevel).toBeLessThan(stemLevel / 2)
})

it('leaves the project’s files byte-identical', () => {
  expect(hashDirectory(projectDirectory)).toEqual(hashesBefore)
})
