import { createNodeSocket } from '@levare/dev/fakes/createNodeSocket'
import { act, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import {
  advanceRounds,
  launchAfterPreflight,
  launchPairedApp,
  PREFLIGHT_DURATION_MS,
  startRealRun,
} from './testing/appFixture'
import { advanceTime } from './testing/clock'
import { enterText, findText, getButton, openTab, pressButton } from './testing/userActions'

it('check 9: lists the failure first and keeps "Start real run" disabled', async () => {
  await launchAfterPreflight('failingPreflight')

  const [firstRow] = screen.getAllByLabelText(/^(Failed|Warning|OK), /)
  expect(firstRow).toHaveAccessibleName(/^Failed, .*3M2_Chase_Brass\.wav/)
  expect(getButton('Start real run')).toBeDisabled()
})

it('check 11: filters the routing map to the searched track', async () => {
  await launchAfterPreflight()
  await pressButton(/Routing Map/)

  await enterText('Search tracks, buses, files', ' duduk')

  expect(screen.getByLabelText(/, file /)).toHaveAccessibleName(
    'Duduk, to Woodwinds, file 3M2_Chase_Woodwinds.wav',
  )
})

it('marks the matching part of a name', async () => {
  await launchAfterPreflight()
  await pressButton(/Routing Map/)

  await enterText('Search tracks, buses, files', 'glock')

  expect(screen.getByTestId('search-match')).toHaveTextContent('Glock')
})

it('keeps the scroll position of the routing map across a reconnect', async () => {
  const { host } = await launchAfterPreflight()
  await pressButton(/Routing Map/)
  jest.mocked(ScrollView.prototype.scrollTo).mockClear()

  host.cutLink()
  await advanceTime(5_000, 500)
  host.restoreLink()
  await advanceTime(2_000)

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled()
})

it('previews each output name with its round', async () => {
  await launchAfterPreflight()

  expect(screen.getByLabelText(/^3M2_Chase_Brass\.wav, Round 2/)).toBeOnTheScreen()
})

it('fails a Selection preflight when nothing is selected', async () => {
  await launchPairedApp()
  await openTab('Bouncer')

  await pressButton('Preflight Selection')
  await advanceTime(PREFLIGHT_DURATION_MS)

  expect(screen.getByLabelText(/^Failed, .*selected/)).toBeOnTheScreen()
})

it('displays a bounce.state that has only the required fields', async () => {
  let socketListener
  await launchPairedApp((device) => {
    device.createSocket = (url, listener) => createNodeSocket(url, (socketListener = listener))
  })
  await openTab('Bouncer')

  await act(async () =>
    socketListener.onMessage(
      '{"type":"bounce.state","v":1,"payload":{"id":"j7","kind":"selection","phase":"preflightRunning","roundIndex":2,"roundCount":5,"percent":40}}',
    ),
  )

  expect(screen.getByText('Preflight · Selection')).toBeOnTheScreen()
  expect(screen.getByText('Round 2 of 5')).toBeOnTheScreen()
  expect(screen.getByText('40%')).toBeOnTheScreen()
})

it('says that a bounce is already running when the host is busy', async () => {
  const { host } = await launchPairedApp()
  await openTab('Bouncer')
  host.cutLink()
  host.bounceController.startPreflight('mainPresets')

  await pressButton('Preflight Selection')
  host.restoreLink()

  expect(await findText('A bounce is already running on the Mac')).toBeOnTheScreen()
})

it('reports that the export directory could not be opened', async () => {
  const { host } = await launchPairedApp()
  host.bounceEngine.setCanOpenExportDirectory(false)
  await openTab('Bouncer')

  await pressButton('Open export folder on Mac')

  expect(await findText(/^Levare Desktop couldn’t open it/)).toBeOnTheScreen()
})

it('opens the export directory after a completed run', async () => {
  await launchAfterPreflight()
  await startRealRun()
  await advanceRounds(5)
  await findText('Bounce complete')

  await pressButton('Open export folder on Mac')

  expect(await findText('Opened on the Mac.')).toBeOnTheScreen()
})

it('does not take the second tap on "Start real run" for Cancel', async () => {
  await launchAfterPreflight()

  await startRealRun()
  await pressButton('Cancel')

  expect(screen.queryByText('Cancel the real run?')).toBeNull()
})

describe('during a real run', () => {
  let fixture

  beforeEach(async () => {
    fixture = await launchAfterPreflight()
    await startRealRun()
    await advanceRounds(1.5)
  })

  it('marks the Bouncer tab', () => {
    expect(getButton('Bouncer, job running')).toBeOnTheScreen()
  })

  it('estimates the remaining time', () => {
    expect(screen.getByText('Under a minute left')).toBeOnTheScreen()
  })

  it('keeps running when the cancellation is declined', async () => {
    await pressButton('Cancel')
    await pressButton('Keep running')
    await advanceRounds(1)

    expect(screen.getByText('Round 3 of 4')).toBeOnTheScreen()
  })

  it('cancels once the cancellation is confirmed', async () => {
    await pressButton('Cancel')
    await pressButton('Cancel run')

    expect(await findText('Cancelled')).toBeOnTheScreen()
  })

  it('closes the confirmation when the run ends meanwhile', async () => {
    await pressButton('Cancel')
    await advanceRounds(3)

    expect(screen.queryByText('Cancel the real run?')).toBeNull()
  })

  it('closes the confirmation when the connection is lost meanwhile', async () => {
    await pressButton('Cancel')

    fixture.host.cutLink()
    await advanceRounds(1)

    expect(screen.queryByText('Cancel the real run?')).toBeNull()
  })

  it('marks the job as out of date and disables Cancel without a connection', async () => {
    fixture.host.cutLink()
    await advanceRounds(1)

    expect(screen.getByText('Round 2 of 4')).toBeOnTheScreen()
    expect(screen.getByText('Status out of date')).toBeOnTheScreen()
    expect(getButton('Cancel')).toBeDisabled()
  })

  it('restores the whole job after an app restart', async () => {
    await fixture.relaunchApp()
    await openTab('Bouncer')

    expect(await findText('42 tracks')).toBeOnTheScreen()
    expect(screen.getByText('Round 2 of 4')).toBeOnTheScreen()
    expect(screen.getByText('5 passed, 1 warning')).toBeOnTheScreen()
  })
})
