import path from 'node:path'
import { readExportRange, type ExportRange } from './exportRange'
import { createMediaIndex, type MediaIndex } from './media'
import { findOutputPorts, readRoutes, type Route } from './routes'
import { parseSessionFile, type SessionFile } from './sessionFile'
import { createSignalGraph, type SignalGraph } from './signalGraph'
import type { XmlElement } from './xml'

/** What a bounce needs to know of a saved project, which Ardour calls a session. */
export type Session = {
  name: string
  directory: string
  text: string
  root: XmlElement
  sampleRate: number
  /** The number of the master's audio outputs. */
  channelCount: number
  range: ExportRange | undefined
  routes: Route[]
  graph: SignalGraph
  media: MediaIndex
}

export function loadSession(file: Pick<SessionFile, 'path' | 'text'>): Session {
  const { name, dir: directory } = path.parse(file.path)
  const root = parseSessionFile(file)
  const routes = readRoutes(root)
  const masterPorts = routes.filter(({ kind }) => kind === 'master').flatMap(findOutputPorts)
  return {
    name,
    directory,
    text: file.text,
    root,
    sampleRate: Number(root.attributes['sample-rate']),
    channelCount: masterPorts.filter(({ attributes }) => attributes.type === 'audio').length,
    range: readExportRange(root),
    routes,
    graph: createSignalGraph(routes),
    media: createMediaIndex(root, directory),
  }
}

export function estimateFileBytes(session: Session, bitDepth: number): number {
  const { range, sampleRate, channelCount } = session
  return (range?.durationSeconds ?? 0) * sampleRate * channelCount * (bitDepth / 8)
}
