import { inspect } from 'node:util'
import { createSensorFrame } from '../mapping/testing/frames'
import { closeReasons } from './closeReasons'
import { startServerFixture, waitForDisconnection } from './testing/serverFixture'

afterEach(() => jest.restoreAllMocks())

describe('before authentication', () => {
  it('answers hello with the identity of the host', async () => {
    const { connectPhone } = await startServerFixture({ hostId: 'id-1', hostName: 'Desk' })
    const phone = await connectPhone()

    const reply = await phone.sendRequest('hello')

    expect(reply).toEqual({ ok: true, hostId: 'id-1', hostName: 'Desk' })
  })

  it.each(['unknown', ''])('refuses the token %j', async (token) => {
    const { connectPhone } = await startServerFixture()
    const phone = await connectPhone()

    const reply = await phone.sendRequest('hello', { token })

    expect(reply).toEqual({ ok: false, error: 'tokenRefused' })
  })

  it.each([
    ['bounce.start', { kind: 'mainPresets' }],
    ['bounce.run', { id: 'job' }],
    ['bounce.cancel', { id: 'job' }],
    ['host.openExportFolder', {}],
  ])('refuses %s, even after a correct code', async (type, payload) => {
    const { connectPhone } = await startServerFixture()
    const phone = await connectPhone()
    await phone.sendRequest('pair', { deviceName: 'Pixel', code: '123456' })

    const reply = await phone.sendRequest(type, payload)

    expect(reply).toEqual({ ok: false, error: 'unauthenticated' })
  })

  it('drops motion', async () => {
    const { connectPhone, midiMessages } = await startServerFixture()
    const phone = await connectPhone()

    await phone.sendFrames(createSensorFrame())

    expect(midiMessages).toEqual([])
  })

  it('pushes nothing', async () => {
    const { connectPhone, server, articulationSource } = await startServerFixture()
    const phone = await connectPhone()

    articulationSource.setArticulation({ articulationSet: 'Horns', technique: 'Muted' })
    server.bounceController.startPreflight('mainPresets')
    await phone.sendRequest('ping', { t: 7 })

    expect(phone.messages).toEqual([{ type: 'ping', v: 1, payload: { t: 7 } }])
  })
})

describe('pairing', () => {
  it('reports the phone that asks for a code', async () => {
    const { connectPhone, server } = await startServerFixture()
    const phone = await connectPhone()

    await phone.sendRequest('pair', { deviceName: 'Pixel' })

    expect(server.getPairingState().requestingDeviceName).toBe('Pixel')
  })

  it('clears the request when that phone disconnects', async () => {
    const { connectPhone, server } = await startServerFixture()
    const phone = await connectPhone()
    await phone.sendRequest('pair', { deviceName: 'Pixel' })

    phone.socket.close()
    const nextState = await new Promise(server.subscribeToPairing)

    expect(nextState.requestingDeviceName).toBeNull()
  })

  it('locks at five wrong codes spread over five connections', async () => {
    const { connectPhone } = await startServerFixture()
    const errors = []

    for (let index = 0; index < 5; index++) {
      const phone = await connectPhone()
      const reply = await phone.sendRequest('pair', { deviceName: 'Pixel', code: '000000' })
      errors.push(reply.error)
    }

    expect(errors).toEqual([...Array(4).fill('wrongCode'), 'pairingLocked'])
  })

  it('exposes no token in a log or in the state for the console', async () => {
    const logSpies = ['debug', 'info', 'log', 'warn', 'error'].map((name) =>
      jest.spyOn(console, name),
    )
    const { connectPairedPhone, server } = await startServerFixture()

    const { token, sendRequest } = await connectPairedPhone()
    await sendRequest('hello', { token: `${token}0` })

    const logCalls = logSpies.map((spy) => spy.mock.calls)
    const exposedValues = [logCalls, server.getPairingState(), server.getPairedPhones()]
    expect(inspect(exposedValues, { depth: null })).not.toContain(token)
  })
})

describe('a paired phone', () => {
  it('is listed as connected', async () => {
    const { connectPairedPhone, server } = await startServerFixture()

    await connectPairedPhone('Pixel')

    expect(server.getPairedPhones()).toMatchObject([{ name: 'Pixel', isConnected: true }])
  })

  it('is reported when it disconnects', async () => {
    const { connectPairedPhone, server } = await startServerFixture()
    const phone = await connectPairedPhone()

    phone.socket.close()
    await waitForDisconnection(server)

    expect(server.getPairedPhones()).toMatchObject([{ isConnected: false }])
  })

  it('loses its older connection when it authenticates again', async () => {
    const { connectPairedPhone, connectPhone } = await startServerFixture()
    const olderPhone = await connectPairedPhone()
    const newerPhone = await connectPhone()

    await newerPhone.sendRequest('hello', { token: olderPhone.token })

    expect(await olderPhone.closed).toEqual(closeReasons.replaced)
  })

  it('reconnects 200 times in a row, abandoning each connection', async () => {
    const { connectPairedPhone, connectPhone } = await startServerFixture()
    const { token } = await connectPairedPhone()
    const replies = []

    for (let index = 0; index < 200; index++) {
      const phone = await connectPhone()
      replies.push(await phone.sendRequest('hello', { token }))
    }

    expect(replies.filter(({ ok }) => ok)).toHaveLength(200)
  })

  it('is disconnected when revoked', async () => {
    const { connectPairedPhone, server } = await startServerFixture()
    const phone = await connectPairedPhone()

    server.revokePhone(server.getPairedPhones()[0].id)

    expect(await phone.closed).toEqual(closeReasons.revoked)
  })

  it('has its token refused when revoked', async () => {
    const { connectPairedPhone, connectPhone, server } = await startServerFixture()
    const { token } = await connectPairedPhone()
    server.revokePhone(server.getPairedPhones()[0].id)
    const phone = await connectPhone()

    const reply = await phone.sendRequest('hello', { token })

    expect(reply.error).toBe('tokenRefused')
  })
})
