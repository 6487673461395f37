import { formatReading, parseGroupedNumber, parseNumber } from './numbers'

it.each([
  ['0.5', 0.5],
  [' 0,5 ', 0.5],
  ['−.25', -0.25],
  ['+12', 12],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected)
})

it.each(['', '-', '1,2,3', '0x10', '1e3', 'Infinity'])('rejects %j', (text) => {
  expect(parseNumber(text)).toBeNaN()
})

it.each([
  ['12,000', 12_000],
  ['8.192', 8_192],
  ['16 383', 16_383],
  ['1,5', 1.5],
])('parses %j as %d where thousands are grouped', (text, expected) => {
  expect(parseGroupedNumber(text)).toBe(expected)
})

it('shows a reading that rounds to zero without a sign', () => {
  expect(formatReading(-0.001, 'en')).toBe('0.00')
})
