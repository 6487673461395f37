import {
  advanceTime,
  createConnectedFixture,
  flushPromises,
  STUDIO,
} from '../testing/applicationFixture'

it('sends the token only after the host has identified itself', async () => {
  const { host, launch } = await createConnectedFixture()
  host.receivedMessages.length = 0

  await launch()

  expect(host.getPayloads('hello')).toEqual([{}, { token: host.token }])
})

describe('a different host at the saved address', () => {
  async function createReplacedHostFixture() {
    const fixture = await createConnectedFixture()
    const otherHost = fixture.network.addHost({ ...STUDIO, id: 'other' })
    await fixture.launch()
    return { ...fixture, otherHost }
  }

  it('receives no token', async () => {
    const { otherHost } = await createReplacedHostFixture()

    expect(otherHost.getPayloads('hello')).toEqual([{}])
  })

  it('leaves the pairing in place and is retried', async () => {
    const { getState } = await createReplacedHostFixture()

    expect(getState('hosts').savedHosts[0].isPaired).toBe(true)
    expect(getState('connection')).toMatchObject({
      status: 'reconnecting',
      lastError: 'differentHost',
    })
  })
})

describe('a refused token', () => {
  async function createRefusedFixture() {
    const fixture = await createConnectedFixture()
    fixture.host.token = 'replacement'
    await fixture.launch()
    return fixture
  }

  it('unpairs the host and is removed from the keychain', async () => {
    const { device, getState } = await createRefusedFixture()

    expect(getState('hosts').savedHosts).toMatchObject([{ id: STUDIO.id, isPaired: false }])
    expect(device.tokenStorage.getEntries()).toEqual({})
  })

  it('is never retried', async () => {
    const { device, network, getState } = await createRefusedFixture()
    const socketCount = network.sockets.length

    device.appState.setForeground(true)
    await advanceTime(120_000)

    expect(network.sockets).toHaveLength(socketCount)
    expect(getState('connection')).toMatchObject({ status: 'error', lastError: 'tokenRefused' })
  })

  it('opens Connect', async () => {
    const { getApplication } = await createRefusedFixture()
    const navigate = jest.fn()

    getApplication().subscribeToNavigation(navigate)

    expect(navigate.mock.calls).toEqual([['Connect']])
  })

  it('is replaced by pairing again', async () => {
    const { pairWithHost, getState } = await createRefusedFixture()

    await pairWithHost()

    expect(getState('connection')).toMatchObject({ status: 'connected', lastError: null })
  })
})

describe('a host with a newer protocol version', () => {
  it('requires an update and stops the retries', async () => {
    const { host, getState } = await createConnectedFixture()

    host.sendData('{"type":"future","v":2,"payload":null}')
    await advanceTime(60_000)

    expect(getState('connection')).toMatchObject({ status: 'error', lastError: 'updateRequired' })
  })

  it('is tried again on Retry', async () => {
    const { host, getState } = await createConnectedFixture()
    host.sendData('{"v":2}')

    getState('connection').retryConnection()
    await flushPromises()

    expect(getState('connection').status).toBe('connected')
  })
})

describe('the keychain', () => {
  it('reports a failed read', async () => {
    const { device, launch, getState } = await createConnectedFixture()
    device.tokenStorage.setReadFailing(true)

    await launch()

    expect(getState('connection')).toMatchObject({ status: 'error', lastError: 'tokenUnreadable' })
  })

  it('keeps the pairing through a failed read', async () => {
    const { device, launch, reconnect, getState } = await createConnectedFixture()
    device.tokenStorage.setReadFailing(true)
    await launch()
    device.tokenStorage.setReadFailing(false)

    await reconnect()

    expect(getState('connection').status).toBe('connected')
  })

  it('unpairs a host whose token is missing', async () => {
    const { device, launch, getState } = await createConnectedFixture()
    await device.tokenStorage.removeToken(STUDIO.id)

    await launch()

    expect(getState('hosts').savedHosts[0].isPaired).toBe(false)
  })
})
