import { writeContactSheet, type Screenshot } from '../support/contactSheet'
import { test } from './fixtures'
import { statesByScreen } from './states'
import { applyVariant, type Variant } from './variants'

const VARIANTS: Record<string, Variant> = {
  '390-light-en': { model: 'phone', colorScheme: 'light', language: 'en' },
  '390-dark-de': { model: 'phone', colorScheme: 'dark', language: 'de' },
  '390-light-de-large-text': {
    model: 'phone',
    colorScheme: 'light',
    language: 'de',
    hasLargeText: true,
  },
  '430-dark-en': { model: 'largePhone', colorScheme: 'dark', language: 'en' },
  '320-light-de': { model: 'smallPhone', colorScheme: 'light', language: 'de' },
  '320-dark-en': { model: 'smallPhone', colorScheme: 'dark', language: 'en' },
  'tablet-light-en': { model: 'tablet', colorScheme: 'light', language: 'en' },
  'tablet-dark-de': { model: 'tabletPortrait', colorScheme: 'dark', language: 'de' },
}

const COLUMN_COUNTS = { smallPhone: 6, phone: 6, largePhone: 6, tablet: 3, tabletPortrait: 5 }
const ROWS_PER_SHEET = 2

for (const [screenName, states] of Object.entries(statesByScreen)) {
  test(`app: ${screenName}`, async ({ browser, launchApp }) => {
    const screenshotsByVariant: Record<string, Screenshot[]> = {}

    for (const [caption, arrangeState] of Object.entries(states)) {
      const app = await launchApp()
      await test.step(caption, () => arrangeState(app))
      for (const [variantName, variant] of Object.entries(VARIANTS)) {
        await applyVariant(app, variant)
        screenshotsByVariant[variantName] ??= []
        screenshotsByVariant[variantName].push({ caption, png: await app.page.screenshot() })
      }
      await app.close()
    }

    for (const [variantName, screenshots] of Object.entries(screenshotsByVariant)) {
      const columnCount = COLUMN_COUNTS[VARIANTS[variantName].model]
      for (let sheetNumber = 1; screenshots.length > 0; sheetNumber++) {
        const name = `app-${screenName}-${variantName}-${sheetNumber}`
        await writeContactSheet(
          browser,
          name,
          screenshots.splice(0, columnCount * ROWS_PER_SHEET),
          columnCount,
        )
      }
    }
  })
}
