import { pairTestPhone } from '@levare/desktop/src/testing/pairTestPhone'
import type { TestDesktop } from '@levare/desktop/src/testing/testDesktop'
import type { Page } from '@playwright/test'
import { expect, getSavedMappings, openConsole, test } from './fixtures'

function getSentMessages(desktop: TestDesktop) {
  return desktop.midiDriver.sentMessages.map(({ message }) => message)
}

function expectSavedModulation(desktop: TestDesktop, fields: Record<string, unknown>) {
  return expect.poll(() => getSavedMappings(desktop)[0]).toMatchObject(fields)
}

async function enterText(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).last().fill(text)
  await page.keyboard.press('Enter')
}

test.beforeEach(async ({ page, desktop }) => {
  await openConsole(page, desktop, 'mappings')
  await page.getByRole('button', { name: 'Modulation' }).click()
})

test('shows the live input', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)

  await phone.streamPose({ roll: -0.21 })

  await expect(page.getByRole('meter', { name: 'Roll' })).toContainText('−0.21')
})

test('shows the values that were sent', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)

  await phone.streamPose({ pitch: 0.5, roll: -0.5 })

  await expect(page.getByTestId('sent-value')).toHaveText(['127', '0', '64'])
})

test('moves the point along the curve', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)
  await page.getByLabel('Curve').selectOption('Exponential')

  await phone.streamPose({ pitch: 0.25 })

  await expect(page.getByTestId('curve-point').first()).toHaveAttribute(
    'style',
    'left: 75%; bottom: 56.25%;',
  )
})

test('sends to an edited target while the phone streams', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)
  await phone.streamPose({ pitch: 0.5 })

  await page.getByLabel('Channel').selectOption({ label: '3' })
  await enterText(page, 'CC number', '21')
  await enterText(page, 'Output to', '100')

  await expect.poll(() => getSentMessages(desktop).at(-1)).toEqual([0xb2, 21, 100])
})

test('sends no CC 7 while 72 is being typed', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)

  await page.getByLabel('CC number').fill('7')
  await phone.streamPose({ pitch: 0.5 })
  await enterText(page, 'CC number', '72')

  await expect.poll(() => getSentMessages(desktop)).toContainEqual([0xb0, 72, 127])
  expect(getSentMessages(desktop).map(([, controller]) => controller)).not.toContain(7)
})

test('sends only the soloed controller', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)
  await page.getByRole('listitem', { name: 'Expression' }).getByLabel('Solo').click()
  await expect
    .poll(() => desktop.services.getPreferences().presets[0].soloMappingId)
    .toBe('expression')

  await phone.streamPose({ pitch: 0.5, roll: 0.5 })

  expect(getSentMessages(desktop)).toEqual([[0xb0, 11, 127]])
})

for (const [name, text, message] of [
  ['CC number', '300', 'Enter 0 to 119.'],
  ['CC number', '1.5', 'Enter a whole number.'],
  ['From', '0.9', 'Must be below 0.5.'],
  ['Label', '  ', 'Enter a name.'],
]) {
  test(`explains why "${text}" is invalid for ${name}`, async ({ page }) => {
    await enterText(page, name, text)

    await expect(page.getByLabel(name, { exact: true })).toHaveAccessibleDescription(message)
  })
}

test('reads a 14-bit value with a thousands separator', async ({ page }) => {
  await page.getByLabel('Pitch bend', { exact: true }).check()

  await enterText(page, 'Output to', '12,000')

  await expect(page.getByLabel('Output to')).toHaveValue('12000')
})

test('shows an edit in a second tab', async ({ page, desktop }) => {
  const secondTab = await page.context().newPage()
  await openConsole(secondTab, desktop, 'mappings')

  await enterText(page, 'Label', 'Dynamics')

  await expect(secondTab.getByRole('listitem', { name: 'Dynamics' })).toBeVisible()
})

test('blends in a weighted axis', async ({ page, desktop }) => {
  await page.getByRole('button', { name: 'Remove Y' }).click()
  await page.getByRole('button', { name: 'Blend in a movement' }).click()
  await enterText(page, 'Weight', '-0,5')

  await expectSavedModulation(desktop, {
    source: [
      { axis: 'pitch', weight: 1 },
      { axis: 'roll', weight: -0.5 },
    ],
  })
})

test('keeps every step of a quickly moved slider', async ({ page, desktop }) => {
  await page.getByLabel('Dead zone').focus()

  for (let step = 0; step < 20; step++) await page.keyboard.press('ArrowRight')

  await expectSavedModulation(desktop, { deadZone: 0.2 })
})

test('calibrates the input range from a movement', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)
  await page.getByRole('button', { name: 'Calibrate' }).click()

  for (const pitch of [0.15, 0.65, 0.35]) {
    await phone.streamPose({ pitch })
    await expect(page.getByRole('dialog')).toContainText(String(pitch))
  }
  await page.getByRole('button', { name: 'Use this range' }).click()

  await expectSavedModulation(desktop, { inputRange: { min: 0.15, max: 0.65 } })
})

test('adds a mapping', async ({ page, desktop }) => {
  await page.getByRole('button', { name: 'Add mapping' }).click()

  await expect.poll(() => getSavedMappings(desktop).at(-1)?.label).toBe('New mapping')
})

test('ends the solo when its mapping is deleted', async ({ page }) => {
  await page.getByLabel('Solo').first().click()

  await page.getByRole('button', { name: 'Delete', exact: true }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()

  await expect(page.getByRole('listitem')).toHaveText([/Expression.*Value/, /Filter.*Value/])
})
