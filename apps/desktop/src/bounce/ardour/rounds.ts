import type { BounceKind, RoutingEntry } from '@levare/shared/protocol'
import type { Route } from './session/routes'
import type { Session } from './session/session'
import { collectReachable, type Edge, type SignalGraph } from './session/signalGraph'

const DIRECT_STEM_NAME = 'Direct'
const FULL_MIX_NAME = 'Full Mix'
const NO_DESTINATION = ''

export type Stem = {
  kind: 'stem'
  name: string
  tracks: Route[]
  /** The edges through which `tracks` play in this stem. */
  trackEdges: Edge[]
}

export type Round = Stem | { kind: 'mix'; name: string }

/** Returns the tracks that a job is about, whether or not they reach the master. */
export function getJobTracks({ routes }: Session, kind: BounceKind): Route[] {
  return routes.filter(
    (route) => route.kind === 'track' && (kind === 'mainPresets' || route.isSelected),
  )
}

export function planRounds(session: Session, kind: BounceKind): Round[] {
  const { graph } = session
  const tracks = getJobTracks(session, kind).filter((track) => graph.audibleRoutes.has(track))
  if (kind === 'selection') {
    return tracks.map((track) => ({
      kind: 'stem',
      name: track.name,
      tracks: [track],
      trackEdges: getAudibleEdges(graph, track),
    }))
  }
  const stems = planBusStems(session, tracks)
  return stems.length > 0 ? [...stems, { kind: 'mix', name: FULL_MIX_NAME }] : []
}

/** Returns a row for each stem that a track is in, or one without a file if it is in none. */
export function getRoutingEntries(
  tracks: Route[],
  rounds: Round[],
  fileNames: string[],
): RoutingEntry[] {
  const entriesByTrack = new Map<Route, RoutingEntry[]>()
  rounds.forEach((round, index) => {
    if (round.kind === 'mix') return
    for (const [track, destination] of getDestinations(round)) {
      const entry = { source: track.name, destination, outputName: fileNames[index] ?? '' }
      entriesByTrack.set(track, [...(entriesByTrack.get(track) ?? []), entry])
    }
  })
  return tracks.flatMap(
    (track) =>
      entriesByTrack.get(track) ?? {
        source: track.name,
        destination: NO_DESTINATION,
        outputName: NO_DESTINATION,
      },
  )
}

/** Returns the outputs and sends through which `route` reaches the master, outputs first. */
export function getAudibleEdges(graph: SignalGraph, route: Route): Edge[] {
  const edges = graph
    .getOutgoingEdges(route)
    .filter(({ target }) => graph.audibleRoutes.has(target))
  return ['output', 'send'].flatMap((kind) => edges.filter((edge) => edge.kind === kind))
}

function getDestinations({ trackEdges }: Stem): Map<Route, string> {
  const destinations = new Map<Route, string>()
  for (const { source, target } of trackEdges) {
    if (!destinations.has(source)) destinations.set(source, target.name)
  }
  return destinations
}

/**
 * Gives each edge of each track to exactly one stem, so that the stems sum to the mix: an output
 * to the stem of its bus, and a send to the stem of the track's first output.
 */
function planBusStems({ routes, graph }: Session, tracks: Route[]): Stem[] {
  const buses = ['bus', 'master'].flatMap((kind) => routes.filter((route) => route.kind === kind))
  const edgesByBus = new Map<Route, Edge[]>(buses.map((bus) => [bus, []]))

  for (const track of tracks) {
    let firstBus: Route | undefined
    for (const edge of getAudibleEdges(graph, track)) {
      const nextBus = findNextBus(graph, edge.target)
      firstBus ??= nextBus
      edgesByBus.get(edge.kind === 'output' ? nextBus : firstBus)?.push(edge)
    }
  }

  return [...edgesByBus]
    .filter(([, trackEdges]) => trackEdges.length > 0)
    .map(([bus, trackEdges]) => ({
      kind: 'stem',
      name: bus.kind === 'master' ? DIRECT_STEM_NAME : bus.name,
      tracks: [...new Set(trackEdges.map(({ source }) => source))],
      trackEdges,
    }))
}

/** Skips tracks that are fed by other tracks, such as an instrument shared by MIDI tracks. */
function findNextBus(graph: SignalGraph, start: Route): Route {
  const routes = collectReachable([start], (route) =>
    route.kind === 'track' ? getAudibleEdges(graph, route).map(({ target }) => target) : [],
  )
  return [...routes].find(({ kind }) => kind !== 'track') ?? start
}
