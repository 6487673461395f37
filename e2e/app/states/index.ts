import type { AppStates } from './AppStates'
import { bouncerStates } from './bouncer'
import { connectStates } from './connect'
import { motionStates } from './motion'
import { pairingStates } from './pairing'
import { routingStates } from './routing'
import { settingsStates } from './settings'

const generalStates: AppStates = {
  launch: async ({ page }) => {
    await page.addInitScript(() => {
      let preview
      Object.defineProperty(window, 'preview', {
        get: () => preview,
        set: (value) => {
          preview = value
          preview.application.ready = new Promise(() => {})
        },
      })
    })
    await page.reload()
  },
  'update required': async (app) => {
    await app.pairHost()
    app.host.setProtocolVersion(2)
    await app.expectText('Update required')
  },
  'render error': async (app) => {
    await app.openTab('Motion')
    await app.controlPreview(({ application }) =>
      application.stores.performance.setState({ ccValues: null }),
    )
    await app.expectText('This screen stopped working')
  },
}

export const statesByScreen = {
  connect: connectStates,
  pairing: pairingStates,
  motion: motionStates,
  bouncer: bouncerStates,
  routing: routingStates,
  settings: settingsStates,
  general: generalStates,
}
