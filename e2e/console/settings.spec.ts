import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createFakeMidiDriver } from '@levare/desktop/src/midi/testing/fakeMidiDriver'
import { pairTestPhone } from '@levare/desktop/src/testing/pairTestPhone'
import { expect, openConsole, test } from './fixtures'

test('sends to the chosen MIDI output', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)
  await openConsole(page, desktop, 'settings')

  await page.getByLabel('MIDI output').selectOption('Loopback Port')
  await expect.poll(() => desktop.services.getPreferences().midi.outputPort).not.toBeNull()
  await phone.streamPose({ pitch: 0.5 })

  expect(desktop.midiDriver.sentMessages[0].portName).toBe('Loopback Port')
})

test('reports an output that is unplugged', async ({ page, desktop }) => {
  desktop.services.updatePreferences({ midi: { outputPort: 'Loopback Port', inputPort: null } })
  await openConsole(page, desktop, 'mappings')

  desktop.midiDriver.system.portNames = []

  await expect(page.getByRole('alert')).toContainText('Your MIDI output is disconnected')
})

test('finds a MIDI system that was missing at start', async ({ page, environment }) => {
  const midiDriver = createFakeMidiDriver({ isAvailable: false })
  await openConsole(page, await environment.startDesktop({ midiDriver }))
  await page.getByRole('button', { name: 'Open Settings' }).click()

  midiDriver.system.isAvailable = true
  await page.getByRole('button', { name: 'Check again' }).click()

  await expect(page.getByLabel('MIDI output')).toBeVisible()
})

test('switches to German', async ({ page, desktop }) => {
  await openConsole(page, desktop, 'settings')

  await page.getByLabel('Deutsch').check()

  await expect(page.locator('html[lang=de] h1')).toHaveText('Einstellungen')
})

test('names the kept copy of unreadable settings', async ({ page, environment }) => {
  writeFileSync(environment.settingsPath, '{')

  await openConsole(page, await environment.startDesktop())

  await expect(page.getByRole('alert')).toContainText(`${environment.settingsPath}.unreadable-`)
})

test('saves again after a failed save', async ({
  page,
  desktop,
  environment: { settingsPath },
}) => {
  await openConsole(page, desktop, 'settings')
  rmSync(settingsPath)
  mkdirSync(settingsPath)
  await page.getByLabel('English').check()
  await expect(page.getByRole('alert')).toContainText('could not be saved')

  rmSync(settingsPath, { recursive: true })
  await page.getByRole('button', { name: 'Save again' }).click()

  await expect(page.getByRole('alert')).toBeHidden()
  expect(JSON.parse(readFileSync(settingsPath, 'utf8')).preferences.locale).toBe('en')
})

test('reconnects when a stopped host starts again', async ({ page, desktop, environment }) => {
  await openConsole(page, desktop, 'connect')
  await desktop.stop()
  await expect(page.getByRole('alert')).toContainText('Levare Desktop has stopped.')

  const consolePort = Number(new URL(desktop.consoleUrl).port)
  await environment.startDesktop({ consolePort, hostName: 'Mix Room' })

  await expect(page.getByRole('navigation')).toContainText('Mix Room')
})
