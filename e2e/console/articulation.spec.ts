import { violins } from '@levare/desktop/src/articulation/testing/orchestraSets'
import { pairTestPhone } from '@levare/desktop/src/testing/pairTestPhone'
import { expect, openConsole, test } from './fixtures'

test.beforeEach(async ({ page, desktop }) => {
  desktop.services.updatePreferences({ articulationSets: [violins] })
  await openConsole(page, desktop, 'articulation')
})

test('sends a clicked technique to the phone', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)

  await page.getByRole('button', { name: 'Pizzicato' }).click()

  await expect.poll(phone.getPerformance).toMatchObject({ technique: 'Pizzicato' })
})

test('marks the technique of a played keyswitch', async ({ page, desktop }) => {
  desktop.midiDriver.receiveMessage([0x90, 28, 100])

  await expect(page.getByRole('button', { pressed: true })).toContainText('Tremolo')
})

test('learns the trigger and channel of a new technique', async ({ page, desktop }) => {
  await page.getByRole('button', { name: 'Add set' }).click()
  await page.getByRole('button', { name: 'Add technique' }).click()
  await page.getByRole('textbox', { name: 'Technique' }).fill('Marcato')
  await page.getByRole('button', { name: 'Learn' }).click()
  await page.getByText('Listening for MIDI').waitFor()

  desktop.midiDriver.receiveMessage([0xb4, 32, 52])

  await expect
    .poll(() => desktop.services.getPreferences().articulationSets[1])
    .toMatchObject({
      channel: 5,
      techniques: [{ name: 'Marcato', trigger: { kind: 'cc', number: 32, value: 52 } }],
    })
})

test('reports two techniques with the same trigger', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit' }).click()

  await page.getByRole('group', { name: 'Tremolo' }).getByLabel('Note').selectOption('C0 (24)')

  await expect(page.getByRole('alert')).toContainText('“Legato” already has this trigger.')
})
