export type PluginSpec = {
  name: string
  /** The LV2 URI. */
  uri: string
  /** Control values by port symbol. */
  controls?: Record<string, number>
  /** The name of the route that feeds the plug-in's sidechain. */
  sidechainSource?: string
}

type RouteSpec = {
  name: string
  /** The names of the routes that the main output is connected to. Defaults to the master. */
  outputs?: string[]
  /** The names of the buses that receive a post-fader send. */
  sends?: string[]
  plugins?: PluginSpec[]
  isMuted?: boolean
  isSoloed?: boolean
  isInactive?: boolean
  isSelected?: boolean
}

export type TrackSpec = RouteSpec & {
  /** Gives the track an audio region with a sine tone. */
  toneHz?: number
  /** Makes it a MIDI track with a region that holds this note. */
  midiNote?: number
  /** An absolute path outside the project for the region's audio file. */
  externalFile?: string
}

export type ProjectSpec = {
  name: string
  tracks: TrackSpec[]
  buses?: RouteSpec[]
  masterPlugins?: PluginSpec[]
  sampleRate?: number
  /** The session's start and end markers. `null` leaves them out. */
  rangeSeconds?: [start: number, end: number] | null
}

export const REGION_SECONDS = 2

const TRACKS_PER_BUS = 40

/** An orchestral template: sections of 40 instrument tracks that share one reverb. */
export function createTemplateSpec(trackCount: number): ProjectSpec {
  const getBusName = (busIndex: number) => `Section ${busIndex + 1}`
  return {
    name: 'Template',
    tracks: Array.from({ length: trackCount }, (_, index) => ({
      name: `Instrument ${index + 1}`,
      midiNote: 36 + (index % 48),
      plugins: [{ name: 'ACE Reasonable Synth', uri: 'https://community.ardour.org/node/7596' }],
      outputs: [getBusName(Math.floor(index / TRACKS_PER_BUS))],
      sends: ['Reverb'],
    })),
    buses: [
      ...Array.from({ length: Math.ceil(trackCount / TRACKS_PER_BUS) }, (_, index) => ({
        name: getBusName(index),
      })),
      { name: 'Reverb', plugins: [{ name: 'ACE Reverb', uri: 'urn:ardour:a-reverb' }] },
    ],
  }
}
