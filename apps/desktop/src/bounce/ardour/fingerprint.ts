import { createHash } from 'node:crypto'
import { statSync } from 'node:fs'
import type { MediaSource } from './session/media'

/** Changes when `projectText` does, or when one of `sources` is modified or disappears. */
export function computeFingerprint(projectText: string, sources: MediaSource[]): string {
  const hash = createHash('sha256').update(projectText)
  for (const { path = '' } of sources) {
    const stats = statSync(path, { throwIfNoEntry: false })
    hash.update(JSON.stringify([path, stats?.size, stats?.mtimeMs]))
  }
  return hash.digest('hex')
}
