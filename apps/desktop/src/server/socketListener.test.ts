import { once } from 'node:events'
import { get } from 'node:http'
import { createFakeServer } from '@levare/dev/fakehost/fakeServer'
import { createSensorFrame } from '../mapping/testing/frames'
import { closeReasons } from './closeReasons'
import { startServerFixture } from './testing/serverFixture'

it('refuses an upgrade from a foreign origin', async () => {
  const { connectPhone } = await startServerFixture()

  await expect(connectPhone({ origin: 'https://example.com' })).rejects.toThrow('403')
})

it('accepts the origin that React Native sends', async () => {
  const { connectPhone, port } = await startServerFixture()

  const phone = await connectPhone({ origin: `http://127.0.0.1:${port}` })

  expect(await phone.sendRequest('hello')).toMatchObject({ ok: true })
})

it('answers a plain HTTP request with status 426', async () => {
  const { port } = await startServerFixture()

  const [response] = await once(get({ host: '127.0.0.1', port }), 'response')

  expect(response.resume().statusCode).toBe(426)
})

it('rejects listen with EADDRINUSE for a port in use', async () => {
  const { port } = await startServerFixture()

  const listening = createFakeServer().listen(port, '127.0.0.1')

  await expect(listening).rejects.toMatchObject({ code: 'EADDRINUSE' })
})

it('tells the phones that it is shutting down', async () => {
  const { connectPhone, server } = await startServerFixture()
  const phone = await connectPhone()

  await server.close()

  expect(await phone.closed).toEqual(closeReasons.shutdown)
})

it('leaves no timer after close', async () => {
  const { connectPairedPhone, server } = await startServerFixture()
  const phone = await connectPairedPhone()
  await phone.sendFrames(createSensorFrame())

  await server.close()
  await phone.closed

  expect(jest.getTimerCount()).toBe(0)
})
