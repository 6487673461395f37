import fc from 'fast-check'
import { createRoutingSearch, splitByMatches } from './routingSearch'

const ENTRIES = [
  { source: 'Flöte 1', destination: 'Woodwinds', outputName: 'Cue_Winds.wav' },
  { source: 'Flo\u0308te 2', destination: 'Woodwinds', outputName: 'Cue_Winds.wav' },
  { source: "Viola d'amore (solo)", destination: 'Strings', outputName: 'Cue_Strings.wav' },
  { source: 'Große Trommel *', destination: 'Percussion', outputName: 'Cue_Drums.wav' },
]

describe('createRoutingSearch', () => {
  it.each([
    ['flote', [0, 1]],
    ['  FLÖTE ', [0, 1]],
    ['flo\u0308te 1', [0]],
    ['percussion', [3]],
    ['drums.wav', [3]],
    ['grosse', [3]],
    ['d’amore', [2]],
    ['(', [2]],
    ['*', [3]],
    ['.*', []],
    ['1 woodwinds', []],
    [' ', [0, 1, 2, 3]],
  ])('finds for %j the rows %j', (query, expectedIndexes) => {
    const searchRouting = createRoutingSearch(ENTRIES)

    expect(searchRouting(query)).toEqual(expectedIndexes.map((index) => ENTRIES[index]))
  })
})

describe('splitByMatches', () => {
  it.each([
    ['Violins I', 'viol', '[Viol]ins I'],
    ['Flöte', 'flo', '[Flö]te'],
    ['Flo\u0308te', 'flo', '[Flo\u0308]te'],
    ['Große Trommel', 'trom', 'Große [Trom]mel'],
    ['Große', 's', 'Gro[ß]e'],
    ['🎻 Tam-Tam', 'tam', '🎻 [Tam]-[Tam]'],
    ['Harp', 'x', 'Harp'],
    ['Harp', ' ', 'Harp'],
  ])('marks in %j the query %j as %j', (text, query, expectedText) => {
    const segments = splitByMatches(text, query)

    const parts = segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    expect(parts.join('')).toBe(expectedText)
  })

  it('never changes the text', () => {
    const unit = fc.constantFrom('s', 'ß', 'ö', 'o', '\u0308', 'ﬁ', 'f', 'İ', 'Σ', '🎻', ' ', '한')
    const queries = fc.string({ unit, maxLength: 2 })

    const property = fc.property(fc.string({ unit }), queries, (text, query) => {
      const segments = splitByMatches(text, query)

      expect(segments.map((segment) => segment.text).join('')).toBe(text)
    })

    fc.assert(property, { seed: 1, numRuns: 1_000 })
  })
})
