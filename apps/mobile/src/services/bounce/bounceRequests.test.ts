import { advanceTime } from '../testing/applicationFixture'
import { createBounceFixture, createJob, createRound } from '../testing/bounceFixture'

async function createPendingFixture() {
  const fixture = await createBounceFixture()
  fixture.getState('bounce').startPreflight('selection')
  return fixture
}

it('sends no other request while one is pending', async () => {
  const { host, getState } = await createPendingFixture()

  getState('bounce').startPreflight('mainPresets')

  expect(host.getPayloads('bounce.start')).toEqual([{ kind: 'selection' }])
  expect(getState('bounce').pendingRequest).toBe('selection')
})

it.each([
  [150, 1],
  [300, 2],
])('for two answered taps %i ms apart sends %i request(s)', async (delayMs, expectedCount) => {
  const { host, getState } = await createPendingFixture()
  host.sendMessage('bounce.start', { ok: true })
  await advanceTime(delayMs)

  getState('bounce').startPreflight('selection')

  expect(host.getPayloads('bounce.start')).toHaveLength(expectedCount)
})

it.each([
  ['busy', 'busy'],
  ['invalidPhase', 'invalidPhase'],
  ['futureError', 'refused'],
])('reports the host error %s as %s', async (error, requestError) => {
  const { host, getState } = await createPendingFixture()

  host.sendMessage('bounce.start', { ok: false, error })

  expect(getState('bounce')).toMatchObject({ pendingRequest: null, requestError })
})

it.each([
  ['5 s without a reply', () => advanceTime(5_000)],
  ['a lost connection', (host) => host.closeSockets()],
])('ends a request in an error after %s', async (_name, causeFault) => {
  const { host, getState } = await createPendingFixture()

  await causeFault(host)

  expect(getState('bounce')).toMatchObject({ pendingRequest: null, requestError: 'noReply' })
})

it('clears the error when the unanswered request turns out to have started a job', async () => {
  const { reportStates, getState } = await createPendingFixture()
  await advanceTime(5_000)

  await reportStates(createJob('preflightRunning'))

  expect(getState('bounce').requestError).toBeNull()
})

it('sends nothing before the first state of a connection', async () => {
  const { host, reconnect, getState } = await createBounceFixture()
  host.bounceState = null
  host.closeSockets()
  await reconnect()

  getState('bounce').startPreflight('selection')

  expect(host.getPayloads('bounce.start')).toEqual([])
})

it.each([
  ['preflightPassed', [{ id: 'j1' }]],
  ['preflightRunning', []],
  ['preflightFailed', []],
  ['completed', []],
])('in %s sends the run requests %j', async (phase, expectedPayloads) => {
  const { host, reportStates, getState } = await createBounceFixture()
  await reportStates(createJob(phase))

  getState('bounce').startRun()

  expect(host.getPayloads('bounce.run')).toEqual(expectedPayloads)
})

it('cancels a job while the export directory is still opening', async () => {
  const { host, reportStates, getState } = await createBounceFixture()
  await reportStates(createRound(2))
  getState('bounce').openExportDirectory()

  getState('bounce').cancelJob()

  expect(host.getPayloads('bounce.cancel')).toHaveLength(1)
})

it('cancels the running job by its id', async () => {
  const { host, reportStates, getState } = await createBounceFixture()
  await reportStates(createRound(2))

  getState('bounce').cancelJob()

  expect(host.getPayloads('bounce.cancel')).toEqual([{ id: 'j1' }])
})

it.each([
  [{ ok: true }, 'opened'],
  [{ ok: false, error: 'openFailed' }, 'failed'],
])('reports the export directory reply %j as %s', async (reply, exportDirectoryResult) => {
  const { host, getState } = await createBounceFixture()
  getState('bounce').openExportDirectory()

  host.sendMessage('host.openExportFolder', reply)

  expect(getState('bounce')).toMatchObject({ exportDirectoryResult, requestError: null })
})
