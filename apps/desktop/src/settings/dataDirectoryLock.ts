import { once } from 'node:events'
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { createServer } from 'node:net'
import path from 'node:path'
import { getErrorCode } from '../getErrorCode'

/**
 * Rejects if another instance uses `dataDirectory`, as each would overwrite the other's settings.
 * The lock file holds its owner's console port, so the lock of a crashed owner expires with that
 * port. Resolves with the function that releases the lock.
 */
export async function lockDataDirectory(dataDirectory: string, consoleUrl: string) {
  const { hostname, port } = new URL(consoleUrl)
  const lockFile = path.join(dataDirectory, 'instance.lock')
  const ownerPort = await readFile(lockFile, 'utf8').catch(() => undefined)
  if (ownerPort && ownerPort !== port && (await isPortInUse(Number(ownerPort), hostname))) {
    throw new Error(
      `Levare Desktop is already running at http://${hostname}:${ownerPort}. Quit it, or choose a directory with --data-dir.`,
    )
  }

  // The settings store reports a directory that cannot be written to.
  const ignoreError = () => {}
  await mkdir(dataDirectory, { recursive: true }).catch(ignoreError)
  await writeFile(lockFile, port).catch(ignoreError)
  return () => rm(lockFile).catch(ignoreError)
}

async function isPortInUse(port: number, address: string): Promise<boolean> {
  const server = createServer()
  try {
    await once(server.listen(port, address), 'listening')
    return false
  } catch (error) {
    return getErrorCode(error) === 'EADDRINUSE'
  } finally {
    server.close()
  }
}
