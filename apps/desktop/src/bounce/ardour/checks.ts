import type { BounceKind } from '@levare/shared/protocol'
import type { ValidationResult } from '../bounceEngine'
import { MAX_WAV_BYTES } from '../output/wavFile'
import { createListResult } from '../validationResults'
import type { ArdourInstallation } from './installation'
import type { Round } from './rounds'
import { getRequiredPlugins, type Route } from './session/routes'
import type { Session } from './session/session'

export function checkInstallation(
  installation: ArdourInstallation | undefined,
  projectVersion = 0,
): ValidationResult {
  if (!installation) return { id: 'daw', status: 'fail', code: 'ardourMissing' }
  if (installation.majorVersion < projectVersion) {
    const params = { projectVersion, installedVersion: installation.majorVersion }
    return { id: 'daw', status: 'fail', code: 'ardourTooOld', params }
  }
  return { id: 'daw', status: 'pass', code: 'ardourFound' }
}

export function checkRange({ range }: Session, fileBytes: number): ValidationResult {
  if (!range) return { id: 'range', status: 'fail', code: 'rangeMissing' }
  if (fileBytes > MAX_WAV_BYTES) {
    const params = { minutes: Math.round(range.durationSeconds / 60) }
    return { id: 'range', status: 'fail', code: 'rangeTooLong', params }
  }
  return { id: 'range', status: 'pass' }
}

export function checkTracks(kind: BounceKind, tracks: Route[], rounds: Round[]): ValidationResult {
  const id = kind === 'selection' ? 'selection' : 'tracks'
  if (rounds.length > 0) return { id, status: 'pass' }
  const isSelectionEmpty = kind === 'selection' && tracks.length === 0
  return { id, status: 'fail', code: isSelectionEmpty ? 'nothingSelected' : 'noTracks' }
}

export function checkMedia({ media }: Session, routes: Route[]): ValidationResult {
  const names = routes.flatMap((route) =>
    media
      .getRegionSources(route.regions)
      .filter((source) => !source.path)
      .map((source) => `${source.fileName} (${route.name})`),
  )
  return createListResult({ id: 'media', status: 'fail', code: 'mediaMissing' }, names)
}

export function checkPlugins(routes: Route[], installedIds?: Set<string>): ValidationResult {
  const names = routes.flatMap((route) =>
    getRequiredPlugins(route)
      .filter((plugin) => !installedIds?.has(plugin.uniqueId))
      .map((plugin) => `${plugin.name} (${route.name})`),
  )
  if (names.length > 0 && !installedIds) {
    return { id: 'plugins', status: 'warn', code: 'pluginsUnchecked' }
  }
  return createListResult({ id: 'plugins', status: 'fail', code: 'pluginsMissing' }, names)
}

/** The master's mute silences every file, although a stem bypasses its plug-ins. */
export function checkMutes({ routes }: Session, renderedRoutes: Route[]): ValidationResult {
  const names = routes
    .filter(({ isMuted }) => isMuted)
    .filter((route) => route.kind === 'master' || renderedRoutes.includes(route))
    .map(({ name }) => name)
  return createListResult({ id: 'mutedTracks', status: 'warn', code: 'tracksMuted' }, names)
}

export function checkSolos(routes: Route[]): ValidationResult {
  const names = routes.filter(({ isSoloed }) => isSoloed).map(({ name }) => name)
  return createListResult({ id: 'soloedTracks', status: 'warn', code: 'tracksSoloed' }, names)
}

/** Sidechain keys and a template's empty, deactivated tracks are left out on purpose. */
export function checkRouting({ graph }: Session, tracks: Route[]): ValidationResult {
  const names = tracks
    .filter((track) => !graph.audibleRoutes.has(track))
    .filter((track) => track.isActive || track.regions.length > 0)
    .filter((track) => !graph.getOutgoingEdges(track).some(({ kind }) => kind === 'sidechain'))
    .map(({ name }) => name)
  return createListResult({ id: 'routing', status: 'warn', code: 'tracksUnrouted' }, names)
}
