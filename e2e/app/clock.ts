import { expect, type Page } from '@playwright/test'

/**
 * Installs Playwright's clock, but keeps the browser's animation frames. CSS animations follow
 * those, and a sheet never reports its dismissal if its animation ends before the next frame.
 */
export async function installClock(page: Page) {
  const context = page.context()
  await context.addInitScript(() => {
    window.nativeFrames = { requestAnimationFrame, cancelAnimationFrame }
  })
  await context.clock.install()
  await context.addInitScript(() => {
    const { requestAnimationFrame, cancelAnimationFrame } = window.nativeFrames
    window.requestAnimationFrame = (callback) =>
      requestAnimationFrame(() => callback(performance.now()))
    window.cancelAnimationFrame = cancelAnimationFrame
  })
}

/** `pauseAt` rejects if its time has already passed when the call reaches the page. */
export async function pauseClock(page: Page) {
  await expect(async () => {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500)
  }).toPass()
}
