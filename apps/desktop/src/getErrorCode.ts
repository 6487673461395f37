/** Returns the code of a Node system error, such as `ENOENT`, or the text of any other error. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error
  return String(hasCode ? error.code : error)
}
