import { screen } from '@testing-library/react-native'
import { launchApp, launchPairedApp } from './testing/appFixture'
import { advanceTime } from './testing/clock'
import { enterText, findText, getButton, openTab, pressButton } from './testing/userActions'

async function enterFiveWrongCodes() {
  await pressButton(/Studio Mac/)
  for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterText('Pairing code', '000000')
    await findText(`That code didn’t match. ${attemptsLeft} left.`)
  }
  await enterText('Pairing code', '000000')
  await findText('Too many wrong codes.')
}

async function submitAddress(address: string) {
  await pressButton('Add manually')
  await enterText('IP address or name', address)
  await pressButton('Continue')
}

it('check 2: shows Connected on Motion after the correct code', async () => {
  await launchPairedApp()

  expect(getButton('Motion')).toBeSelected()
  expect(screen.getByText('Connected')).toBeOnTheScreen()
})

it('check 2: lists the paired host once, as saved', async () => {
  await launchPairedApp()

  await openTab('Connect')

  expect(screen.getByText('Saved hosts')).toBeOnTheScreen()
  expect(screen.getAllByText('Studio Mac')).toHaveLength(1)
})

it('check 3: shows an error for each wrong code, then "Try again in 60 s"', async () => {
  await launchApp()

  await enterFiveWrongCodes()

  expect(screen.getByText('Try again in 60 s')).toBeOnTheScreen()
})

it('counts the lock down', async () => {
  await launchApp()
  await enterFiveWrongCodes()

  await advanceTime(18_000, 500)

  expect(screen.getByText('Try again in 42 s')).toBeOnTheScreen()
})

it('pairs once the lock has ended', async () => {
  await launchApp()
  await enterFiveWrongCodes()

  await advanceTime(61_000, 500)
  await enterText('Pairing code', '123456')

  expect(await findText(/^Paired/)).toBeOnTheScreen()
})

it('pairs with a typed address and a pasted code', async () => {
  const { host } = await launchApp()

  await submitAddress(` 127,0,0,1:${host.port} `)
  await enterText('Pairing code', '123 456')

  expect(await findText(/^Paired/)).toBeOnTheScreen()
})

it('names the cause when the port is out of range', async () => {
  await launchApp()

  await submitAddress('127.0.0.1:70000')

  expect(screen.getByText('The port must be between 1 and 65535.')).toBeOnTheScreen()
})

it('keeps the typed address when nothing answers there', async () => {
  const { host } = await launchApp()
  host.cutLink()

  await submitAddress(`127.0.0.1:${host.port}`)
  await advanceTime(5_000, 500)

  expect(screen.getByText(/^Nothing answers at this address/)).toBeOnTheScreen()
  expect(screen.getByLabelText('IP address or name')).toHaveDisplayValue(`127.0.0.1:${host.port}`)
})

it('keeps the typed address when the sheet is closed and reopened', async () => {
  await launchApp()
  await pressButton('Add manually')
  await enterText('IP address or name', 'Studio-Mac.local')

  await pressButton('Close')
  await pressButton('Add manually')

  expect(screen.getByLabelText('IP address or name')).toHaveDisplayValue('Studio-Mac.local')
})
