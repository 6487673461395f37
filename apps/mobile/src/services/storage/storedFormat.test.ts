import {
  createFixture,
  createLaunchedFixture,
  flushPromises,
  LAPTOP,
} from '../testing/applicationFixture'

// Written by release 1.0. Every later release must open these texts, so never edit them.
const VERSION_1_DOCUMENTS = {
  hosts:
    '{"version":1,"data":[{"id":"studio","name":"Regie","isFavorite":true,"address":"192.168.1.20","port":9473,"isPaired":false,"lastSeen":"2027-01-08T17:30:00.000Z"}]}',
  preferences:
    '{"version":1,"data":{"sendRateHz":60,"smoothing":0.45,"invertPitch":true,"invertRoll":true,"invertYaw":true,"mode":"combo","notificationsEnabled":false,"locale":"de","keepAwake":false,"holdToSend":true}}',
  consent:
    '{"version":1,"data":{"hasAcceptedArDisclosure":true,"refusedPermissions":["notifications"]}}',
}

async function launchWithDocuments(documents) {
  const fixture = createFixture()
  fixture.device.arTracker.setRequiresDisclosure(true)
  fixture.device.permissions.setStatus('camera', 'granted')
  for (const [key, text] of Object.entries(documents)) {
    await fixture.device.keyValueStorage.setItem(key, text)
  }
  await fixture.launch()
  return fixture
}

it('opens the documents of version 1 whole', async () => {
  const { hosts, preferences } = VERSION_1_DOCUMENTS

  const { getState } = await launchWithDocuments(VERSION_1_DOCUMENTS)

  expect(getState('hosts').savedHosts).toEqual(JSON.parse(hosts).data)
  expect(getState('preferences').preferences).toEqual(JSON.parse(preferences).data)
  expect(getState('motion').activeMode).toBe('combo')
  expect(getState('permissions').notifications).toBe('denied')
})

it('starts with the default preferences', async () => {
  const { getState } = await createLaunchedFixture()

  expect(getState('preferences').preferences).toEqual({
    sendRateHz: 100,
    smoothing: 0.2,
    invertPitch: false,
    invertRoll: false,
    invertYaw: false,
    mode: 'sensor',
    notificationsEnabled: true,
    locale: 'system',
    keepAwake: true,
    holdToSend: false,
  })
})

it('keeps a changed preference across a restart', async () => {
  const { launch, getState } = await createLaunchedFixture()
  getState('preferences').updatePreferences({ sendRateHz: 30 })
  await flushPromises()

  await launch()

  expect(getState('preferences').preferences.sendRateHz).toBe(30)
})

it('keeps the other preferences when one is unreadable', async () => {
  const preferences = '{"version":1,"data":{"sendRateHz":"fast","smoothing":0.5}}'

  const { getState } = await launchWithDocuments({ preferences })

  expect(getState('preferences').preferences).toMatchObject({ sendRateHz: 100, smoothing: 0.5 })
})

describe('an unreadable host', () => {
  const [validHost] = JSON.parse(VERSION_1_DOCUMENTS.hosts).data
  const damagedHost = { ...validHost, id: LAPTOP.id, isPaired: true, address: 'not an address' }

  async function launchWithDamagedHost() {
    const fixture = createFixture()
    const { keyValueStorage, tokenStorage } = fixture.device
    const data = [null, damagedHost, validHost]
    await keyValueStorage.setItem('hosts', JSON.stringify({ version: 1, data }))
    await tokenStorage.setToken(damagedHost.id, 'token')
    await fixture.launch()
    return { ...fixture, getStoredHosts: () => JSON.parse(keyValueStorage.getEntries().hosts).data }
  }

  it('does not hide the other hosts', async () => {
    const { getState } = await launchWithDamagedHost()

    expect(getState('hosts').savedHosts).toEqual([validHost])
  })

  it('stays stored when another host is saved', async () => {
    const { getState, getStoredHosts } = await launchWithDamagedHost()

    getState('hosts').renameHost(validHost.id, 'Stage')
    await flushPromises()

    expect(getStoredHosts()).toEqual([{ ...validHost, name: 'Stage' }, null, damagedHost])
  })

  it('keeps its token', async () => {
    const { device } = await launchWithDamagedHost()

    expect(device.tokenStorage.getEntries()).toEqual({ [damagedHost.id]: 'token' })
  })

  it('is replaced by pairing with it again', async () => {
    const { network, pairWithHost, getStoredHosts } = await launchWithDamagedHost()

    await pairWithHost(network.addHost(LAPTOP))

    expect(getStoredHosts()).toMatchObject([validHost, LAPTOP, null])
  })

  it('is removed with its token by "Forget all hosts"', async () => {
    const { device, getState, getStoredHosts } = await launchWithDamagedHost()

    getState('hosts').forgetAllHosts()
    await flushPromises()

    expect(getStoredHosts()).toEqual([])
    expect(device.tokenStorage.getEntries()).toEqual({})
  })
})

describe.each([
  ['truncated', '{"version":1,"data":{"sendRa'],
  ['newer', '{"version":2,"data":{}}'],
])('a %s document', (_name, text) => {
  it('is reported and not overwritten', async () => {
    const { device, getState } = await launchWithDocuments({ preferences: text })

    getState('preferences').updatePreferences({ sendRateHz: 30 })
    await flushPromises()

    expect(getState('storage').problem).toBe('readFailed')
    expect(device.keyValueStorage.getEntries().preferences).toBe(text)
  })

  it('moves to a backup key on Retry, which ends the problem for later launches', async () => {
    const { device, launch, getState } = await launchWithDocuments({ preferences: text })

    getState('storage').retryStorage()
    await flushPromises()
    await launch()

    expect(device.keyValueStorage.getEntries()['preferences.unreadable']).toBe(text)
    expect(getState('storage').problem).toBeNull()
  })
})
