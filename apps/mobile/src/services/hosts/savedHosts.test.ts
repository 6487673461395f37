import {
  advanceTime,
  createConnectedFixture,
  createFixture,
  createService,
  flushPromises,
  LAPTOP,
  STUDIO,
} from '../testing/applicationFixture'

/** The laptop is paired last, and is the connected host. */
async function createTwoHostFixture() {
  const fixture = await createConnectedFixture()
  await advanceTime(1_000)
  await fixture.pairWithHost(fixture.network.addHost(LAPTOP))
  return fixture
}

describe('at launch', () => {
  it('connects to the most recent host', async () => {
    const { launch, getState } = await createTwoHostFixture()

    await launch()

    expect(getState('connection')).toMatchObject({ status: 'connected', hostId: LAPTOP.id })
  })

  it('prefers the favorite host', async () => {
    const { launch, getState } = await createTwoHostFixture()
    getState('hosts').toggleFavorite(STUDIO.id)
    await flushPromises()

    await launch()

    expect(getState('connection')).toMatchObject({ status: 'connected', hostId: STUDIO.id })
  })

  it('removes the tokens of an earlier installation', async () => {
    const { device, launch } = createFixture()
    await device.tokenStorage.setToken('orphan', 'token')

    await launch()

    expect(device.tokenStorage.getEntries()).toEqual({})
  })
})

it('records a host as last seen when the connection moves to another', async () => {
  const { getState } = await createTwoHostFixture()
  await advanceTime(60_000)

  getState('connection').connectToHost(STUDIO.id)

  const laptop = getState('hosts').savedHosts.find(({ id }) => id === LAPTOP.id)
  expect(laptop.lastSeen).toBe(new Date().toISOString())
})

describe('editing', () => {
  it('keeps one favorite, listed first', async () => {
    const { getState } = await createTwoHostFixture()
    getState('hosts').toggleFavorite(STUDIO.id)

    getState('hosts').toggleFavorite(LAPTOP.id)

    expect(getState('hosts').savedHosts).toMatchObject([
      { id: LAPTOP.id, isFavorite: true },
      { id: STUDIO.id, isFavorite: false },
    ])
  })

  it.each([
    [' Regie ', 'Regie'],
    ['  ', STUDIO.name],
  ])('renames with %j to %j', async (text, expectedName) => {
    const { getState } = await createConnectedFixture()

    getState('hosts').renameHost(STUDIO.id, text)

    expect(getState('hosts').savedHosts[0].name).toBe(expectedName)
  })

  it('keeps a custom name when the host is paired again', async () => {
    const { host, pairWithHost, getState } = await createConnectedFixture()
    getState('hosts').renameHost(STUDIO.id, 'Regie')
    host.token = 'replacement'
    host.closeSockets()
    await advanceTime(1_000)

    await pairWithHost()

    expect(getState('hosts').savedHosts).toMatchObject([{ name: 'Regie', isPaired: true }])
  })
})

describe('forgetting', () => {
  it('prevents auto-connect at the next launch', async () => {
    const { launch, getState } = await createConnectedFixture()
    getState('hosts').forgetHost(STUDIO.id)
    await flushPromises()

    await launch()

    expect(getState('connection').status).toBe('idle')
  })

  it('leaves another host connected and paired', async () => {
    const { device, getState } = await createTwoHostFixture()

    getState('hosts').forgetHost(STUDIO.id)
    await flushPromises()

    expect(getState('connection').status).toBe('connected')
    expect(await device.tokenStorage.listHostIds()).toEqual([LAPTOP.id])
  })

  it('all hosts disconnects and clears the keychain', async () => {
    const { device, network, getState } = await createTwoHostFixture()

    getState('hosts').forgetAllHosts()
    await flushPromises()

    expect(network.countOpenSockets()).toBe(0)
    expect(device.tokenStorage.getEntries()).toEqual({})
  })
})

describe('rediscovery', () => {
  it('follows a saved host to its new address at once', async () => {
    const { host, device, getState } = await createConnectedFixture()
    host.closeSockets()
    Object.assign(host, { address: '192.168.1.99', port: 9500 })

    device.hostDiscovery.advertiseService(createService(host))
    await flushPromises()

    expect(getState('connection').status).toBe('connected')
    expect(getState('hosts').savedHosts).toMatchObject([{ address: '192.168.1.99', port: 9500 }])
  })

  it('keeps the saved address while the host still lists it', async () => {
    const { device, getState } = await createConnectedFixture()

    device.hostDiscovery.advertiseService(createService(STUDIO, ['10.211.55.2', STUDIO.address]))

    expect(getState('hosts').savedHosts[0].address).toBe(STUDIO.address)
  })

  it('keeps a saved IPv4 address when only an IPv6 address is resolved', async () => {
    const { device, getState } = await createConnectedFixture()

    device.hostDiscovery.advertiseService(createService(STUDIO, ['fd00::20']))

    expect(getState('hosts').savedHosts[0].address).toBe(STUDIO.address)
  })

  it('does not interrupt a working connection', async () => {
    const { device, network } = await createConnectedFixture()
    const socket = network.sockets.at(-1)

    device.hostDiscovery.advertiseService(createService(STUDIO, ['192.168.1.99']))

    expect(socket.isClosed).toBe(false)
  })
})
