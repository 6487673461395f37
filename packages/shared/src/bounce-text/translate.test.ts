import { createInstance } from 'i18next'
import { germanBounceText } from './de'
import { englishBounceText } from './en'
import { translateBounceMessage, translateValidationLabel } from './translate'

const i18n = createInstance()
i18n.init({
  lng: 'de',
  initAsync: false,
  resources: { de: { translation: { bounceText: germanBounceText, title: 'Einstellungen' } } },
})

const UNKNOWN_KEYS = ['newCheck', '', '__proto__', 'constructor', 'translation:title', '$t(title)']

describe('translateValidationLabel', () => {
  it('translates a known id', () => {
    const label = translateValidationLabel(i18n, { id: 'diskSpace', label: 'Disk space' })

    expect(label).toBe('Speicherplatz')
  })

  it.each(UNKNOWN_KEYS)('returns the host’s label unchanged for the id %p', (id) => {
    expect(translateValidationLabel(i18n, { id, label: 'A $t(title)' })).toBe('A $t(title)')
  })
})

describe('translateBounceMessage', () => {
  it.each([
    [1, 'Harp ist stummgeschaltet und wird nicht zu hören sein.'],
    [1200, '1.200 Spuren sind stummgeschaltet und werden nicht zu hören sein: Harp'],
  ])('uses the language’s plural and number format for a count of %i', (count, expected) => {
    const params = { count, names: 'Harp' }

    expect(translateBounceMessage(i18n, { code: 'tracksMuted', params })).toBe(expected)
  })

  it.each(UNKNOWN_KEYS)('returns the host’s message unchanged for the code %p', (code) => {
    expect(translateBounceMessage(i18n, { code, message: 'A {{b}}' })).toBe('A {{b}}')
  })

  it('returns the host’s message when a parameter is missing', () => {
    const message = translateBounceMessage(i18n, { code: 'tracksMuted', message: 'Harp is muted.' })

    expect(message).toBe('Harp is muted.')
  })

  it.each(['$t(title)', '{{fileName}}', '$&', '<b>'])('keeps the parameter %p as text', (name) => {
    const params = { firstName: name, secondName: 'B', fileName: 'B.wav' }

    const message = translateBounceMessage(i18n, { code: 'outputNameCollision', params })

    expect(message).toContain(`${name} und B ergeben beide B.wav.`)
  })

  it('does not read parameters as i18next options', () => {
    const message = translateBounceMessage(i18n, { code: 'noTracks', params: { lng: 'cimode' } })

    expect(message).toBe(germanBounceText.messages.noTracks)
  })
})

it('has the same placeholders in both languages', () => {
  const getPlaceholders = ({ messages }) =>
    Object.entries(messages).map(([code, text]) => [code, text.match(/\{+\w+\}+/g)?.sort()])

  expect(getPlaceholders(germanBounceText)).toEqual(getPlaceholders(englishBounceText))
})
