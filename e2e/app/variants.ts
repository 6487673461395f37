import { deviceModels } from '@levare/dev/preview/deviceModels'
import { expect } from '@playwright/test'
import type { AppDriver } from './appDriver'

export type Variant = {
  model: keyof typeof deviceModels
  colorScheme: 'light' | 'dark'
  language: 'en' | 'de'
  hasLargeText?: boolean
}

/** Long enough for a layout pass and the sheet's transition. */
const SETTLING_TIME_MS = 550

/** Chromium drops the change event if a render reads the media query first, so this repeats the switch. */
async function setColorScheme({ page }: AppDriver, colorScheme: Variant['colorScheme']) {
  const expectedColor = colorScheme === 'dark' ? 'rgb(18, 16, 13)' : 'rgb(244, 239, 223)'
  await expect(async () => {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator('#root > div'))
      .toHaveCSS('background-color', expectedColor, { timeout: 1_000 })
      .catch(async (error) => {
        await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' })
        throw error
      })
  }).toPass()
}

export async function applyVariant(
  app: AppDriver,
  { model, colorScheme, language, hasLargeText = false }: Variant,
) {
  const { width, height } = deviceModels[model]
  await setColorScheme(app, colorScheme)
  await app.page.setViewportSize({ width, height })
  await app.controlPreview(
    ({ application }, tag) => void application.i18n.changeLanguage(tag),
    language,
  )
  await app.controlPreview(({ setTextScale }, scale) => setTextScale(scale), hasLargeText ? 2 : 1)
  await app.page.waitForTimeout(SETTLING_TIME_MS)
}
