import {
  advanceTime,
  createConnectedFixture,
  createLaunchedFixture,
  createService,
  STUDIO,
} from '../testing/applicationFixture'

it('lists a host that is resolved twice once', async () => {
  const { device, getState } = await createLaunchedFixture()

  device.hostDiscovery.advertiseService(createService(STUDIO))
  device.hostDiscovery.advertiseService(createService(STUDIO))

  expect(getState('hosts').discoveredHosts).toEqual([STUDIO])
})

it('connects to a host that lists a link-local IPv6 address first', async () => {
  const { device, pairWithHost, getState } = await createLaunchedFixture()
  device.hostDiscovery.advertiseService(createService(STUDIO, ['fe80::1c2b', STUDIO.address]))

  await pairWithHost(getState('hosts').discoveredHosts[0])

  expect(getState('connection').status).toBe('connected')
})

it.each([
  [['169.254.3.4', 'fd00::20', '10.0.0.2'], '10.0.0.2'],
  [['fe80::1%wlan0', 'fd00::20'], 'fd00::20'],
  [['FD00:0:0:0:0:0:0:20'], 'fd00::20'],
  [['169.254.3.4'], '169.254.3.4'],
  [['fe80::1', '8.8.8.8'], undefined],
])('chooses from %j the address %s', async (addresses, expectedAddress) => {
  const { device, getState } = await createLaunchedFixture()

  device.hostDiscovery.advertiseService(createService(STUDIO, addresses))

  expect(getState('hosts').discoveredHosts[0]?.address).toBe(expectedAddress)
})

it('removes a host that stops advertising', async () => {
  const { device, getState } = await createLaunchedFixture()
  device.hostDiscovery.advertiseService(createService(STUDIO))

  device.hostDiscovery.removeService(STUDIO.name)

  expect(getState('hosts').discoveredHosts).toEqual([])
})

it.each([
  [4_999, 'searching'],
  [5_000, 'listening'],
])('after %i ms is %s', async (durationMs, expectedStatus) => {
  const { getState } = await createLaunchedFixture()

  await advanceTime(durationMs)

  expect(getState('hosts').discoveryStatus).toBe(expectedStatus)
})

it.each(['denied', 'failed'])('keeps reporting a scan that ended as %s', async (error) => {
  const { device, getState } = await createLaunchedFixture()

  device.hostDiscovery.setError(error)
  await advanceTime(10_000)

  expect(getState('hosts').discoveryStatus).toBe(error)
})

it('scans again on returning from the system settings', async () => {
  const { device, getState } = await createLaunchedFixture()
  device.hostDiscovery.setError('denied')
  device.hostDiscovery.advertiseService(createService(STUDIO))

  device.hostDiscovery.setError(null)
  device.appState.setForeground(true)

  expect(getState('hosts').discoveredHosts).toEqual([STUDIO])
})

it('stops the scan in the background', async () => {
  const { device } = await createLaunchedFixture()

  device.appState.setForeground(false)

  expect(device.hostDiscovery.isRunning()).toBe(false)
})

it('hides a forgotten host and ends the search', async () => {
  const { device, getState } = await createConnectedFixture()
  device.hostDiscovery.advertiseService(createService(STUDIO))

  getState('hosts').forgetHost(STUDIO.id)
  device.hostDiscovery.advertiseService(createService(STUDIO))

  expect(getState('hosts')).toMatchObject({ discoveredHosts: [], discoveryStatus: 'listening' })
})

it('lists a forgotten host in the next search', async () => {
  const { device, getState } = await createConnectedFixture()
  device.hostDiscovery.advertiseService(createService(STUDIO))
  getState('hosts').forgetHost(STUDIO.id)

  getState('hosts').restartDiscovery()

  expect(getState('hosts').discoveredHosts).toEqual([STUDIO])
})
