import { readFileSync } from 'node:fs'
import { TONE_AMPLITUDE } from '@levare/dev/ardour/projectGenerator'
import { findTones, measureResidual, measureTone } from './testing/audio'
import {
  BOUNCE_TIMEOUT_MS,
  bounceFromPhone,
  bounceSelectedTrack,
  createSavedProject,
  editProjectFile,
  exportReferenceMix,
  saveInArdour,
} from './testing/bounceFixture'

const HORN = { name: 'Horn', toneHz: 310, isSelected: true }
const TUBA = { name: 'Tuba', toneHz: 110 }
const TONES_HZ = [HORN.toneHz, TUBA.toneHz]

jest.setTimeout(BOUNCE_TIMEOUT_MS)

function insertLookaheadPlugin(projectFile: string, routeName: string) {
  const script = readFileSync(require.resolve('./testing/lookaheadPlugin.lua'), 'base64')
  const plugin = `<Processor name="Lookahead" active="1" type="luaproc" unique-id="lookahead" count="1">
    <luaproc><script>${script}</script></luaproc>
  </Processor>`
  editProjectFile(projectFile, new RegExp(`<Route [^>]*name="${routeName}"[^>]*>`), `$&${plugin}`)
}

it('renders a selected track without the other tracks of its bus', async () => {
  const tracks = [HORN, TUBA].map((track) => ({ ...track, outputs: ['Brass'] }))
  const projectFile = await createSavedProject({ name: 'Cue', tracks, buses: [{ name: 'Brass' }] })

  const stem = await bounceSelectedTrack(projectFile)

  expect(findTones(stem, TONES_HZ)).toEqual([HORN.toneHz])
})

it('follows a VCA’s level', async () => {
  const projectFile = await createSavedProject(
    { name: 'Cue', tracks: [HORN, TUBA] },
    `local vca = Session:vca_manager():create_vca(1, "Brass"):front()
     for track in Session:get_tracks():iter() do track:to_slavable():assign(vca) end
     Session:set_control(vca:gain_control(), 0.5, PBD.GroupControlDisposition.NoGroup)`,
  )

  const stem = await bounceSelectedTrack(projectFile)

  expect(measureTone(stem, HORN.toneHz)).toBeCloseTo(TONE_AMPLITUDE / 2, 3)
})

it('follows mute automation', async () => {
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [HORN] })
  const muteAfterOneSecond = '$1state="Play"><events>a0 0\na282240000 1\n</events></AutomationList>'
  const hornMuteList = /(<Route [^>]*name="Horn".*?automation-id="mute".*?)state="Off"\/>/s
  editProjectFile(projectFile, hornMuteList, muteAfterOneSecond)

  const { samples, sampleRate } = await bounceSelectedTrack(projectFile)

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

it('compensates the latency of plug-ins on a bus and on the master', async () => {
  const tracks = [{ ...HORN, outputs: ['Brass'] }, TUBA]
  const projectFile = await createSavedProject({ name: 'Cue', tracks, buses: [{ name: 'Brass' }] })
  const mixWithoutLatency = await exportReferenceMix(projectFile)
  insertLookaheadPlugin(projectFile, 'Brass')
  insertLookaheadPlugin(projectFile, 'Master')
  await saveInArdour(projectFile, 'assert(Session:route_by_name("Brass"):signal_latency() > 0)')

  const { readOutput } = await bounceFromPhone(projectFile)

  const stems = ['Cue_Brass.wav', 'Cue_Direct.wav'].map(readOutput)
  expect(measureResidual(mixWithoutLatency, stems)).toBeLessThan(1e-5)
  expect(measureResidual(mixWithoutLatency, [readOutput('Cue_Full Mix.wav')])).toBeLessThan(1e-5)
})

it('ignores the latency of a plug-in in the monitor section', async () => {
  const tracks = [{ ...HORN, outputs: ['Brass'] }]
  const projectFile = await createSavedProject({ name: 'Cue', tracks, buses: [{ name: 'Brass' }] })
  const mixWithoutLatency = await exportReferenceMix(projectFile)
  await saveInArdour(projectFile, 'ARDOUR.config():set_use_monitor_bus(true)')
  insertLookaheadPlugin(projectFile, 'Brass')
  insertLookaheadPlugin(projectFile, 'Monitor')
  await saveInArdour(projectFile, 'assert(Session:monitor_out():signal_latency() > 0)')

  const stem = await bounceSelectedTrack(projectFile)

  expect(measureResidual(mixWithoutLatency, [stem])).toBeLessThan(1e-5)
})
