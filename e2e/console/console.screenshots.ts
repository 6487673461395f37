import { german } from '@levare/desktop/console/src/i18n/de'
import { english } from '@levare/desktop/console/src/i18n/en'
import { createDesktopEnvironment } from '@levare/desktop/src/testing/testDesktop'
import { test, type Page, type ViewportSize } from '@playwright/test'
import { writeContactSheet, type Screenshot } from '../support/contactSheet'
import { consoleStates } from './states'

const NARROW = {
  name: 'narrow',
  viewport: { width: 380, height: 760 },
  columnCount: 6,
  sheetSize: 6,
}
const WIDE = { name: 'wide', viewport: { width: 1280, height: 800 }, columnCount: 2, sheetSize: 4 }
const VARIANTS = [
  { ...NARROW, colorScheme: 'light', locale: 'de', text: german },
  { ...NARROW, colorScheme: 'dark', locale: 'en', text: english },
  { ...WIDE, colorScheme: 'light', locale: 'en', text: english },
  { ...WIDE, colorScheme: 'dark', locale: 'de', text: german },
] as const

/** Grows the viewport to the page's height, so that the fixed navigation stays in position. */
async function capturePage(page: Page, viewport: ViewportSize) {
  if (!(await page.getByRole('dialog').isVisible())) {
    const height = await page.evaluate(() => document.documentElement.scrollHeight)
    await page.setViewportSize({ ...viewport, height })
  }
  await page.mouse.move(0, 0)
  return page.screenshot({ animations: 'disabled' })
}

for (const { name, viewport, columnCount, sheetSize, colorScheme, locale, text } of VARIANTS) {
  const sheetName = `console-${name}-${colorScheme}-${locale}`

  test(sheetName, async ({ browser }) => {
    const screenshots: Screenshot[] = []
    for (const [caption, enterState] of Object.entries(consoleStates)) {
      const environment = createDesktopEnvironment()
      const page = await browser.newPage({ viewport, colorScheme, locale })
      page.setDefaultTimeout(30_000)
      await enterState({ page, environment, text })
      screenshots.push({ caption, png: await capturePage(page, viewport) })
      await page.close()
      await environment.dispose()
    }

    for (let sheetNumber = 1; screenshots.length > 0; sheetNumber++) {
      const sheet = screenshots.splice(0, sheetSize)
      await writeContactSheet(browser, `${sheetName}-${sheetNumber}`, sheet, columnCount)
    }
  })
}
