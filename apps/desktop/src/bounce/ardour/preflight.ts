import type { BounceKind } from '@levare/shared/protocol'
import { toBounceMessage, type JobContext } from '../bounceEngine'
import type { BounceSettings } from '../bounceSettings'
import { checkDiskSpace, checkExportDirectory, listFileNames } from '../output/exportDirectory'
import { checkOutputNames, chooseOutputNames } from '../output/outputNames'
import * as checks from './checks'
import { computeFingerprint } from './fingerprint'
import {
  chooseInstallation,
  findInstallations,
  listInstalledPlugins,
  type ArdourInstallation,
} from './installation'
import { resolveExportDirectory, resolveProjectFile } from './projectPaths'
import type { RunPlan } from './realRun'
import { getJobTracks, getRoutingEntries, planRounds } from './rounds'
import { estimateFileBytes, loadSession } from './session/session'
import { readSessionFile } from './session/sessionFile'
import { getRenderedRoutes } from './stemPath'

export type PreflightRequest = {
  kind: BounceKind
  settings: BounceSettings
  installations?: ArdourInstallation[]
}

/** Reports every validation and the routing map. Writes nothing. */
export async function runPreflight(
  request: PreflightRequest,
  context: JobContext,
): Promise<RunPlan | undefined> {
  const { kind, settings } = request
  const { reportValidation, reportRouting, reportProgress } = context
  const project = await openProject(request, context)
  if (!project) return undefined
  reportProgress({ fraction: 0.5 })

  const { projectFile, session, installation, installedPlugins } = project
  const tracks = getJobTracks(session, kind)
  const rounds = planRounds(session, kind)
  const renderedRoutes = getRenderedRoutes(session, rounds)
  const exportDirectory = await resolveExportDirectory(settings)
  const stemNames = rounds.map(({ name }) => name)
  const fileNames = chooseOutputNames({
    pattern: settings.fileNamePattern,
    projectName: session.name,
    stemNames,
    existingNames: await listFileNames(exportDirectory),
  })
  const fileBytes = estimateFileBytes(session, settings.bitDepth)
  const sources = session.media.getRegionSources(renderedRoutes.flatMap(({ regions }) => regions))
  const fingerprint = computeFingerprint(session.text, sources)

  reportValidation(checks.checkRange(session, fileBytes))
  reportValidation(checks.checkTracks(kind, tracks, rounds))
  reportValidation(checks.checkMedia(session, renderedRoutes))
  reportValidation({ id: 'plugins', status: 'pending' })
  reportValidation(checks.checkMutes(session, renderedRoutes))
  reportValidation(checks.checkSolos(session.routes))
  reportValidation(checks.checkRouting(session, tracks))
  reportValidation(checkOutputNames(stemNames, fileNames))
  reportValidation(await checkExportDirectory(exportDirectory))
  reportValidation(await checkDiskSpace(exportDirectory, fileBytes * rounds.length))
  reportRouting({ entries: getRoutingEntries(tracks, rounds, fileNames), fileNames })
  reportProgress({ fraction: 0.9 })
  reportValidation(checks.checkPlugins(renderedRoutes, await installedPlugins))

  if (!installation) return undefined
  const { command } = installation
  const { bitDepth } = settings
  return { kind, projectFile, fingerprint, command, bitDepth, exportDirectory, fileNames }
}

/** Reports the `daw` and `project` validations. Resolves to `undefined` without a usable project. */
async function openProject(request: PreflightRequest, context: JobContext) {
  const { reportValidation, reportProject, signal } = context
  reportValidation({ id: 'daw', status: 'pending' })
  reportValidation({ id: 'project', status: 'pending' })
  const installations = request.installations ?? (await findInstallations())

  try {
    const file = await readSessionFile(await resolveProjectFile(request.settings))
    const installation = chooseInstallation(installations, file.ardourVersion)
    // Ardour lists its plug-ins while the project is parsed.
    const installedPlugins = installation && listInstalledPlugins(installation, signal)
    const session = loadSession(file)

    reportProject({ projectName: session.name, projectSavedAt: file.savedAt.toISOString() })
    reportValidation(checks.checkInstallation(installation, file.ardourVersion))
    reportValidation({ id: 'project', status: 'pass' })
    return { projectFile: file.path, session, installation, installedPlugins }
  } catch (error) {
    reportValidation(checks.checkInstallation(installations[0]))
    reportValidation({ id: 'project', status: 'fail', ...toBounceMessage(error) })
    return undefined
  }
}
