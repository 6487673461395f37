import { pairTestPhone } from '@levare/desktop/src/testing/pairTestPhone'
import { expect, lockPairing, openConsole, requestPairing, test } from './fixtures'

test('opens on the pairing code while no phone is paired', async ({ page, desktop }) => {
  const { code } = desktop.services.hostServer.getPairingState()

  await openConsole(page, desktop)

  await expect(page.getByRole('img', { name: 'Pairing code' })).toHaveText(code)
})

test('opens on the mappings once a phone is paired', async ({ page, desktop }) => {
  await pairTestPhone(desktop)

  await openConsole(page, desktop)

  await expect(page).toHaveTitle('Mappings · Levare Desktop')
})

test('shows the address and port for manual entry', async ({ page, desktop }) => {
  await openConsole(page, desktop, 'connect')

  await expect(page.getByRole('definition')).toHaveText(['127.0.0.1', String(desktop.port)])
})

test('shows the code on any page when a phone asks to pair', async ({ page, desktop }) => {
  await openConsole(page, desktop, 'bouncer')

  await requestPairing(desktop)

  await expect(page.getByRole('alert')).toContainText(
    desktop.services.hostServer.getPairingState().code,
  )
})

test('disconnects a revoked phone', async ({ page, desktop }) => {
  const phone = await pairTestPhone(desktop)
  await openConsole(page, desktop, 'connect')

  await page.getByRole('button', { name: 'Revoke' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click()

  expect((await phone.closed).reason).toMatch(/revoked/i)
})

test('ends a pairing lock', async ({ page, desktop }) => {
  await lockPairing(desktop)
  await openConsole(page, desktop, 'connect')

  await page.getByRole('button', { name: 'Allow pairing now' }).click()

  await expect(page.getByRole('img', { name: 'Pairing code' })).toHaveText(/^\d{6}$/)
})
