import { hostPayloadSchemas } from '@levare/shared/protocol'
import fc from 'fast-check'
import {
  createConnectedFixture,
  createService,
  flushPromises,
  LAPTOP,
  STUDIO,
} from '../testing/applicationFixture'
import { createRound } from '../testing/bounceFixture'

const PERFORMANCE_INFO = { articulationSet: 'Strings', technique: 'Legato', ccValues: [] }

const EVENTS = {
  deliverPackets: () => flushPromises(),
  openPreviousSocket: ({ network }) => network.sockets.at(-2).listener.onOpen(),
  closePreviousSocket: ({ network }) => network.sockets.at(-2).listener.onClose(),
  closeCurrentSocket: ({ network }) => network.sockets.at(-1).listener.onClose(),
  cutLink: ({ host }) => void (host.isReachable = false),
  restoreLink: ({ host }) => void (host.isReachable = true),
  advanceByRetryDelay: () => void jest.advanceTimersByTime(1_000),
  advanceByReplyTimeout: () => void jest.advanceTimersByTime(5_000),
  advanceByOfflineTimeout: () => void jest.advanceTimersByTime(60_000),
  enterBackground: ({ device }) => device.appState.setForeground(false),
  enterForeground: ({ device }) => device.appState.setForeground(true),
  discoverStudio: ({ device }) => device.hostDiscovery.advertiseService(createService(STUDIO)),
  reportJob: ({ host }) => host.setBounceState(createRound(1)),
  retryConnection: ({ getState }) => getState('connection').retryConnection(),
  switchToStudio: ({ getState }) => getState('connection').connectToHost(STUDIO.id),
  switchToLaptop: ({ getState }) => getState('connection').connectToHost(LAPTOP.id),
  forgetStudio: ({ getState }) => getState('hosts').forgetHost(STUDIO.id),
}

/** Runs random event sequences on an app with two paired hosts. */
function checkEventSequences({ afterEvent = () => {}, afterSequence = () => {} }) {
  const sequences = fc.array(fc.constantFrom(...Object.keys(EVENTS)), { minLength: 15 })
  const property = fc.asyncProperty(sequences, async (eventNames) => {
    const fixture = await createConnectedFixture()
    await fixture.pairWithHost(fixture.network.addHost(LAPTOP))

    for (const eventName of eventNames) {
      const delivery = EVENTS[eventName](fixture)
      if (delivery) await delivery
      afterEvent(fixture)
    }

    await afterSequence(fixture)
    fixture.getApplication().dispose()
  })
  return fc.assert(property, { seed: 1, numRuns: 100 })
}

describe('any order of connection events', () => {
  it('leaves at most one socket open', () =>
    checkEventSequences({
      afterEvent: ({ network }) => expect(network.countOpenSockets()).toBeLessThanOrEqual(1),
    }))

  it('leaves no timer once the hosts are forgotten', () =>
    checkEventSequences({
      async afterSequence({ getState }) {
        getState('hosts').forgetAllHosts()
        await flushPromises()

        expect(jest.getTimerCount()).toBe(0)
      },
    }))

  it('leaves the app able to connect', () =>
    checkEventSequences({
      async afterSequence({ getState }) {
        getState('connection').connectToHost(LAPTOP.id)
        await flushPromises()

        expect(getState('connection')).toMatchObject({ status: 'connected', hostId: LAPTOP.id })
      },
    }))
})

it('holds one socket and no further timer after 200 reconnects', async () => {
  const { host, network, reconnect } = await createConnectedFixture()
  const timerCount = jest.getTimerCount()

  for (let count = 0; count < 200; count++) {
    host.closeSockets()
    await reconnect()
  }

  expect(network.countOpenSockets()).toBe(1)
  expect(jest.getTimerCount()).toBe(timerCount)
})

describe('malformed input', () => {
  it.each([
    ['a binary frame', new ArrayBuffer(8)],
    ['null', 'null'],
    ['truncated JSON', '{"type":"perf","v":1,'],
    ['a null payload', '{"type":"bounce.state","v":1,"payload":null}'],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['the type __proto__', '{"type":"__proto__","v":1,"payload":{"__proto__":{"ok":true}}}'],
    ['a huge string', JSON.stringify('a'.repeat(9_000_000))],
  ])('handles the next message after %s', async (_name, data) => {
    const { host, getState } = await createConnectedFixture()

    host.sendData(data)
    host.sendMessage('perf', PERFORMANCE_INFO)

    expect(getState('performance')).toEqual(PERFORMANCE_INFO)
  })

  it('handles the next message after any value in any field', async () => {
    const { host, getState } = await createConnectedFixture()
    const validFields = {
      ...createRound(1),
      ...PERFORMANCE_INFO,
      ...{ ok: false, error: 'busy', t: 0, jobId: 'j1', label: '', status: 'pass' },
      ...{ entries: [], outputs: [], code: 'exportFailed', params: {} },
    }
    const types = fc.constantFrom(...Object.keys(hostPayloadSchemas))
    const fieldNames = fc.constantFrom(...Object.keys(validFields), '__proto__')

    const property = fc.property(types, fieldNames, fc.jsonValue(), (type, fieldName, value) => {
      host.sendMessage(type, { ...validFields, technique: 'Fuzzed', [fieldName]: value })
      host.sendMessage('perf', { ...PERFORMANCE_INFO, technique: fieldName })

      expect(getState('performance').technique).toBe(fieldName)
    })

    fc.assert(property, { seed: 1, numRuns: 2_000 })
  })
})
