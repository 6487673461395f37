const LAST_SEGMENT_PATTERN = /[^/\\]+$/

/** The last segment of a POSIX or Windows path, or the path itself for a root. */
export function getBaseName(path: string): string {
  return LAST_SEGMENT_PATTERN.exec(path)?.[0] ?? path
}

export function getParentPath(path: string): string {
  return path.replace(LAST_SEGMENT_PATTERN, '')
}
