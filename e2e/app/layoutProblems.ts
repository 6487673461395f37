import { MIN_TOUCH_TARGET } from '@levare/shared/theme'
import type { Page } from '@playwright/test'

const CONTROL_SELECTOR =
  ':is(button, input, [role=tab], [role=radio], [role=switch], [role=slider]):not([aria-hidden=true] *)'

export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_TARGET,
    )
}

/** Lists the texts that are truncated, or that reach beyond the window or an ancestor that clips them. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]:not(input)')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isClipped(element: Element) {
        if (element.scrollWidth > element.clientWidth + 1) return true
        const { left, right } = element.getBoundingClientRect()
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          const { overflowX } = getComputedStyle(ancestor)
          if (overflowX === 'auto') return false
          const bounds = ancestor.getBoundingClientRect()
          if (overflowX !== 'visible' && (left < bounds.left - 1 || right > bounds.right + 1))
            return true
        }
        return false
      }
      return elements.filter(isClipped).map((element) => element.textContent)
    })
}

export function measureHorizontalOverflow(page: Page): Promise<number> {
  return page.locator('#root').evaluate((root) => root.scrollWidth - root.clientWidth)
}
