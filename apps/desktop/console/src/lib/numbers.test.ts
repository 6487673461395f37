import { formatReading, parseNumber } from './numbers'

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

it('shows a reading that rounds to zero without a sign', () => {
  expect(formatReading(-0.001, 'en')).toBe('0.00')
})
