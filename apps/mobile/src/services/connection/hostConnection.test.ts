import { advanceTime, createConnectedFixture, flushPromises } from '../testing/applicationFixture'

function getAttemptDelays(network, sinceMs) {
  return network.sockets
    .map(({ createdAtMs }) => createdAtMs - sinceMs)
    .filter((delay) => delay > 0)
}

describe('keep-alive', () => {
  it('pings at once and then every 2 s', async () => {
    const { host } = await createConnectedFixture()
    const startMs = Date.now()

    await advanceTime(6_000)

    expect(host.getPayloads('ping').map(({ t }) => t - startMs)).toEqual([0, 2_000, 4_000, 6_000])
  })

  it('reports the round trip of a ping as the latency', async () => {
    const { host, getState } = await createConnectedFixture()
    delete host.replies.ping
    await advanceTime(2_012)

    host.sendMessage('ping', host.getPayloads('ping').at(-1))

    expect(getState('connection').latencyMs).toBe(12)
  })

  it.each([
    [4_999, 'connected'],
    [5_000, 'reconnecting'],
    [64_999, 'reconnecting'],
    [65_000, 'offline'],
  ])('after %i ms on a half-open link is %s', async (durationMs, expectedStatus) => {
    const { host, getState } = await createConnectedFixture()

    host.isReachable = false
    await advanceTime(durationMs)

    expect(getState('connection').status).toBe(expectedStatus)
  })

  it('counts any message as a reply', async () => {
    const { host, getState } = await createConnectedFixture()
    delete host.replies.ping
    await advanceTime(4_000)

    host.sendMessage('bounce.state', { phase: 'idle' })
    await advanceTime(4_000)

    expect(getState('connection').status).toBe('connected')
  })

  it('restarts the silence timeout on returning to the foreground', async () => {
    const { host, device, getState } = await createConnectedFixture()
    host.isReachable = false
    await advanceTime(4_000)

    device.appState.setForeground(true)
    await advanceTime(4_000)

    expect(getState('connection').status).toBe('connected')
  })
})

describe('retries', () => {
  it('backs off by 1, 2, 4 and then 8 s', async () => {
    const { host, network } = await createConnectedFixture()
    const startMs = Date.now()

    host.stopListening()
    await advanceTime(23_000)

    expect(getAttemptDelays(network, startMs)).toEqual([1_000, 3_000, 7_000, 15_000, 23_000])
  })

  it('starts at 1 s again after a successful attempt', async () => {
    const { host, network, reconnect } = await createConnectedFixture()
    host.stopListening()
    await advanceTime(20_000)
    await reconnect()
    const startMs = Date.now()

    host.closeSockets()
    await advanceTime(8_000)

    expect(getAttemptDelays(network, startMs)).toEqual([1_000])
  })

  it('abandons an attempt after 5 s although the host answers pings', async () => {
    const { host, network } = await createConnectedFixture()
    const answerHello = host.replies.hello
    host.replies.hello = (payload) => (payload.token ? undefined : answerHello(payload))

    host.closeSockets()
    await advanceTime(1_000 + 5_000)

    expect(network.countOpenSockets()).toBe(0)
  })

  it('keeps retrying while offline', async () => {
    const { host, getState } = await createConnectedFixture()
    host.stopListening()
    await advanceTime(120_000)

    host.isListening = true
    await advanceTime(8_000)

    expect(getState('connection').status).toBe('connected')
  })

  it.each([
    ['Retry', ({ getState }) => getState('connection').retryConnection()],
    ['returning to the foreground', ({ device }) => device.appState.setForeground(true)],
  ])('tries at once on %s', async (_name, triggerRetry) => {
    const fixture = await createConnectedFixture()
    fixture.host.isReachable = false
    await advanceTime(70_000)
    fixture.host.isReachable = true

    triggerRetry(fixture)
    await flushPromises()

    expect(fixture.getState('connection').status).toBe('connected')
  })
})
