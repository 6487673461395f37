import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { escapeAttribute } from '@levare/desktop/src/bounce/ardour/session/xml'
import { encodeMidiFile, encodeWav } from './mediaFiles'
import { REGION_SECONDS, type ProjectSpec, type TrackSpec } from './projectSpec'
import {
  getDataType,
  getPlaylistId,
  getRegionId,
  getSourceId,
  renderList,
  renderRoute,
  type PortConnections,
  type RouteModel,
} from './routeXml'

export const TONE_AMPLITUDE = 0.1

const DEFAULT_SAMPLE_RATE = 48_000
const SUPERCLOCKS_PER_SECOND = 282_240_000
const IDS_PER_ROUTE = 1_000

/**
 * Writes an Ardour 7 project and its media into `parentDirectory`, without needing Ardour.
 * Returns the path of the `.ardour` file. For any track count, pass `createTemplateSpec(count)`.
 */
export async function writeArdourProject(
  parentDirectory: string,
  spec: ProjectSpec,
): Promise<string> {
  const projectDirectory = path.join(parentDirectory, spec.name)
  const mediaDirectory = path.join(projectDirectory, 'interchange', spec.name)
  await mkdir(path.join(mediaDirectory, 'audiofiles'), { recursive: true })
  await mkdir(path.join(mediaDirectory, 'midifiles'), { recursive: true })

  for (const route of createRouteModels(spec).filter(hasRegion)) {
    const file = path.join(mediaDirectory, `${getDataType(route)}files`, getMediaFileName(route))
    await writeFile(route.externalFile ?? file, encodeMedia(route, spec.sampleRate))
  }

  const projectFile = path.join(projectDirectory, `${spec.name}.ardour`)
  await writeFile(projectFile, renderSession(spec))
  return projectFile
}

export function renderSession(spec: ProjectSpec): string {
  const { sampleRate = DEFAULT_SAMPLE_RATE, rangeSeconds = [0, REGION_SECONDS] } = spec
  const routes = createRouteModels(spec)
  const routeIds = new Map(routes.map(({ name, id }) => [name, id]))
  const connections = connectPorts(routes)
  const tracks = routes.filter(({ flag }) => flag.endsWith('Track'))
  const selectedRoutes = routes.filter(({ isSelected }) => isSelected)

  return `<?xml version="1.0" encoding="UTF-8"?>
<Session version="7002" name="${escapeAttribute(spec.name)}" sample-rate="${sampleRate}" session-range-is-free="0" id-counter="${(routes.length + 1) * IDS_PER_ROUTE}" name-counter="1" event-counter="0" vca-counter="1">
  <ProgramVersion created-with="Ardour 7.3.0" modified-with="Ardour 7.3.0"/>
  <Config>
    <Option name="native-file-data-format" value="FormatFloat"/>
    <Option name="audio-search-path" value=""/>
  </Config>
  <Metadata/>
  <Sources>${renderList(tracks.filter(hasRegion), renderSource)}</Sources>
  <Regions/>
  <Selection>${renderList(selectedRoutes, ({ id }) => `<StripableAutomationControl stripable="${id}" control="0" order="${id}"/>`)}</Selection>
  <Locations>${rangeSeconds ? `<Location id="1" name="session" start="${formatTime(rangeSeconds[0])}" end="${formatTime(rangeSeconds[1])}" flags="IsSessionRange" locked="0"/>` : ''}</Locations>
  <Bundles/>
  <VCAManager/>
  <Routes>${indentLines(renderList(routes, (route) => renderRoute(route, routeIds, connections)))}</Routes>
  <Playlists>${renderList(tracks, renderPlaylist)}</Playlists>
  <UnusedPlaylists/>
  <RouteGroups/>
  <TempoMap superclocks-per-second="${SUPERCLOCKS_PER_SECOND}">
    <Tempos><Tempo npm="120" enpm="120" note-type="4" type="Tempo::Constant" active="1" locked-to-meter="0" continuing="0" sclock="0" quarters="0:0" bbt="1|1|0" omega="0"/></Tempos>
    <Meters><Meter note-value="4" divisions-per-bar="4" sclock="0" quarters="0:0" bbt="1|1|0"/></Meters>
    <MusicTimes/>
  </TempoMap>
</Session>
`
}

