import { findOutputPorts, type Route } from './routes'
import { findDescendants, findElements, type XmlElement } from './xml'

/**
 * A link from one route to another, as one XML element states it. Ardour saves a connection for
 * each channel and at both of its ends, so two routes usually have several edges.
 */
export type Edge = {
  source: Route
  target: Route
  kind: 'output' | 'send' | 'sidechain'
  /** False if either route or the send is deactivated. */
  isActive: boolean
  element: XmlElement
}

export type SignalGraph = {
  edges: Edge[]
  /** The master, and the routes whose signal reaches it. */
  audibleRoutes: Set<Route>
  /** Returns the active edges that start at `route`. */
  getOutgoingEdges: (route: Route) => Edge[]
  /** Returns the active edges that end at `route`. */
  getIncomingEdges: (route: Route) => Edge[]
}

type Port = {
  route: Route
  role: 'input' | 'sidechain' | 'output' | 'send'
  element: XmlElement
}

export function createSignalGraph(routes: Route[]): SignalGraph {
  const edges = [...readConnections(routes), ...readAuxSends(routes)]
  const outgoingEdges = new Map<Route, Edge[]>(routes.map((route) => [route, []]))
  const incomingEdges = new Map<Route, Edge[]>(routes.map((route) => [route, []]))
  for (const edge of edges.filter(({ isActive }) => isActive)) {
    outgoingEdges.get(edge.source)?.push(edge)
    incomingEdges.get(edge.target)?.push(edge)
  }
  const getOutgoingEdges = (route: Route) => outgoingEdges.get(route) ?? []
  const getIncomingEdges = (route: Route) => incomingEdges.get(route) ?? []

  const audibleRoutes = collectReachable(
    routes.filter(({ kind }) => kind === 'master'),
    (route) =>
      getIncomingEdges(route)
        .filter(({ kind }) => kind !== 'sidechain')
        .map(({ source }) => source),
  )
  return { edges, audibleRoutes, getOutgoingEdges, getIncomingEdges }
}

/** Returns `start` and everything reachable from it, nearest first. Cycles are allowed. */
export function collectReachable<Item>(
  start: Item[],
  getSuccessors: (item: Item) => Item[],
): Set<Item> {
  const items = new Set(start)
  // Iterating a Set also visits the items that are added meanwhile.
  for (const item of items) getSuccessors(item).forEach((next) => items.add(next))
  return items
}

function readConnections(routes: Route[]): Edge[] {
  const ports = routes.flatMap(readPorts)
  const portsByName = new Map(ports.map((port) => [port.element.attributes.name, port]))

  return ports.flatMap((port) =>
    findElements(port.element, 'Connection').flatMap((element) => {
      const otherPort = portsByName.get(element.attributes.other)
      if (!otherPort) return []
      return createEdge(port, otherPort, element) ?? createEdge(otherPort, port, element) ?? []
    }),
  )
}

/** Returns `undefined` unless signal leaves through `from`. */
function createEdge(from: Port, to: Port, element: XmlElement): Edge | undefined {
  if (from.role !== 'output' && from.role !== 'send') return undefined
  return {
    source: from.route,
    target: to.route,
    kind: to.role === 'sidechain' ? to.role : from.role,
    isActive: from.route.isActive && to.route.isActive,
    element,
  }
}

function readPorts(route: Route): Port[] {
  const outputPorts = findOutputPorts(route)
  const sidechainPorts = findElements(route.element, 'Processor', 'Processor', 'IO', 'Port')

  function getRole(io: XmlElement, port: XmlElement): Port['role'] {
    if (io.attributes.direction === 'Output') return outputPorts.includes(port) ? 'output' : 'send'
    return sidechainPorts.includes(port) ? 'sidechain' : 'input'
  }

  return findDescendants(route.element, 'IO').flatMap((io) =>
    findElements(io, 'Port').map((element) => ({ route, role: getRole(io, element), element })),
  )
}

function readAuxSends(routes: Route[]): Edge[] {
  const routesById = new Map(routes.map((route) => [route.id, route]))
  return routes.flatMap((source) =>
    findElements(source.element, 'Processor').flatMap((element) => {
      const { type, target: targetId = '', active } = element.attributes
      const target = routesById.get(targetId)
      if (type !== 'intsend' || !target) return []
      const isActive = active !== '0' && source.isActive && target.isActive
      return { source, target, kind: 'send', isActive, element }
    }),
  )
}
