import {
  createConnectedFixture,
  flushPromises,
  LAPTOP,
  STUDIO,
} from '../testing/applicationFixture'

describe('a failed read', () => {
  async function createReadFailureFixture() {
    const fixture = await createConnectedFixture()
    fixture.device.keyValueStorage.setReadFailing(true)
    await fixture.launch()
    return fixture
  }

  async function retryRead({ device, getState }) {
    device.keyValueStorage.setReadFailing(false)
    getState('storage').retryStorage()
    await flushPromises()
  }

  it('is reported', async () => {
    const { getState } = await createReadFailureFixture()

    expect(getState('storage').problem).toBe('readFailed')
  })

  it('never leads to overwriting what is stored', async () => {
    const { device, network, pairWithHost } = await createReadFailureFixture()
    const storedEntries = device.keyValueStorage.getEntries()

    await pairWithHost(network.addHost(LAPTOP))

    expect(device.keyValueStorage.getEntries()).toEqual(storedEntries)
  })

  it('keeps the token, so the app connects after Retry', async () => {
    const fixture = await createReadFailureFixture()

    await retryRead(fixture)

    expect(fixture.getState('storage').problem).toBeNull()
    expect(fixture.getState('connection').status).toBe('connected')
  })

  it('merges the changes made meanwhile with the stored data on Retry', async () => {
    const fixture = await createReadFailureFixture()
    await fixture.pairWithHost(fixture.network.addHost(LAPTOP))

    await retryRead(fixture)
    await fixture.launch()

    expect(fixture.getState('hosts').savedHosts).toMatchObject([STUDIO, LAPTOP])
  })
})

describe('a failed save', () => {
  async function createSaveFailureFixture() {
    const fixture = await createConnectedFixture()
    fixture.device.keyValueStorage.setWriteFailing(true)
    fixture.getState('preferences').updatePreferences({ smoothing: 0.7 })
    await flushPromises()
    return fixture
  }

  it('is reported, and the change stays in effect', async () => {
    const { getState } = await createSaveFailureFixture()

    expect(getState('storage').problem).toBe('saveFailed')
    expect(getState('preferences').preferences.smoothing).toBe(0.7)
  })

  it('is completed by Retry', async () => {
    const { device, launch, getState } = await createSaveFailureFixture()
    device.keyValueStorage.setWriteFailing(false)

    getState('storage').retryStorage()
    await flushPromises()
    await launch()

    expect(getState('preferences').preferences.smoothing).toBe(0.7)
  })
})

describe('a token that cannot be removed', () => {
  async function createRemovalFailureFixture() {
    const fixture = await createConnectedFixture()
    fixture.device.tokenStorage.setWriteFailing(true)
    fixture.getState('hosts').forgetHost(STUDIO.id)
    await flushPromises()
    return fixture
  }

  it('is reported', async () => {
    const { getState } = await createRemovalFailureFixture()

    expect(getState('storage').problem).toBe('saveFailed')
  })

  it('is removed by Retry', async () => {
    const { device, getState } = await createRemovalFailureFixture()
    device.tokenStorage.setWriteFailing(false)

    getState('storage').retryStorage()
    await flushPromises()

    expect(device.tokenStorage.getEntries()).toEqual({})
    expect(getState('storage').problem).toBeNull()
  })
})
