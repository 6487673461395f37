import type { AppDriver } from '../appDriver'
import { pauseClock } from '../clock'
import type { AppStates } from './AppStates'

/** Pins a step that otherwise ends by itself within seconds. */
const pinStep = (app: AppDriver, name: string) =>
  app.controlPreview(({ application }, step) => application.stores.pairing.setState({ step }), {
    name,
  })

export const pairingStates: AppStates = {
  connecting: async (app) => {
    await app.openPairing()
    await pinStep(app, 'connecting')
  },
  'code entry': async (app) => {
    await app.openPairing()
    await app.enterCode('482')
  },
  checking: async (app) => {
    await pairingStates['wrong code'](app)
    await pinStep(app, 'checking')
  },
  'wrong code': async (app) => {
    await app.openPairing()
    await app.enterCode('482913')
    await app.expectText('4 tries left')
  },
  locked: async (app) => {
    await app.openPairing()
    for (const expectedText of ['4 tries', '3 tries', '2 tries', '1 try', 'Try again in']) {
      await app.enterCode('482913')
      await app.expectText(expectedText)
    }
  },
  success: async (app) => {
    await app.openPairing()
    await pauseClock(app.page)
    await app.enterCode('123456')
    await app.expectText('Paired.')
    // The staggered shapes start to move at the first frame after their delay.
    await app.page.clock.runFor(300)
    await app.page.evaluate(() => new Promise(requestAnimationFrame))
    await app.page.clock.runFor(700)
  },
  'connection lost': async (app) => {
    await app.openPairing()
    await app.host.restart()
    await app.expectText('The connection was lost')
  },
}
