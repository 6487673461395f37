import { writeContactSheet } from '../support/contactSheet'
import { test } from './fixtures'
import { statesByScreen } from './states'
import { applyVariant } from './variants'

const { connect, motion, bouncer, routing } = statesByScreen

const SCREENS = [
  ['Connect', connect['saved hosts'], 'light'],
  ['Motion', motion['streaming Sensor'], 'light'],
  ['Bouncer', bouncer['run with 4 rounds'], 'dark'],
  ['Routing Map', routing.filtered, 'dark'],
] as const

test('the picture to copy to docs/screens.png', async ({ browser, launchApp }) => {
  const screenshots = []
  for (const [caption, arrangeState, colorScheme] of SCREENS) {
    const app = await launchApp()
    await arrangeState(app)
    await applyVariant(app, { model: 'phone', colorScheme, language: 'en' })
    screenshots.push({ caption, png: await app.page.screenshot() })
    await app.close()
  }
  await writeContactSheet(browser, 'screens', screenshots, SCREENS.length)
})
