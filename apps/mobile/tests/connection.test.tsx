import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { launchPairedApp, launchStreamingApp } from './testing/appFixture'
import { advanceTime } from './testing/clock'
import { findText, getButton } from './testing/userActions'

async function launchOfflineApp() {
  const fixture = await launchStreamingApp()
  fixture.host.cutLink()
  await advanceTime(65_000, 1_000)
  return fixture
}

it('check 8: shows Reconnecting within 5 s of losing the link', async () => {
  const { host } = await launchStreamingApp()

  host.cutLink()
  await advanceTime(5_000)

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen()
})

it('check 8: shows Offline with streaming paused after 60 s', async () => {
  await launchOfflineApp()

  expect(screen.getByText('Offline')).toBeOnTheScreen()
  expect(getButton(/^Streaming is paused/)).toBeOnTheScreen()
})

it('check 8: reconnects when the link returns, and waits for Resume', async () => {
  const { host } = await launchOfflineApp()

  host.restoreLink()
  await advanceTime(13_000, 500)

  expect(await findText('Connected')).toBeOnTheScreen()
  expect(getButton('Resume streaming')).toBeEnabled()
})

it('announces a lost connection to the screen reader', async () => {
  const { host } = await launchPairedApp()
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()

  host.cutLink()
  await advanceTime(5_000, 500)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Reconnecting')
})

it('shows "Update required" when the host sends a newer version', async () => {
  const { host } = await launchPairedApp()

  host.setProtocolVersion(2)
  await advanceTime(2_000)

  expect(await findText('Update required')).toBeOnTheScreen()
})
