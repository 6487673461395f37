import { expect } from '@playwright/test'
import { test } from './fixtures'
import { swipeHost } from './states/connect'
import { openRoutingMap } from './states/routing'

test('a swipe on a saved host offers Forget', async ({ app }) => {
  await app.pairHost()
  await app.openTab('Connect')

  await swipeHost(app, /^Studio Mac/)
  await app.pressButton('Forget')

  await expect(app.getButton('Forget host')).toBeVisible()
})

test('dragging the smoothing slider past its end sets the maximum', async ({ app }) => {
  await app.openTab('Settings')
  const slider = app.page.getByRole('slider', { name: 'Smoothing' })
  const { y, height } = await slider.boundingBox()

  await slider.hover()
  await app.page.mouse.down()
  await app.page.mouse.move(389, y + height / 2, { steps: 8 })
  await app.page.mouse.up()

  await expect(slider).toHaveAttribute('aria-valuetext', '0.90')
})

test('a search in a scrolled map of 2,000 rows starts at its first match', async ({ app }) => {
  await openRoutingMap(app, 'largeTemplate')
  await app.page.getByText('Violins I Legato (Close)').hover()
  await app.page.mouse.wheel(0, 50_000)

  await app.page.getByRole('textbox').fill('flote')

  await expect(app.page.getByLabel(/^Flöte Legato \(Close\)/)).toBeInViewport()
})
