import { act, fireEvent, screen } from '@testing-library/react-native'
import { launchApp, launchPairedApp } from './testing/appFixture'
import { waitUntil } from './testing/clock'
import { getButton, openTab, pressButton, pressControl } from './testing/userActions'

async function launchSettings(configureDevice?) {
  const fixture = await launchPairedApp(configureDevice)
  await openTab('Settings')
  return fixture
}

it('sends an invert hint to the host', async () => {
  const { host } = await launchSettings()

  await pressControl('switch', 'Invert Roll')

  await waitUntil(() =>
    expect(host.motionFrames.at(-1).invert).toEqual({ pitch: false, roll: true, yaw: false }),
  )
})

it('keeps a setting across a restart', async () => {
  const { relaunchApp } = await launchSettings()
  await pressControl('radio', '30 Hz')

  await relaunchApp()
  await openTab('Settings')

  expect(screen.getByRole('radio', { name: '30 Hz' })).toBeChecked()
})

it('steps the smoothing through its screen reader action', async () => {
  await launchSettings()

  await act(async () =>
    fireEvent(screen.getByLabelText('Smoothing'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    }),
  )

  expect(screen.getByText('0.15')).toBeOnTheScreen()
})

it('lets the screen sleep when "Keep screen awake" is off', async () => {
  const { device } = await launchSettings()

  await pressControl('switch', 'Keep screen awake')

  expect(device.keepAwake.isHeld()).toBe(false)
})

it('switches to German at once', async () => {
  await launchSettings()

  await pressControl('radio', 'Deutsch')

  expect(screen.getByText('Glättung')).toBeOnTheScreen()
  expect(screen.getByText('0,20')).toBeOnTheScreen()
})

it('follows the system language by default', async () => {
  await launchApp(({ systemLocale }) => systemLocale.setLanguageTags(['fr-CH', 'de-CH']))

  expect(getButton('Manuell hinzufügen')).toBeOnTheScreen()
})

it('disconnects and clears the keychain on "Forget all hosts"', async () => {
  const { host, device } = await launchSettings()

  await pressButton('Forget all hosts')
  await pressButton('Forget all')

  await waitUntil(() => expect(host.getPairedPhones()).toMatchObject([{ isConnected: false }]))
  expect(device.tokenStorage.getEntries()).toEqual({})
})

it('disables "Forget all hosts" without a saved host', async () => {
  await launchApp()

  await openTab('Settings')

  expect(getButton('Forget all hosts')).toBeDisabled()
})

it('shows a failed save, and saves the change on Retry', async () => {
  const { device } = await launchSettings()
  device.keyValueStorage.setWriteFailing(true)
  await pressControl('radio', '60 Hz')
  device.keyValueStorage.setWriteFailing(false)

  await pressButton(/couldn’t be saved/)

  expect(device.keyValueStorage.getEntries().preferences).toContain('"sendRateHz":60')
})
