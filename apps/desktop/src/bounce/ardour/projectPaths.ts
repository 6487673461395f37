import { stat } from 'node:fs/promises'
import path from 'node:path'
import { parseUserPath } from '../../parseUserPath'
import { BounceError } from '../bounceEngine'
import type { BounceSettings } from '../bounceSettings'

/** A project's directory stands for the `.ardour` file of the same name inside it. */
export async function resolveProjectFile(settings: BounceSettings): Promise<string> {
  if (!settings.projectFile) throw new BounceError({ code: 'projectNotChosen' })

  const projectPath = path.resolve(parseUserPath(settings.projectFile))
  const stats = await stat(projectPath).catch(() => undefined)
  return stats?.isDirectory()
    ? path.join(projectPath, `${path.basename(projectPath)}.ardour`)
    : projectPath
}

/** A relative `exportDirectory` is inside the project's directory. */
export async function resolveExportDirectory(settings: BounceSettings): Promise<string> {
  const directory = parseUserPath(settings.exportDirectory) || 'export'
  if (path.isAbsolute(directory)) return path.resolve(directory)
  return path.resolve(path.dirname(await resolveProjectFile(settings)), directory)
}
