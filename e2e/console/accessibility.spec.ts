import { german } from '@levare/desktop/console/src/i18n/de'
import { english } from '@levare/desktop/console/src/i18n/en'
import type { Page } from '@playwright/test'
import { findSeriousViolations } from '../support/accessibility'
import { expect, test } from './fixtures'
import { consoleStates } from './states'

/** Between them, these states contain every kind of control. */
const STATE_NAMES = [
  'pairing request',
  'mappings with notices',
  'mapping editor with an invalid field',
  'set editor',
  'project picker',
  'preflight failed',
  'real run',
  'no virtual ports',
]

/** Returns the text of each container whose content is wider than it. */
function findOverflowingText(page: Page) {
  return page
    .locator('html, nav, dialog, .panel, button')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent),
    )
}

for (const stateName of STATE_NAMES) {
  test(`${stateName} has no serious axe violation`, async ({ page, environment }) => {
    await consoleStates[stateName]({ page, environment, text: english })

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      await page.waitForFunction(() => document.getAnimations().length === 0)

      expect(await findSeriousViolations(page)).toEqual([])
    }
  })
}

test.describe('in German at 320 px', () => {
  test.use({ locale: 'de', viewport: { width: 320, height: 640 } })

  for (const stateName of STATE_NAMES) {
    test(`${stateName} does not overflow`, async ({ page, environment }) => {
      await consoleStates[stateName]({ page, environment, text: german })

      expect(await findOverflowingText(page)).toEqual([])
    })
  }
})
