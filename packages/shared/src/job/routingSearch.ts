import type { RoutingEntry } from '../protocol'

type TextSegment = { text: string; isMatch: boolean }

// Characters that do not decompose, and the quotation marks that iOS substitutes while typing.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
}
const FOLDED_PATTERN = new RegExp(`[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`, 'g')

/** Removes case and accents from `text`. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_PATTERN, (character) => REPLACEMENTS[character] ?? '')
}

/** Returns a function that lists the `entries` with `query` in their source, bus or file name. */
export function createRoutingSearch(entries: RoutingEntry[]): (query: string) => RoutingEntry[] {
  let foldedRows: string[] | undefined

  return function searchRouting(query) {
    const foldedQuery = foldText(query).trim()
    if (foldedQuery === '') return entries

    // Folded at the first keystroke, so that opening the map does not wait for it.
    foldedRows ??= entries.map(({ source, destination, outputName }) =>
      foldText(`${source}\n${destination}\n${outputName}`),
    )
    return entries.filter((_entry, index) => foldedRows?.[index]?.includes(foldedQuery))
  }
}

/** For each code unit of `foldText(text)`, the index in `text` of the character that produced it. */
function mapFoldedIndexes(text: string): number[] {
  const sourceIndexes: number[] = []
  let sourceIndex = 0
  for (const character of text) {
    for (let count = foldText(character).length; count > 0; count--) sourceIndexes.push(sourceIndex)
    sourceIndex += character.length
  }
  return sourceIndexes
}

/** Splits `text` into consecutive segments, marking those that match `query`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const foldedQuery = foldText(query).trim()
  const foldedText = foldText(text)
  let matchIndex = foldedQuery === '' ? -1 : foldedText.indexOf(foldedQuery)
  if (matchIndex === -1) return [{ text, isMatch: false }]

  const sourceIndexes = mapFoldedIndexes(text)
  const segments: TextSegment[] = []
  let segmentStart = 0
  while (matchIndex !== -1) {
    let matchEnd = matchIndex + foldedQuery.length
    // A match that ends inside a character, as "s" does in "ß", covers the whole character.
    while (
      matchEnd < foldedText.length &&
      sourceIndexes[matchEnd] === sourceIndexes[matchEnd - 1]
    ) {
      matchEnd++
    }
    const start = sourceIndexes[matchIndex] ?? text.length
    const end = sourceIndexes[matchEnd] ?? text.length
    segments.push(
      { text: text.slice(segmentStart, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    )
    segmentStart = end
    matchIndex = foldedText.indexOf(foldedQuery, matchEnd)
  }
  segments.push({ text: text.slice(segmentStart), isMatch: false })
  return segments.filter((segment) => segment.text !== '')
}
