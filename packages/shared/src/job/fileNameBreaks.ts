const ZERO_WIDTH_SPACE = '\u200b'

/** Lets a file name wrap after an underscore, instead of inside a word. */
export function addBreakOpportunities(fileName: string): string {
  return fileName.replaceAll('_', `_${ZERO_WIDTH_SPACE}`)
}
