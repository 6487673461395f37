import { findDescendants, findElements, hasFlag, type XmlElement } from './xml'

/** Ardour's term for a mixer strip. The monitor section is left out, as no export passes it. */
export type Route = {
  id: string
  name: string
  kind: 'track' | 'bus' | 'master'
  isActive: boolean
  isMuted: boolean
  isSoloed: boolean
  isSelected: boolean
  /** The regions of the playlist in use. */
  regions: XmlElement[]
  element: XmlElement
}

export type Plugin = { uniqueId: string; name: string }

const ROUTE_KINDS_BY_FLAG = [
  ['MasterOut', 'master'],
  ['AudioTrack', 'track'],
  ['MidiTrack', 'track'],
  ['AudioBus', 'bus'],
  ['MidiBus', 'bus'],
  ['FoldbackBus', 'bus'],
] as const

const PLAYBACK_AUTOMATION_STATES = ['Play', 'Touch', 'Latch']

/** Returns the routes in the order of Ardour's mixer. */
export function readRoutes(root: XmlElement): Route[] {
  const playlists = new Map(
    findElements(root, 'Playlists', 'Playlist').map((playlist) => [
      playlist.attributes.id,
      playlist,
    ]),
  )
  // An entry with a `control` is a selected automation lane.
  const selectedIds = new Set(
    findElements(root, 'Selection', 'StripableAutomationControl')
      .filter(({ attributes }) => attributes.control === '0')
      .map(({ attributes }) => attributes.stripable),
  )

  return findElements(root, 'Routes', 'Route')
    .sort((a, b) => getMixerOrder(a) - getMixerOrder(b))
    .flatMap((element) => {
      const { attributes } = element
      const kind = getRouteKind(element)
      if (!kind) return []

      const playlist = playlists.get(attributes['audio-playlist'] ?? attributes['midi-playlist'])
      return {
        id: attributes.id ?? '',
        name: attributes.name ?? '',
        kind,
        isActive: attributes.active !== '0',
        isMuted: isMuted(element),
        isSoloed: findControls(element, 'solo').some(
          (control) => control.attributes['self-solo'] === '1' || isEnabledByVca(control),
        ),
        isSelected: selectedIds.has(attributes.id),
        regions: playlist ? findElements(playlist, 'Region') : [],
        element,
      }
    })
}

export function findControls(strip: XmlElement, name: 'mute' | 'solo'): XmlElement[] {
  return findElements(strip, 'Controllable').filter(({ attributes }) => attributes.name === name)
}

export function findPluginProcessors(route: Route): XmlElement[] {
  return findElements(route.element, 'Processor').filter(
    ({ attributes }) => attributes['unique-id'],
  )
}

/** Returns the enabled plug-ins that must be installed. A Lua plug-in is saved in the project. */
export function getRequiredPlugins(route: Route): Plugin[] {
  const regionPlugins = route.regions.flatMap((region) => findDescendants(region, 'RegionFXPlugin'))
  return [...findPluginProcessors(route), ...regionPlugins]
    .map(({ attributes }) => attributes)
    .filter(({ type, active }) => type !== 'luaproc' && active !== '0')
    .map((attributes) => ({ uniqueId: attributes['unique-id'] ?? '', name: attributes.name ?? '' }))
}

export function findOutputPorts(route: Route): XmlElement[] {
  return findElements(route.element, 'IO')
    .filter(({ attributes }) => attributes.direction === 'Output')
    .flatMap((io) => findElements(io, 'Port'))
}

function getRouteKind(element: XmlElement): Route['kind'] | undefined {
  const [presentation] = findElements(element, 'PresentationInfo')
  return presentation && ROUTE_KINDS_BY_FLAG.find(([flag]) => hasFlag(presentation, flag))?.[1]
}

function getMixerOrder(element: XmlElement): number {
  return Number(findElements(element, 'PresentationInfo')[0]?.attributes.order ?? 0)
}

function isMuted(element: XmlElement): boolean {
  // Under automation, the saved value is only the one at the playhead.
  const isAutomated = findElements(element, 'Automation', 'AutomationList').some(
    ({ attributes, children }) =>
      attributes['automation-id'] === 'mute' &&
      PLAYBACK_AUTOMATION_STATES.includes(attributes.state ?? '') &&
      children.length > 0,
  )
  return findControls(element, 'mute').some(
    (control) => (control.attributes.value === '1' && !isAutomated) || isEnabledByVca(control),
  )
}

function isEnabledByVca(control: XmlElement): boolean {
  return findElements(control, 'masters', 'master').some(({ attributes }) => attributes.yn === '1')
}
