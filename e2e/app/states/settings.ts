import type { AppDriver } from '../appDriver'
import type { AppStates } from './AppStates'

async function scrollToButton(app: AppDriver, name: string | RegExp) {
  await app.openTab('Settings')
  await app.pinButton(name)
}

export const settingsStates: AppStates = {
  controls: async (app) => {
    await app.openTab('Settings')
    await app.page.getByRole('switch', { name: 'Invert Pitch' }).click()
  },
  'notifications denied': async (app) => {
    await app.controlPreview(({ device }) => {
      device.permissions.setStatus('notifications', 'denied')
      device.appState.setForeground(true)
    })
    await scrollToButton(app, /blocks Levare’s notifications/)
  },
  'about, no hosts': (app) => scrollToButton(app, 'Open-source licenses'),
  'forget all confirmation': async (app) => {
    await app.pairHost()
    await app.openTab('Settings')
    await app.pressButton('Forget all hosts')
  },
  licenses: async (app) => {
    await app.openTab('Settings')
    await app.pressButton('Open-source licenses')
    await app.page.getByRole('button', { expanded: false }).nth(2).click()
  },
  'failed save': async (app) => {
    await app.controlPreview(({ device }) => device.keyValueStorage.setWriteFailing(true))
    await settingsStates.controls(app)
    await app.expectText('couldn’t be saved')
  },
}
