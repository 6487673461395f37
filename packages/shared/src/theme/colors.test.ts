import { darkColors, lightColors } from './colors'

const WCAG_AA_RATIO = 4.5

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'textSubtle', 'primary', 'dangerText', 'success'].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ['text', 'surfaceVariant'],
  ['textMuted', 'surfaceVariant'],
  ['textSubtle', 'surfaceVariant'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onWarning', 'warning'],
]

function computeLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('%s on %s has WCAG AA contrast', (textToken, fillToken) => {
    const luminances = [textToken, fillToken].map((token) => computeLuminance(colors[token]) + 0.05)

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(WCAG_AA_RATIO)
  })
})
