import type { Page } from '@playwright/test'
import { expect, openConsole, test } from './fixtures'

async function submitName(page: Page, actionName: string, name: string) {
  await page.getByRole('button', { name: actionName }).click()
  await page.keyboard.type(name)
  await page.keyboard.press('Enter')
}

test.beforeEach(({ page, desktop }) => openConsole(page, desktop, 'mappings'))

test('edits a duplicate without changing the original', async ({ page }) => {
  await submitName(page, 'Duplicate preset', 'Brass')
  await page.getByRole('button', { name: 'Add mapping' }).click()

  await page.getByLabel('Active preset').selectOption('Standard')

  await expect(page.getByRole('listitem')).toHaveCount(3)
})

test('renames a preset', async ({ page }) => {
  await submitName(page, 'Rename preset', ' Strings ')

  await expect(page.getByRole('option')).toHaveText(['Strings'])
})

test('refuses the name of another preset', async ({ page }) => {
  await submitName(page, 'New preset', 'Standard')

  await expect(page.getByRole('alert')).toHaveText('Another preset has this name.')
})

test('deletes the active preset', async ({ page }) => {
  await submitName(page, 'New preset', 'Brass')

  await page.getByRole('button', { name: 'Delete preset' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()

  await expect(page.getByRole('option')).toHaveText(['Standard'])
})

test('keeps the active preset after a restart', async ({ page, desktop, environment }) => {
  await submitName(page, 'New preset', 'Brass')
  await expect.poll(() => desktop.services.getPreferences().presets).toHaveLength(2)

  await desktop.stop()
  await openConsole(page, await environment.startDesktop(), 'mappings')

  await expect(page.getByRole('option', { selected: true })).toHaveText('Brass')
})

test('returns the focus to the button that opened a dialog', async ({ page }) => {
  const button = page.getByRole('button', { name: 'Rename preset' })
  await button.press('Enter')

  await page.getByRole('dialog').press('Escape')

  await expect(button).toBeFocused()
})
