import { expect } from '@playwright/test'
import { test } from './fixtures'
import { motionStates, startStreaming } from './states/motion'
import { applyVariant } from './variants'

function measureScrollRange(app) {
  const scrollView = app.page.getByRole('radiogroup').locator('../..')
  return scrollView.evaluate((element) => element.scrollHeight - element.clientHeight)
}

for (const mode of ['Sensor', 'AR', 'Combo']) {
  test(`${mode} mode fits 390 × 844 without scrolling`, async ({ app }) => {
    await startStreaming(app, mode)

    await expect.poll(() => measureScrollRange(app)).toBe(0)
  })
}

test('the hold pad fits 320 × 568 in Combo mode without scrolling', async ({ app }) => {
  await motionStates['hold pad idle'](app)

  await applyVariant(app, { model: 'smallPhone', colorScheme: 'light', language: 'de' })

  await expect.poll(() => measureScrollRange(app)).toBe(0)
})

test('the streaming button stays in place when a notice appears', async ({ app }) => {
  await startStreaming(app)
  const initialBounds = await app.getButton('Stop streaming').boundingBox()

  await app.cutLink()

  const bounds = await app.getButton('Stop streaming').boundingBox()
  expect(bounds.y + bounds.height / 2).toBeCloseTo(initialBounds.y + initialBounds.height / 2)
})

test.describe('the hold pad', () => {
  test.beforeEach(async ({ app }) => {
    await startStreaming(app)
    await app.page.getByRole('switch', { name: 'Hold to send' }).click()
    await app.getButton('Hold here to send').hover()
    await app.page.mouse.down()
    await app.expectText('Sending')
  })

  test('stays held when the finger slides off it', async ({ app }) => {
    await app.page.mouse.move(5, 5, { steps: 5 })

    await expect(app.getButton('Sending')).toBeVisible()
  })

  test('tells the host when it is released', async ({ app }) => {
    await app.page.mouse.up()

    await expect.poll(() => app.host.motionFrames.at(-1).isStreaming).toBe(false)
  })
})
