import { normalizePairingCode } from './pairingCode'

it.each(['123456', '123 456', '123-456', ' 123456\n', '１２３４５６', '1234567'])(
  'reads %j as 123456',
  (text) => {
    expect(normalizePairingCode(text)).toBe('123456')
  },
)

it('keeps leading zeros', () => {
  expect(normalizePairingCode('001 234')).toBe('001234')
})
