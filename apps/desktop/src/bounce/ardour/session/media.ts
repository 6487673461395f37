import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { collectReachable } from './signalGraph'
import { findDescendants, findElements, hasFlag, type XmlElement } from './xml'

export type MediaSource = {
  fileName: string
  type: 'audio' | 'midi'
  /** Where Ardour would find the file, or `undefined` if it is missing. */
  path: string | undefined
  element: XmlElement
}

export type MediaIndex = {
  sources: MediaSource[]
  /** Returns the files that `regions` play, including those inside combined regions. */
  getRegionSources: (regions: XmlElement[]) => MediaSource[]
}

export function createMediaIndex(root: XmlElement, projectDirectory: string): MediaIndex {
  const searchPaths = {
    audio: getSearchPath(root, projectDirectory, 'audio'),
    midi: getSearchPath(root, projectDirectory, 'midi'),
  }
  // Ardour deletes the file of a MIDI source without notes.
  const sources = findElements(root, 'Sources', 'Source')
    .filter((element) => !hasFlag(element, 'Empty'))
    .map((element) => locateSource(element, searchPaths))
  const sourcesById = new Map(sources.map((source) => [source.element.attributes.id, source]))

  // The source of a combined region is a playlist of further regions.
  const nestedRegionsById = new Map(
    findDescendants(root, 'NestedSource')
      .flatMap((element) => findElements(element, 'Source'))
      .map((source) => [source.attributes.id, findElements(source, 'Playlist', 'Region')]),
  )

  function getRegionSources(regions: XmlElement[]): MediaSource[] {
    const sourceIds = collectReachable(
      regions.flatMap(getSourceIds),
      (id) => nestedRegionsById.get(id)?.flatMap(getSourceIds) ?? [],
    )
    return [...sourceIds].flatMap((id) => sourcesById.get(id) ?? [])
  }

  return { sources, getRegionSources }
}

function getSourceIds(region: XmlElement): string[] {
  return Object.entries(region.attributes)
    .filter(([key]) => key.startsWith('source-'))
    .map(([, id]) => id)
}

function locateSource(
  element: XmlElement,
  searchPaths: Record<MediaSource['type'], string[]>,
): MediaSource {
  const { name = '', origin = '' } = element.attributes
  const type = element.attributes.type === 'midi' ? 'midi' : 'audio'
  const reference = type === 'audio' && path.isAbsolute(origin) ? origin : name
  const candidates = path.isAbsolute(reference)
    ? [reference]
    : searchPaths[type].map((directory) => path.resolve(directory, reference))
  return { fileName: path.basename(reference), type, path: candidates.find(existsSync), element }
}

function getSearchPath(root: XmlElement, projectDirectory: string, type: MediaSource['type']) {
  // The subdirectory keeps its old name when a project's directory is renamed or copied.
  const interchangeDirectory = path.join(projectDirectory, 'interchange')
  const subdirectories = existsSync(interchangeDirectory) ? readdirSync(interchangeDirectory) : []
  const option = findElements(root, 'Config', 'Option').find(
    ({ attributes }) => attributes.name === `${type}-search-path`,
  )
  return [
    ...subdirectories.map((name) => path.join(interchangeDirectory, name, `${type}files`)),
    ...(option?.attributes.value?.split(path.delimiter).filter(Boolean) ?? []),
  ]
}
