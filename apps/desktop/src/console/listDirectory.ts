import { readdir, stat } from 'node:fs/promises'
import { homedir } from 'node:os'
import path from 'node:path'
import { getErrorCode } from '../getErrorCode'
import { parseUserPath } from '../parseUserPath'

const PROJECT_EXTENSION = '.ardour'

const collator = new Intl.Collator(undefined, { numeric: true })

type DirectoryEntry = { name: string; path: string; isDirectory: boolean }

export type DirectoryListing = {
  directory: string
  parentDirectory: string | null
  entries: DirectoryEntry[]
}

export type ListingError = 'notFound' | 'unreadable'

async function readEntry(directory: string, name: string): Promise<DirectoryEntry> {
  const entryPath = path.join(directory, name)
  // `stat` follows symbolic links, and rejects for a broken one.
  const stats = await stat(entryPath).catch(() => undefined)
  return { name, path: entryPath, isDirectory: stats?.isDirectory() ?? false }
}

/** Lists the Ardour projects, then the subdirectories, at `typedPath` or beside the file it names. */
export async function listDirectory(
  typedPath: string,
): Promise<DirectoryListing | { error: ListingError }> {
  try {
    const target = path.resolve(homedir(), parseUserPath(typedPath))
    const directory = (await stat(target)).isDirectory() ? target : path.dirname(target)
    const parentDirectory = path.dirname(directory)
    const names = (await readdir(directory)).filter((name) => !name.startsWith('.'))
    const entries = await Promise.all(
      names.sort(collator.compare).map((name) => readEntry(directory, name)),
    )
    return {
      directory,
      parentDirectory: parentDirectory === directory ? null : parentDirectory,
      entries: [
        ...entries.filter((entry) => !entry.isDirectory && entry.name.endsWith(PROJECT_EXTENSION)),
        ...entries.filter((entry) => entry.isDirectory),
      ],
    }
  } catch (error) {
    return { error: getErrorCode(error) === 'ENOENT' ? 'notFound' : 'unreadable' }
  }
}
