import { constants, existsSync } from 'node:fs'
import { access, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { BounceError, type ValidationResult } from '../bounceEngine'

const BYTES_PER_MEGABYTE = 1_000_000

/** A directory that cannot be listed counts as empty; `checkExportDirectory` reports it. */
export function listFileNames(directory: string): Promise<string[]> {
  return readdir(directory).catch(() => [])
}

/** Passes if `directory` can be written to or created. Creates nothing. */
export async function checkExportDirectory(directory: string): Promise<ValidationResult> {
  const id = 'exportDirectory'
  return (await isWritableDirectory(findExistingAncestor(directory)))
    ? { id, status: 'pass' }
    : { id, status: 'fail', code: 'directoryNotWritable', params: { path: directory } }
}

export async function checkDiskSpace(
  directory: string,
  requiredBytes: number,
): Promise<ValidationResult> {
  const availableBytes = await statfs(findExistingAncestor(directory)).then(
    ({ bavail, bsize }) => bavail * bsize,
    () => 0,
  )
  if (requiredBytes <= availableBytes) return { id: 'diskSpace', status: 'pass' }

  const params = {
    requiredMegabytes: Math.ceil(requiredBytes / BYTES_PER_MEGABYTE),
    availableMegabytes: Math.floor(availableBytes / BYTES_PER_MEGABYTE),
  }
  return { id: 'diskSpace', status: 'fail', code: 'diskSpaceLow', params }
}

export function assertOutputsAbsent(directory: string, fileNames: string[]) {
  const fileName = fileNames.find((name) => existsSync(path.join(directory, name)))
  if (fileName) throw new BounceError({ code: 'outputExists', params: { fileName } })
}

/** Renames `temporaryFile` to `fileName` in `directory`, unless that file exists. */
export async function publishOutput(temporaryFile: string, directory: string, fileName: string) {
  assertOutputsAbsent(directory, [fileName])
  // `rename` replaces its target, so the name is reserved by an exclusive create first. A hard
  // link would do both at once, but exFAT drives have none.
  const file = path.join(directory, fileName)
  await writeFile(file, '', { flag: 'wx' })
  try {
    await rename(temporaryFile, file)
  } catch (error) {
    await rm(file)
    throw error
  }
}

function findExistingAncestor(directory: string): string {
  const parent = path.dirname(directory)
  return existsSync(directory) || parent === directory ? directory : findExistingAncestor(parent)
}

async function isWritableDirectory(directory: string): Promise<boolean> {
  try {
    await access(directory, constants.R_OK | constants.W_OK | constants.X_OK)
    return (await stat(directory)).isDirectory()
  } catch {
    return false
  }
}
