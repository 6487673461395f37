import fc from 'fast-check'
import { createBounceFixture, createJob, createRound } from '../testing/bounceFixture'
import { canStartRun } from './bounceRequests'

const JOB_STATES = [
  createJob('preflightRunning'),
  createJob('preflightPassed'),
  ...[1, 2, 3, 4].map(createRound),
  createJob('completed'),
  createJob('cancelled'),
  createJob('preflightRunning', { id: 'j2' }),
  createJob('preflightFailed', { id: 'j2' }),
  { phase: 'idle' },
]

/** Sends job states in any order, with repeats and gaps, over a connection that drops at times. */
function checkEventSequences(checkInvariant) {
  const events = fc.constantFrom(...JOB_STATES, 'disconnect', 'reconnect')
  const property = fc.asyncProperty(fc.array(events, { minLength: 10 }), async (sequence) => {
    const fixture = await createBounceFixture()
    const shownJobs = []

    for (const event of sequence) {
      if (event === 'disconnect') fixture.host.stopListening()
      else if (event === 'reconnect') await fixture.reconnect()
      else await fixture.reportStates(event)
      shownJobs.push(fixture.getState('bounce').job)
      checkInvariant(fixture, shownJobs)
    }

    fixture.getApplication().dispose()
  })
  return fc.assert(property, { seed: 1, numRuns: 80 })
}

it('enables the real run only while connected and after preflightPassed', () =>
  checkEventSequences(({ host, getState }) => {
    const isAllowed = host.isListening && host.bounceState.phase === 'preflightPassed'

    expect(canStartRun(getState('bounce')) && !isAllowed).toBe(false)
  }))

it('never enables the real run for a job that has gone past its preflight', () =>
  checkEventSequences(({ getState }, shownJobs) => {
    const state = getState('bounce')
    const hasLeftPreflight = shownJobs.some(
      (job) => job?.id === state.job?.id && !job?.phase.startsWith('preflight'),
    )

    expect(canStartRun(state) && hasLeftPreflight).toBe(false)
  }))

it('never repeats a notification', () =>
  checkEventSequences(({ device }) => {
    const keys = device.notifications.getHistory().map(({ groupId, title }) => groupId + title)

    expect(keys).toEqual([...new Set(keys)])
  }))

it('enables the real run when preflightPassed is the only state that arrives', async () => {
  const { reportStates, getState } = await createBounceFixture()

  await reportStates(createJob('preflightPassed'))

  expect(canStartRun(getState('bounce'))).toBe(true)
})
