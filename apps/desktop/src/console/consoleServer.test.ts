import { once } from 'node:events'
import { get } from 'node:http'
import { WebSocket } from 'ws'
import { createDesktopEnvironment } from '../testing/testDesktop'

const FOREIGN_HEADERS = [
  { Host: 'other.example' },
  { Origin: 'https://other.example' },
  { Origin: 'null' },
  { Host: 'other.example', Origin: 'http://other.example' },
]

let environment
let consoleUrl

beforeAll(async () => {
  environment = createDesktopEnvironment()
  consoleUrl = (await environment.startDesktop()).consoleUrl
})
afterAll(() => environment.dispose())

it.each(FOREIGN_HEADERS)('refuses a page request with %j', async (headers) => {
  const [response] = await once(get(consoleUrl, { headers }), 'response')

  expect(response.statusCode).toBe(403)
})

it.each(FOREIGN_HEADERS)('refuses a WebSocket with %j', async (headers) => {
  const socket = new WebSocket(consoleUrl, { headers })

  await expect(once(socket, 'open')).rejects.toThrow('403')
})

it('forbids other pages to frame the console', async () => {
  const [response] = await once(get(consoleUrl), 'response')

  expect(response.headers['content-security-policy']).toContain("frame-ancestors 'none'")
})

it('rejects preferences that the settings file could not hold', async () => {
  const socket = new WebSocket(consoleUrl, { origin: consoleUrl })
  await once(socket, 'open')

  const params = { path: 'updatePreferences', input: { presets: [] } }
  socket.send(JSON.stringify({ id: 1, method: 'mutation', params }))
  const [reply] = await once(socket, 'message')

  expect(JSON.parse(reply).error.data.code).toBe('BAD_REQUEST')
})
