import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { measureTone } from './testing/audio'
import {
  BOUNCE_TIMEOUT_MS,
  bounceSelectedTrack,
  createSavedProject,
  editProjectFile,
} from './testing/bounceFixture'

const LEAD = { name: 'Lead', midiNote: 81, isSelected: true }
const LEAD_HZ = 880
const SAMPLER_URI = 'urn:ardour:a-fluidsynth'
const SAMPLER_STATE = `<> a <http://lv2plug.in/ns/ext/presets#Preset> ;
  <http://lv2plug.in/ns/lv2core#appliesTo> <${SAMPLER_URI}> ;
  <http://lv2plug.in/ns/ext/state#state> [
    <${SAMPLER_URI}:sf2file> <file:///usr/share/sounds/sf2/TimGM6mb.sf2>
  ] .`

jest.setTimeout(BOUNCE_TIMEOUT_MS)

function addSamplerState(projectFile: string) {
  const [, pluginId] = /<Processor id="(\d+)"[^>]*type="lv2"/.exec(
    readFileSync(projectFile, 'utf8'),
  )
  const stateDirectory = path.join(path.dirname(projectFile), 'plugins', pluginId, 'sampler')
  mkdirSync(stateDirectory, { recursive: true })
  writeFileSync(path.join(stateDirectory, 'state.ttl'), SAMPLER_STATE)
  editProjectFile(projectFile, /<lv2 [^>]*>/, '<lv2 state-dir="sampler">')
}

it('renders a sampler whose sound is saved in the project’s plug-in state', async () => {
  const plugins = [{ name: 'Sampler', uri: SAMPLER_URI }]
  const projectFile = await createSavedProject({ name: 'Cue', tracks: [{ ...LEAD, plugins }] })
  addSamplerState(projectFile)

  const stem = await bounceSelectedTrack(projectFile)

  expect(measureTone(stem, LEAD_HZ)).toBeGreaterThan(0.001)
})

it('renders a MIDI track through an instrument on a MIDI bus', async () => {
  const projectFile = await createSavedProject(
    { name: 'Cue', tracks: [{ ...LEAD, outputs: [] }] },
    `local synth = ARDOUR.LuaAPI.new_plugin_info("ACE Reasonable Synth", ARDOUR.PluginType.LV2)
     local flag, order = ARDOUR.PresentationInfo.Flag.MidiBus, ARDOUR.PresentationInfo.max_order
     local bus = Session:new_midi_route(nil, 1, "Rack", true, synth, nil, flag, order):front()
     Session:route_by_name("Lead"):output():midi(0):connect(bus:input():midi(0):name())`,
  )

  const stem = await bounceSelectedTrack(projectFile)

  expect(measureTone(stem, LEAD_HZ)).toBeGreaterThan(0.001)
})
