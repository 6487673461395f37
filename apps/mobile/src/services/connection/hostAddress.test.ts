import fc from 'fast-check'
import { formatSocketUrl, parseHostEndpoint } from './hostAddress'

describe('parseHostEndpoint', () => {
  it.each([
    [' 192.168.1.20 ', '192.168.1.20', 9473],
    ['192,168,1,20', '192.168.1.20', 9473],
    ['192. 168. 1. 20', '192.168.1.20', 9473],
    ['192.168.001.020', '192.168.1.20', 9473],
    ['１９２．１６８．１．２０', '192.168.1.20', 9473],
    ['192.168.1.20:9500', '192.168.1.20', 9500],
    ['ws://192.168.1.20:9473/', '192.168.1.20', 9473],
    ['Studio-Mac.local', 'studio-mac.local', 9473],
    ['Studio-Mac.local.', 'studio-mac.local', 9473],
    ['studio', 'studio', 9473],
    ['127.0.0.1', '127.0.0.1', 9473],
    ['169.254.3.4', '169.254.3.4', 9473],
    ['FD00:0::20', 'fd00::20', 9473],
    ['[fd00::20]:9500', 'fd00::20', 9500],
  ])('reads %j as %s, port %i', (text, address, port) => {
    expect(parseHostEndpoint(text, '')).toEqual({ ok: true, endpoint: { address, port } })
  })

  it('uses the port field when the address has no port', () => {
    expect(parseHostEndpoint('10.0.0.2', ' 9500 ').endpoint.port).toBe(9500)
  })

  it('prefers a port in the address to the port field', () => {
    expect(parseHostEndpoint('10.0.0.2:9600', '9500').endpoint.port).toBe(9600)
  })

  it.each([
    ['  ', 'empty'],
    ['192.168.1', 'malformed'],
    ['192.168.1.256', 'malformed'],
    ['studio mac', 'malformed'],
    ['134744072', 'malformed'],
    ['0x8080808', 'malformed'],
    ['192.168.1.20@example.com', 'malformed'],
    ['8.8.8.8', 'notLocal'],
    ['172.32.0.1', 'notLocal'],
    ['::ffff:8.8.8.8', 'notLocal'],
    ['2001:db8::1', 'notLocal'],
    ['example.com', 'notLocal'],
    ['studio.local.example.com', 'notLocal'],
  ])('rejects the address %j as %s', (text, addressError) => {
    expect(parseHostEndpoint(text, '')).toEqual({ ok: false, addressError })
  })

  it.each([
    ['0', 'outOfRange'],
    ['70000', 'outOfRange'],
    ['-1', 'malformed'],
    ['94.73', 'malformed'],
  ])('rejects the port %j as %s', (text, portError) => {
    expect(parseHostEndpoint('10.0.0.2', text)).toEqual({ ok: false, portError })
  })

  it('rejects a huge text', () => {
    expect(parseHostEndpoint('1:'.repeat(1_000_000), '').addressError).toBe('malformed')
  })

  it('gives any text either a named error or a URL with the same host', () => {
    const fragments = ['10', '192.168', '0', '.', ',', ':', '::', '[', ']', 'fd00', 'ws://', '%']
    const fragment = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary' }))
    const text = fc.oneof(fc.string(), fc.string({ unit: fragment }), fc.ipV4Extended(), fc.ipV6())

    const property = fc.property(text, (addressText) => {
      const { ok, endpoint, addressError, portError } = parseHostEndpoint(addressText, '')

      if (ok) expect(new URL(formatSocketUrl(endpoint)).hostname).toContain(endpoint.address)
      else expect(addressError ?? portError).toBeDefined()
    })

    fc.assert(property, { seed: 1, numRuns: 3_000 })
  })
})
