import fc from 'fast-check'
import { bounceSettingsSchema, DEFAULT_BOUNCE_SETTINGS } from './bounceSettings'
import { renderFileName, validateFileNamePattern } from './fileNamePattern'

const VALUES = { project: '3M2', stem: 'Brass', number: 2, date: new Date(2027, 0, 9) }

describe('renderFileName', () => {
  it.each([
    ['{date} {project}_{number}_{stem}', '2027-01-09 3M2_02_Brass.wav'],
    [' { Project }-{STEM} ', '3M2-Brass.wav'],
    ['{stem}.WAV', 'Brass.wav'],
  ])('renders the pattern %p as %p', (pattern, expected) => {
    expect(renderFileName(pattern, VALUES)).toBe(expected)
  })

  it('adds a suffix from version 2', () => {
    expect(renderFileName('{stem}', { ...VALUES, version: 2 })).toBe('Brass_v2.wav')
  })

  it.each([
    ['{project}', '{project}.wav'],
    ['$&', '$&.wav'],
    ['Flo\u0308te', 'Flöte.wav'],
    ['Aux', 'Aux_.wav'],
    ['???', 'Untitled.wav'],
  ])('names the stem %p %p', (stem, expected) => {
    expect(renderFileName('{stem}', { ...VALUES, stem })).toBe(expected)
  })

  it('gives a visible, portable name of at most 255 bytes for any text', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 300, size: 'max' }))

    const property = fc.property(text, text, (project, stem) => {
      const values = { ...VALUES, project, stem, version: 100 }
      const fileName = renderFileName('{stem}{project}{stem}', values)

      expect(fileName).toMatch(/^(?![.\s-])[^<>:"/\\|?*\p{Cc}]+\.wav$/u)
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
    })

    fc.assert(property, { seed: 1 })
  })
})

describe('validateFileNamePattern', () => {
  it.each(['{project}_{stem}', '{Number}'])('accepts %p', (pattern) => {
    expect(validateFileNamePattern(pattern)).toBeUndefined()
  })

  it.each([
    ['', { code: 'patternMissingStem' }],
    ['{project}', { code: 'patternMissingStem' }],
    ['{bus}', { code: 'patternUnknownToken', params: { token: '{bus}' } }],
    ['../{stem}', { code: 'patternInvalidCharacter', params: { character: '/' } }],
    ['{stem', { code: 'patternInvalidCharacter', params: { character: '{' } }],
  ])('names the fault in %p', (pattern, expected) => {
    expect(validateFileNamePattern(pattern)).toEqual(expected)
  })

  it('is enforced by the settings schema', () => {
    const settings = { ...DEFAULT_BOUNCE_SETTINGS, fileNamePattern: '../{stem}' }

    const { error } = bounceSettingsSchema.safeParse(settings)

    expect(error.issues).toMatchObject([{ path: ['fileNamePattern'] }])
  })
})
