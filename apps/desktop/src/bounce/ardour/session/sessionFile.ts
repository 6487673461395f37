import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'
import { BounceError } from '../../bounceEngine'
import { findElements, parseXml, type XmlElement } from './xml'

const MAX_FILE_MEGABYTES = 200
/** Ardour 6 introduced the playlist ids by which a track's regions are found. */
const MIN_FORMAT_VERSION = 6000

export type SessionFile = {
  path: string
  text: string
  savedAt: Date
  /** The major version of the Ardour that last saved the file. */
  ardourVersion: number | undefined
}

export async function readSessionFile(file: string): Promise<SessionFile> {
  const throwReadError = (cause: NodeJS.ErrnoException): never => {
    const code = cause.code === 'ENOENT' ? 'projectNotFound' : 'projectUnreadable'
    throw new BounceError({ code, params: { path: file, reason: cause.code ?? '' } }, { cause })
  }
  const fileName = path.basename(file)

  const stats = await stat(file).catch(throwReadError)
  if (!stats.isFile()) throw new BounceError({ code: 'projectNotArdour', params: { fileName } })
  if (stats.size > MAX_FILE_MEGABYTES * 1_000_000) {
    const params = { fileName, maxMegabytes: MAX_FILE_MEGABYTES }
    throw new BounceError({ code: 'projectTooLarge', params })
  }

  const text = await readFile(file, 'utf8').catch(throwReadError)
  const [, version] = /modified-with=["']Ardour (\d+)/.exec(text) ?? []
  const ardourVersion = version ? Number(version) : undefined
  return { path: file, text, savedAt: stats.mtime, ardourVersion }
}

/**
 * Empty cue slots and automation lanes hold over half of a project's attributes, and no check reads
 * them. Spaces replace them, so that every other element keeps its indexes.
 */
function blankUnusedElements(text: string): string {
  return text.replace(/<(?:Trigger|AutomationList) [^<>]*\/>/g, ({ length }) => ' '.repeat(length))
}

/** Returns the `Session` element. */
export function parseSessionFile(file: Pick<SessionFile, 'path' | 'text'>): XmlElement {
  const params = { fileName: path.basename(file.path) }
  let document: XmlElement
  try {
    document = parseXml(blankUnusedElements(file.text))
  } catch (cause) {
    const isSession = file.text === '' || /<Session\s/.test(file.text)
    throw new BounceError(
      { code: isSession ? 'projectDamaged' : 'projectNotArdour', params },
      { cause },
    )
  }

  const [root] = findElements(document, 'Session')
  if (!root || findElements(root, 'Routes').length === 0) {
    throw new BounceError({ code: 'projectNotArdour', params })
  }
  if (parseInt(root.attributes.version ?? '0') < MIN_FORMAT_VERSION) {
    throw new BounceError({ code: 'projectTooOld', params })
  }
  if (!(Number(root.attributes['sample-rate']) > 0)) {
    throw new BounceError({ code: 'projectDamaged', params })
  }
  return root
}
