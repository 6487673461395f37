import { generatePairingCode } from './generatePairingCode'

it('always gives six digits', () => {
  const codes = Array.from({ length: 1_000 }, generatePairingCode)

  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([])
})

it('varies the code', () => {
  const codes = new Set(Array.from({ length: 1_000 }, generatePairingCode))

  expect(codes.size).toBeGreaterThan(900)
})
