import { getAudibleEdges, type Round, type Stem } from './rounds'
import type { Route } from './session/routes'
import type { Session } from './session/session'
import { collectReachable, type Edge, type SignalGraph } from './session/signalGraph'

/** The part of the mixer that renders one stem. */
type StemPath = {
  /** The stem's tracks, and the routes between them and the master. */
  signalRoutes: Set<Route>
  /** Routes that are not heard, but drive a sidechain on the way. */
  keyRoutes: Set<Route>
  edges: Set<Edge>
}

export function traceStem(graph: SignalGraph, stem: Stem): StemPath {
  const downstreamRoutes = collectReachable(
    stem.trackEdges.map(({ target }) => target),
    (route) => getAudibleEdges(graph, route).map(({ target }) => target),
  )
  const signalRoutes = new Set([...stem.tracks, ...downstreamRoutes])

  // The master's plug-ins are bypassed, so they need no key.
  const sidechainEdges = [...signalRoutes]
    .filter(({ kind }) => kind !== 'master')
    .flatMap((route) => graph.getIncomingEdges(route).filter(({ kind }) => kind === 'sidechain'))
  const getKeySources = (edges: Edge[]) =>
    edges.map(({ source }) => source).filter((source) => !signalRoutes.has(source))
  const keyRoutes = collectReachable(getKeySources(sidechainEdges), (route) =>
    getKeySources(graph.getIncomingEdges(route)),
  )

  const edges = new Set([
    ...stem.trackEdges,
    ...[...downstreamRoutes].flatMap((route) => getAudibleEdges(graph, route)),
    ...sidechainEdges,
    ...[...keyRoutes].flatMap(graph.getIncomingEdges),
  ])
  return { signalRoutes, keyRoutes, edges }
}

/** Returns the routes whose regions or plug-ins affect at least one round, in mixer order. */
export function getRenderedRoutes({ routes, graph }: Session, rounds: Round[]): Route[] {
  const renderedRoutes = new Set(rounds.flatMap((round) => getRoundRoutes(graph, round)))
  return routes.filter((route) => renderedRoutes.has(route))
}

function getRoundRoutes(graph: SignalGraph, round: Round): Route[] {
  if (round.kind === 'mix') {
    const getSources = (route: Route) => graph.getIncomingEdges(route).map(({ source }) => source)
    return [...collectReachable([...graph.audibleRoutes], getSources)]
  }
  const { signalRoutes, keyRoutes } = traceStem(graph, round)
  return [...signalRoutes, ...keyRoutes].filter(({ kind }) => kind !== 'master')
}
