import { isOriginAllowed } from './origin'

it.each([
  ['no origin', undefined, '192.168.1.20:9473'],
  ['the address of the host', 'http://192.168.1.20:9473', '192.168.1.20:9473'],
  ['its name in another case', 'http://Studio-Mac.local:9473', 'studio-mac.local:9473'],
  ['its IPv6 address', 'http://[fd00::1]:9473', '[fd00::1]:9473'],
  ['its IPv6 address without brackets', 'http://fd00::1:9473', '[fd00::1]:9473'],
  ['a listed origin', 'http://127.0.0.1:5173', '127.0.0.1:9473'],
])('allows %s', (_name, origin, host) => {
  expect(isOriginAllowed({ origin, host }, ['http://127.0.0.1:5173'])).toBe(true)
})

it.each([
  ['another site', 'https://example.com', '192.168.1.20:9473'],
  ['another port', 'http://192.168.1.20:8080', '192.168.1.20:9473'],
  ['the host as user information', 'http://mac.local:9473@example.com', 'mac.local:9473'],
  ['an opaque origin', 'null', '192.168.1.20:9473'],
  ['an opaque origin without a Host header', 'null', undefined],
])('refuses %s', (_name, origin, host) => {
  expect(isOriginAllowed({ origin, host }, [])).toBe(false)
})
