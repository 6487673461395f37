import { act, screen } from '@testing-library/react-native'
import { advanceRounds, launchAfterPreflight, launchApp, startRealRun } from './testing/appFixture'
import { findText, getButton, openTab, pressButton, pressControl } from './testing/userActions'

/** Returns a function that lists the notifications shown from now on. */
function recordNotifications({ notifications }) {
  const initialCount = notifications.getHistory().length
  return () => notifications.getHistory().slice(initialCount)
}

it('check 10: notifies of the start, each round and the completion with the phone locked', async () => {
  const { device } = await launchAfterPreflight()
  const getNotifications = recordNotifications(device)

  await startRealRun()
  act(() => device.appState.setForeground(false))
  await advanceRounds(4.5)

  expect(getNotifications().map(({ title, hasSound }) => [title, hasSound])).toEqual([
    ['Real run started', false],
    ['Round 1 of 4 finished', true],
    ['Round 2 of 4 finished', true],
    ['Round 3 of 4 finished', true],
    ['Round 4 of 4 finished', true],
    ['Bounce complete', true],
  ])
})

describe('with the link cut in round 2 and restored in round 4', () => {
  let getNotifications

  beforeEach(async () => {
    const { host, device } = await launchAfterPreflight()
    getNotifications = recordNotifications(device)
    await startRealRun()
    await advanceRounds(1.2)
    host.cutLink()
    await advanceRounds(2)
    host.restoreLink()
    await findText('Connected')
  })

  it('shows the current round', async () => {
    expect(await findText('Round 4 of 4')).toBeOnTheScreen()
  })

  it('reports the missed rounds as one notification, and none twice', async () => {
    await advanceRounds(1)

    expect(getNotifications().map(({ title }) => title)).toEqual([
      'Real run started',
      'Round 1 of 4 finished',
      'Rounds 2–3 of 4 finished',
      'Round 4 of 4 finished',
      'Bounce complete',
    ])
  })
})

it('opens Bouncer when a notification launches the app', async () => {
  await launchApp(({ notifications }) => notifications.pressNotification())

  expect(getButton('Bouncer')).toBeSelected()
})

it('leaves the routing map for the job when a notification is pressed', async () => {
  const { device } = await launchAfterPreflight()
  await pressButton(/Routing Map/)

  act(() => device.notifications.pressNotification())

  expect(await findText('Passed with 1 warning')).toBeOnTheScreen()
})

it('turns notifications back on from the notice on Bouncer', async () => {
  await launchAfterPreflight()
  await openTab('Settings')
  await pressControl('switch', 'Notifications')
  await openTab('Bouncer')

  await pressButton(/^Notifications are off/)

  await openTab('Settings')
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked()
})
