import { advanceTime, createStreamingFixture, LAPTOP } from '../testing/applicationFixture'

it('sends no data after Stop', async () => {
  const { getState, getDataFrames, getControlFrames } = await createStreamingFixture()
  getState('motion').subscribeToReadings(jest.fn())

  getState('motion').stopStreaming()
  await advanceTime(100)

  expect(getControlFrames().at(-1).isStreaming).toBe(false)
  expect(getDataFrames()).toEqual([])
})

it('queues no frames while reconnecting', async () => {
  const { host, reconnect, getDataFrames } = await createStreamingFixture()
  host.stopListening()
  await advanceTime(500)

  await reconnect()

  expect(getDataFrames()).toEqual([])
})

it('resumes by itself after reconnecting', async () => {
  const { host, reconnect, getState, getDataFrames } = await createStreamingFixture()
  host.stopListening()

  await reconnect()
  await advanceTime(100)

  expect(getState('motion').streamingStatus).toBe('streaming')
  expect(getDataFrames()).toHaveLength(10)
})

describe('after being offline', () => {
  async function createPausedFixture() {
    const fixture = await createStreamingFixture()
    fixture.host.stopListening()
    jest.advanceTimersByTime(60_000)
    await fixture.reconnect()
    return fixture
  }

  it('stays paused', async () => {
    const { getState, getDataFrames } = await createPausedFixture()

    await advanceTime(100)

    expect(getState('motion').streamingStatus).toBe('paused')
    expect(getDataFrames()).toEqual([])
  })

  it('resumes on Start', async () => {
    const { getState } = await createPausedFixture()

    getState('motion').startStreaming()

    expect(getState('motion').streamingStatus).toBe('streaming')
  })
})

it('stays stopped after the app was in the background', async () => {
  const { device, getState } = await createStreamingFixture()

  device.appState.setForeground(false)
  device.appState.setForeground(true)

  expect(getState('motion').streamingStatus).toBe('stopped')
})

it('continues through a system prompt', async () => {
  const { device, getState } = await createStreamingFixture()

  device.appState.setForeground(true)

  expect(getState('motion').streamingStatus).toBe('streaming')
})

it('stops when the user switches to another host', async () => {
  const { network, pairWithHost, getState } = await createStreamingFixture()

  await pairWithHost(network.addHost(LAPTOP))

  expect(getState('motion').streamingStatus).toBe('stopped')
})

describe('with Hold to send', () => {
  it('sends data only while held', async () => {
    const { getState, getDataFrames } = await createStreamingFixture({ holdToSend: true })
    await advanceTime(100)

    getState('motion').setHeld(true)
    await advanceTime(50)
    getState('motion').setHeld(false)
    await advanceTime(100)

    expect(getDataFrames()).toHaveLength(5)
  })

  it('reports hold and release to the host', async () => {
    const { getState, getControlFrames } = await createStreamingFixture({ holdToSend: true })

    getState('motion').setHeld(true)
    getState('motion').setHeld(false)

    expect(getControlFrames().map(({ isStreaming }) => isStreaming)).toEqual([false, true, false])
  })

  it.each([
    ['Stop', ({ getState }) => getState('motion').stopStreaming()],
    ['backgrounding', ({ device }) => device.appState.setForeground(false)],
  ])('releases the hold on %s', async (_name, endStreaming) => {
    const fixture = await createStreamingFixture({ holdToSend: true })
    fixture.getState('motion').setHeld(true)

    endStreaming(fixture)

    expect(fixture.getState('motion').isHeld).toBe(false)
  })
})
