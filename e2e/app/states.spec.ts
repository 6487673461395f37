import { expect } from '@playwright/test'
import { findSeriousViolations } from '../support/accessibility'
import { test } from './fixtures'
import { findClippedTexts, findSmallTargets, measureHorizontalOverflow } from './layoutProblems'
import { statesByScreen } from './states'
import { applyVariant } from './variants'

/** These truncate on purpose: names from the host keep one line, and swipe actions cover their row. */
const TRUNCATING_STATES = ['long names, 16 CCs', 'swiped row']

for (const [screenName, states] of Object.entries(statesByScreen)) {
  for (const [stateName, arrangeState] of Object.entries(states)) {
    test(`${screenName}, ${stateName}: is usable at 320 pt in German`, async ({ app }) => {
      await arrangeState(app)

      await applyVariant(app, { model: 'smallPhone', colorScheme: 'light', language: 'de' })

      expect.soft(await measureHorizontalOverflow(app.page)).toBe(0)
      expect.soft(await findSmallTargets(app.page)).toEqual([])
      if (!TRUNCATING_STATES.includes(stateName))
        await expect.poll(() => findClippedTexts(app.page)).toEqual([])
      // axe needs timers, and this state stops the clock.
      if (stateName === 'success') return
      await expect.poll(() => findSeriousViolations(app.page)).toEqual([])
    })
  }
}
