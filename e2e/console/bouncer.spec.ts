import path from 'node:path'
import { pairTestPhone } from '@levare/desktop/src/testing/pairTestPhone'
import type { Page } from '@playwright/test'
import { createProjectFile, expect, openConsole, test } from './fixtures'

async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click()
}

async function enterPath(page: Page, text: string) {
  await page.getByLabel('Path', { exact: true }).fill(text)
  await page.keyboard.press('Enter')
}

test.beforeEach(async ({ page, desktop, environment }) => {
  const { getPreferences, updatePreferences } = desktop.services
  const projectFile = createProjectFile(environment)
  updatePreferences({ bounce: { ...getPreferences().bounce, projectFile } })
  await openConsole(page, desktop, 'bouncer')
})

test('says that only Ardour is supported', async ({ page }) => {
  await expect(page.getByText('Ardour is the only DAW supported for bounces.')).toBeVisible()
})

test('picks a project in the directory browser', async ({ page, desktop, environment }) => {
  const projectFile = createProjectFile(environment, '4M1_Finale')

  await page.getByRole('button', { name: 'Ardour project' }).click()
  await clickButtons(page, 'Parent folder', '4M1_Finale', '4M1_Finale.ardour')

  await expect.poll(() => desktop.services.getPreferences().bounce).toMatchObject({ projectFile })
})

test('sets the export directory from a typed path', async ({ page, desktop, environment }) => {
  const exportDirectory = path.join(environment.dataDirectory, 'Scores')
  await page.getByRole('button', { name: 'The project’s export folder' }).click()
  await page.getByText('interchange').waitFor()

  await enterPath(page, `${exportDirectory}/`)
  await clickButtons(page, 'Use this folder')

  await expect
    .poll(() => desktop.services.getPreferences().bounce)
    .toMatchObject({ exportDirectory })
})

test('sets a new directory as the export directory', async ({ page, desktop }) => {
  await page.getByRole('button', { name: 'The project’s export folder' }).click()
  await clickButtons(page, 'New folder')

  await page.getByLabel('Name of the new folder').fill('Stems')
  await clickButtons(page, 'Create folder')
  await expect(page.getByLabel('Path', { exact: true })).toHaveValue(/Stems$/)
  await clickButtons(page, 'Use this folder')

  await expect
    .poll(() => desktop.services.getPreferences().bounce.exportDirectory)
    .toMatch(/Stems$/)
})

test('reports a typed path that does not exist', async ({ page, environment }) => {
  await page.getByRole('button', { name: 'Ardour project' }).click()
  await page.getByText('interchange').waitFor()

  await enterPath(page, path.join(environment.dataDirectory, 'absent'))

  await expect(page.getByRole('alert')).toHaveText('There is nothing at this path.')
})

test('previews the file name while the pattern is typed', async ({ page }) => {
  await page.getByLabel('File name pattern').fill('{number} {stem} ({project})')

  await expect(page.getByLabel('Example file name')).toHaveText('01 Strings (3M2_Chase).wav')
})

test('names the fault in an invalid pattern', async ({ page }) => {
  await page.getByLabel('File name pattern').fill('{track}')

  await expect(page.getByRole('alert')).toContainText('{track} is not a placeholder.')
})

test('sets the bit depth', async ({ page, desktop }) => {
  await page.getByLabel('16 bit').check()

  await expect.poll(() => desktop.services.getPreferences().bounce.bitDepth).toBe(16)
})

test('shows a job that a phone started', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)

  await phone.sendRequest('bounce.start', { kind: 'mainPresets' })

  await expect(page.getByRole('heading', { name: 'Passed with 1 warning' })).toBeVisible()
})

test('counts every match of a routing search', async ({ page, desktop }) => {
  desktop.bounceEngine.setScenario('largeTemplate')
  await clickButtons(page, 'Preflight Main Presets')
  await page.getByRole('button', { name: 'Routing Map' }).click()

  await page.getByLabel('Search tracks').fill('violins')

  await expect(page.getByText('134 of 2,000 tracks · Showing the first 100')).toBeVisible()
})

test('completes a real run after a passed preflight', async ({ page }) => {
  await clickButtons(page, 'Preflight Main Presets', 'Start real run')

  await expect(page.getByRole('heading', { name: 'Bounce complete' })).toBeVisible()
})

test('keeps the real run disabled after a failed preflight', async ({ page }) => {
  await clickButtons(page, 'Preflight Selection')

  await expect(page.getByRole('heading', { name: '1 check failed' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Start real run' })).toBeDisabled()
})

test('cancels a real run after confirmation', async ({ page, desktop }) => {
  desktop.bounceEngine.setScenario('stalledRound')
  await clickButtons(page, 'Preflight Main Presets', 'Start real run')

  await clickButtons(page, 'Cancel', 'Cancel run')

  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible()
})

test('reports an export directory that cannot be opened', async ({ page, desktop }) => {
  desktop.bounceEngine.setCanOpenExportDirectory(false)

  await clickButtons(page, 'Open export folder')

  await expect(page.getByRole('alert')).toContainText('could not be opened')
})
