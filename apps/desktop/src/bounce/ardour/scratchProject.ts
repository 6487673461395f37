import { existsSync } from 'node:fs'
import { copyFile, cp, mkdir } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import type { Session } from './session/session'
import { getMidiCopyName } from './snapshot'

/** Where Ardour keeps the state of LV2 plug-ins and the files that it refers to. */
const PLUGIN_STATE_DIRECTORIES = ['plugins', 'externals']

/**
 * The exporter adds its project to Ardour's ten recent sessions. Reusing the first free name,
 * instead of a random one, keeps bounces from pushing the user's projects off that list.
 */
export async function createScratchDirectory(number = 1): Promise<string> {
  const directory = path.join(tmpdir(), `levare-bounce-${number}`)
  return mkdir(directory, { mode: 0o700 }).then(
    () => directory,
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error
      return createScratchDirectory(number + 1)
    },
  )
}

/** Copies the files that Ardour may rewrite when it loads a project: MIDI and plug-in state. */
export async function copyWritableFiles(session: Session, scratchDirectory: string) {
  const midiDirectory = path.join(scratchDirectory, 'interchange', 'bounce', 'midifiles')
  await mkdir(midiDirectory, { recursive: true })
  for (const source of session.media.sources) {
    if (source.type !== 'midi' || !source.path) continue
    await copyFile(source.path, path.join(midiDirectory, getMidiCopyName(source)))
  }

  for (const name of PLUGIN_STATE_DIRECTORIES) {
    const directory = path.join(session.directory, name)
    if (!existsSync(directory)) continue
    await cp(directory, path.join(scratchDirectory, name), { recursive: true })
  }
}
