import type { AppDriver } from '../appDriver'
import type { AppStates } from './AppStates'

/** Relaunches with the paired host as favorite, and with three more saved hosts and a new one. */
async function addHosts(app: AppDriver) {
  await app.pairHost()
  await app.controlPreview(async ({ device: { keyValueStorage, tokenStorage } }) => {
    const document = JSON.parse(await keyValueStorage.getItem('hosts'))
    const [paired] = document.data
    const lastSeen = new Date(Date.now() - 3 * 86_400_000).toISOString()
    const data = [
      { ...paired, isFavorite: true },
      { ...paired, id: 'touring', name: 'Touring MacBook', lastSeen },
      { ...paired, id: 'stage', name: 'Scoring Stage Control Room (Mac Studio)' },
      { ...paired, id: 'old', name: 'Old iMac', isPaired: false },
    ]
    await keyValueStorage.setItem('hosts', JSON.stringify({ ...document, data }))
    await Promise.all(['touring', 'stage'].map((id) => tokenStorage.setToken(id, 'token')))
  })
  await app.page.reload()
  await app.controlPreview(({ device: { hostDiscovery } }, port) => {
    for (const [id, name] of [
      ['stage', 'Stage'],
      ['mix', 'Mix Room'],
    ]) {
      hostDiscovery.advertiseService({ name, addresses: ['127.0.0.1'], port, txt: { id, v: '1' } })
    }
  }, app.host.port)
  await app.openTab('Connect')
}

async function openHostOptions(app: AppDriver) {
  await app.pairHost()
  await app.openTab('Connect')
  await app.getButton(/^Studio Mac/).hover()
  await app.page.mouse.down()
  await app.expectText('Make favorite')
  await app.page.mouse.up()
}

async function submitAddress(app: AppDriver, address: string, port: string) {
  await app.pressButton('Add manually')
  await app.page.getByRole('textbox', { name: 'IP address or name' }).fill(address)
  await app.page.getByRole('textbox', { name: 'Port' }).fill(port)
  await app.pressButton('Continue')
}

export async function swipeHost(app: AppDriver, name: RegExp) {
  const { x, y, width, height } = await app.getButton(name).boundingBox()
  await app.page.mouse.move(x + width - 20, y + height / 2)
  await app.page.mouse.down()
  await app.page.mouse.move(x + 40, y + height / 2, { steps: 8 })
  await app.page.mouse.up()
}

const removeService = (app: AppDriver) =>
  app.controlPreview(({ device }) => device.hostDiscovery.removeService('Studio Mac'))

export const connectStates: AppStates = {
  searching: async (app) => {
    await removeService(app)
    await app.page.clock.fastForward(5_000)
    await app.controlPreview(({ application }) =>
      application.stores.hosts.setState({ discoveryStatus: 'searching' }),
    )
  },
  'host found': (app) => app.expectText('Ready to pair'),
  'none found': async (app) => {
    await removeService(app)
    await app.page.clock.fastForward(5_000)
    await app.expectText('No desktop host found.')
  },
  'local network denied': (app) =>
    app.controlPreview(({ device }) => device.hostDiscovery.setError('denied')),
  'discovery error': (app) =>
    app.controlPreview(({ device }) => device.hostDiscovery.setError('failed')),
  'saved hosts': addHosts,
  'swiped row': async (app) => {
    await addHosts(app)
    await swipeHost(app, /^Touring MacBook/)
  },
  'host options': openHostOptions,
  rename: async (app) => {
    await openHostOptions(app)
    await app.pressButton('Rename')
    await app.expectText('Rename host')
  },
  'unsaved name': async (app) => {
    await openHostOptions(app)
    await app.pressButton('Rename')
    await app.page.getByRole('textbox', { name: 'Name' }).fill('Control room')
    await app.pressButton('Close')
    await app.expectText('Save the new name?')
  },
  'forget confirmation': async (app) => {
    await openHostOptions(app)
    await app.pressButton('Forget')
    await app.expectText('Forget Studio Mac?')
  },
  'manual field errors': (app) => submitAddress(app, '192.168.1', '70000'),
  'manual unreachable': async (app) => {
    app.host.cutLink()
    await submitAddress(app, '127.0.0.1', String(app.host.port))
    await app.page.clock.fastForward(5_000)
    await app.expectText('Nothing answers')
  },
  'token refused': async (app) => {
    await app.pairHost()
    app.host.revokeAllTokens()
    await app.expectText('No longer paired')
  },
}
