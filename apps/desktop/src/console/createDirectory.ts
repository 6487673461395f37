import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { RESERVED_CHARACTERS_PATTERN } from '../bounce/fileNamePattern'

export type CreationError = 'emptyName' | 'invalidName' | 'notCreated'

/** Succeeds too if the directory already exists. */
export async function createDirectory(
  parentDirectory: string,
  typedName: string,
): Promise<{ directory: string } | { error: CreationError }> {
  const name = typedName.trim()
  if (name === '') return { error: 'emptyName' }
  // A leading dot hides a directory, and `..` leaves `parentDirectory`.
  if (name.startsWith('.') || name.match(RESERVED_CHARACTERS_PATTERN)) {
    return { error: 'invalidName' }
  }

  const directory = path.join(parentDirectory, name)
  try {
    await mkdir(directory, { recursive: true })
    return { directory }
  } catch {
    return { error: 'notCreated' }
  }
}
