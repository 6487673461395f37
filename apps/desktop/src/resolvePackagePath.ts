import path from 'node:path'

/** Resolves a path below `apps/desktop`. Unlike `__dirname`, it is the same in source and bundle. */
export function resolvePackagePath(relativePath: string): string {
  return path.join(path.dirname(require.resolve('@levare/desktop/package.json')), relativePath)
}
