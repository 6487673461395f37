import { act, fireEvent, screen } from '@testing-library/react-native'
import { launchApp, launchPairedApp } from './testing/appFixture'
import { advanceTime } from './testing/clock'
import { enterText, findText, getButton, openTab, pressButton } from './testing/userActions'

async function selectHostOption(name: string) {
  await openTab('Connect')
  fireEvent(getButton(/^Studio Mac/), 'longPress')
  await pressButton(name)
}

it('check 1: lists a host on the network without waiting', async () => {
  await launchApp()

  expect(getButton(/Studio Mac/)).toHaveTextContent(/Ready to pair/)
})

it('check 12: shows the empty state after the only host is forgotten', async () => {
  await launchPairedApp()

  await selectHostOption('Forget')
  await pressButton('Forget host')

  expect(await findText('No desktop host found.')).toBeOnTheScreen()
})

it('check 12: does not connect to a forgotten host at the next launch', async () => {
  const { host, relaunchApp } = await launchPairedApp()
  await selectHostOption('Forget')
  await pressButton('Forget host')

  await relaunchApp()
  await advanceTime(10_000, 500)

  expect(host.getPairedPhones()).toMatchObject([{ isConnected: false }])
})

it('lists a forgotten host again after the next search', async () => {
  await launchPairedApp()
  await selectHostOption('Forget')
  await pressButton('Forget host')

  await pressButton('Search again')

  expect(await findText('Ready to pair')).toBeOnTheScreen()
})

it('keeps the host when forgetting is declined', async () => {
  await launchPairedApp()

  await selectHostOption('Forget')
  await pressButton('Keep host')

  expect(getButton(/^Studio Mac,.*Connected/)).toBeOnTheScreen()
})

it('opens on Motion and connects by itself once a host is paired', async () => {
  const { relaunchApp } = await launchPairedApp()

  await relaunchApp()

  expect(getButton('Motion')).toBeSelected()
  expect(await findText('Connected')).toBeOnTheScreen()
})

it('renames a host without the outer spaces', async () => {
  await launchPairedApp()

  await selectHostOption('Rename')
  await enterText('Name', ' Room <B> ')
  await pressButton('Save')

  expect(getButton(/^Room <B>,.*Connected/)).toBeOnTheScreen()
})

it('asks before closing the sheet with an edited name', async () => {
  await launchPairedApp()
  await selectHostOption('Rename')
  await enterText('Name', 'Room B')

  await pressButton('Close')

  expect(screen.getByText('Save the new name?')).toBeOnTheScreen()
})

it('keeps the previous name when the edit is discarded', async () => {
  await launchPairedApp()
  await selectHostOption('Rename')
  await enterText('Name', 'Room B')
  await pressButton('Close')

  await pressButton('Discard')

  expect(screen.queryByLabelText('Name')).toBeNull()
  expect(getButton(/^Studio Mac,/)).toBeOnTheScreen()
})

it('refuses an empty host name', async () => {
  await launchPairedApp()

  await selectHostOption('Rename')
  await enterText('Name', '  ')
  await pressButton('Save')

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen()
})

it('makes a host the favorite through its screen reader action', async () => {
  await launchPairedApp()
  await openTab('Connect')

  await act(async () =>
    fireEvent(getButton(/^Studio Mac/), 'accessibilityAction', {
      nativeEvent: { actionName: 'favorite' },
    }),
  )

  expect(getButton(/^Studio Mac,.*Favorite/)).toBeOnTheScreen()
})

it('offers the system settings when local network access is denied', async () => {
  const { device } = await launchApp(({ hostDiscovery }) => hostDiscovery.setError('denied'))

  await pressButton('Open system settings')

  expect(device.permissions.getSettingsOpenCount()).toBe(1)
})

it('returns to Connect with the host unpaired when its token is refused', async () => {
  const { host } = await launchPairedApp()

  host.revokeAllTokens()
  await advanceTime(2_000)

  expect(await findText('No longer paired')).toBeOnTheScreen()
})