function createRouteModels({ tracks, buses = [], masterPlugins }: ProjectSpec): RouteModel[] {
  const getTrackFlag = (track: TrackSpec) => (track.midiNote ? 'MidiTrack' : 'AudioTrack')
  const routes: (TrackSpec & Pick<RouteModel, 'flag'>)[] = [
    { name: 'Master', flag: 'MasterOut', outputs: [], plugins: masterPlugins },
    ...tracks.map((track) => ({ ...track, flag: getTrackFlag(track) }) as const),
    ...buses.map((bus) => ({ ...bus, flag: 'AudioBus' }) as const),
  ]
  return routes.map((route, index) => ({
    outputs: ['Master'],
    ...route,
    id: (index + 1) * IDS_PER_ROUTE,
  }))
}

function connectPorts(routes: RouteModel[]): PortConnections {
  const connections: PortConnections = new Map()
  const addConnection = (outputPort: string, inputPort: string) => {
    connections.set(outputPort, [...(connections.get(outputPort) ?? []), inputPort])
    connections.set(inputPort, [...(connections.get(inputPort) ?? []), outputPort])
  }
  for (const { name, outputs, plugins = [] } of routes) {
    for (const output of outputs) {
      addConnection(`${name}/audio_out 1`, `${output}/audio_in 1`)
      addConnection(`${name}/audio_out 2`, `${output}/audio_in 2`)
    }
    for (const { sidechainSource } of plugins) {
      if (sidechainSource) addConnection(`${sidechainSource}/audio_out 1`, `SC ${name}/audio_in 1`)
    }
  }
  return connections
}

function renderSource(track: RouteModel): string {
  return `<Source name="${escapeAttribute(getMediaFileName(track))}" type="${getDataType(track)}" flags="" id="${getSourceId(track)}" channel="0" origin="${escapeAttribute(track.externalFile ?? '')}" gain="1"/>`
}

function renderPlaylist(track: RouteModel): string {
  const name = escapeAttribute(track.name)
  const type = getDataType(track)
  // A MIDI region is measured in ticks: 1,920 a beat, at two beats a second.
  const extent =
    type === 'midi'
      ? `start="b0" length="b${REGION_SECONDS * 2 * 1_920}@b0"`
      : `start="a0" length="${formatTime(REGION_SECONDS)}@a0" channels="1"`
  const sourceId = getSourceId(track)
  const region = `<Region name="${name}" id="${getRegionId(track)}" type="${type}" ${extent} muted="0" opaque="1" source-0="${sourceId}" master-source-0="${sourceId}"/>`
  return `<Playlist id="${getPlaylistId(track)}" name="${name}" type="${type}" orig-track-id="${track.id}" frozen="0">${hasRegion(track) ? region : ''}</Playlist>`
}

function encodeMedia({ midiNote, toneHz = 0 }: TrackSpec, sampleRate = DEFAULT_SAMPLE_RATE) {
  if (midiNote) return encodeMidiFile(midiNote)
  return encodeWav({
    sampleRate,
    bitDepth: 32,
    frameCount: REGION_SECONDS * sampleRate,
    getSample: (seconds) => TONE_AMPLITUDE * Math.sin(2 * Math.PI * toneHz * seconds),
  })
}

function getMediaFileName({ name, midiNote, externalFile }: TrackSpec): string {
  if (externalFile) return path.basename(externalFile)
  return `${name.replace(/[^\w ]/g, '_')}.${midiNote ? 'mid' : 'wav'}`
}

function hasRegion({ toneHz, midiNote }: TrackSpec): boolean {
  return toneHz !== undefined || midiNote !== undefined
}

function formatTime(seconds: number): string {
  return `a${Math.round(seconds * SUPERCLOCKS_PER_SECOND)}`
}

function indentLines(xml: string): string {
  return xml.replaceAll('\n', '\n      ')
}
