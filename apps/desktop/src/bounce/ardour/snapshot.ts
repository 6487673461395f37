import path from 'node:path'
import type { Round, Stem } from './rounds'
import type { MediaSource } from './session/media'
import { findControls, findOutputPorts, findPluginProcessors } from './session/routes'
import type { Session } from './session/session'
import { findElements, renderElement, replaceElements, type XmlElement } from './session/xml'
import { traceStem } from './stemPath'

/** Returns the project's XML, edited so that its master plays `round` from a scratch directory. */
export function renderSnapshot(session: Session, round: Round): string {
  const { root, text, media, routes } = session
  const strips = [
    ...findElements(root, 'Routes', 'Route'),
    ...findElements(root, 'VCAManager', 'VCA'),
  ]
  const removedElements = [
    ...strips.flatMap((strip) => findControls(strip, 'solo')),
    // The exporter would otherwise open the ports of the project's control surfaces.
    ...findElements(root, 'ControlProtocols'),
    // The settings of Ardour's export dialog would otherwise change the output's name.
    ...findElements(root, 'Extra', 'ExportFilename'),
    ...(round.kind === 'stem' ? findElementsOutsideStem(session, round) : []),
  ]

  const replacements = new Map(removedElements.map((element) => [element, '']))
  media.sources.forEach((source) => replacements.set(source.element, renderSource(source)))
  const masterPorts = routes.filter(({ kind }) => kind === 'master').flatMap(findOutputPorts)
  masterPorts.forEach((port) => replacements.set(port, renderMasterPort(port)))
  return replaceElements(text, replacements)
}

/** The name of a MIDI source's copy in the scratch directory. */
export function getMidiCopyName({ element }: MediaSource): string {
  return path.basename(`${element.attributes.id}.mid`)
}

/** Unused routes are removed instead of muted, so their instruments are not even loaded. */
function findElementsOutsideStem({ routes, graph }: Session, stem: Stem): XmlElement[] {
  const { signalRoutes, keyRoutes, edges } = traceStem(graph, stem)
  const stemTracks = new Set(stem.tracks)
  const unusedRoutes = routes.filter((route) => !signalRoutes.has(route) && !keyRoutes.has(route))
  const unusedEdges = graph.edges.filter((edge) => !edges.has(edge))
  const passThroughRoutes = [...signalRoutes].filter((route) => !stemTracks.has(route))
  return [
    ...[...unusedRoutes, ...unusedEdges].map(({ element }) => element),
    ...passThroughRoutes.flatMap(({ regions }) => regions),
    ...routes.filter(({ kind }) => kind === 'master').flatMap(findPluginProcessors),
  ]
}

/**
 * Ardour compensates the latency of a bus only if its signal reaches a playback port. The export
 * script must not make this connection: changing one while the engine runs can crash Ardour.
 */
function renderMasterPort({ attributes }: XmlElement): string {
  const connection = renderElement('Connection', { other: 'system:playback_1' })
  return renderElement('Port', attributes, connection)
}

/** Audio is read in place, as an external file without the flags that allow writing or deleting. */
function renderSource(source: MediaSource): string {
  const { attributes } = source.element
  return source.type === 'audio'
    ? renderElement('Source', { ...attributes, origin: source.path ?? '', flags: '' })
    : renderElement('Source', { ...attributes, name: getMidiCopyName(source) })
}
