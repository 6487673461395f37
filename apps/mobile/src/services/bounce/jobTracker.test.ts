import { advanceTime, LAPTOP } from '../testing/applicationFixture'
import { createBounceFixture, createJob, createRound } from '../testing/bounceFixture'

const VALIDATION = { id: 'media', jobId: 'j1', label: 'All media files found', status: 'pending' }
const ROUTING = {
  jobId: 'j1',
  entries: [{ source: 'Violas', destination: 'Strings', outputName: 'Strings.wav' }],
  outputs: [{ jobId: 'j1', fileName: 'Strings.wav', round: 1 }],
}

async function createPreflightFixture() {
  const fixture = await createBounceFixture()
  await fixture.reportStates(createJob('preflightRunning'))
  fixture.host.sendMessage('bounce.validation', VALIDATION)
  fixture.host.sendMessage('bounce.routing', ROUTING)
  return fixture
}

describe('rows', () => {
  it('are replaced in place by a validation with the same id', async () => {
    const { host, getState } = await createPreflightFixture()
    host.sendMessage('bounce.validation', { ...VALIDATION, id: 'plugins' })

    host.sendMessage('bounce.validation', { ...VALIDATION, status: 'fail' })

    expect(getState('bounce').validations).toMatchObject([
      { id: 'media', status: 'fail' },
      { id: 'plugins', status: 'pending' },
    ])
  })

  it('stay when the job continues into the real run', async () => {
    const { reportStates, getState } = await createPreflightFixture()

    await reportStates(createJob('preflightPassed'), createRound(1))

    expect(getState('bounce')).toMatchObject({ validations: [VALIDATION], routing: ROUTING })
  })

  it.each([
    ['a new job', createJob('preflightRunning', { id: 'j2' })],
    ['idle', { phase: 'idle' }],
  ])('are cleared by %s', async (_name, state) => {
    const { reportStates, getState } = await createPreflightFixture()

    await reportStates(state)

    expect(getState('bounce')).toMatchObject({ validations: [], routing: null })
  })

  it('of another job are ignored', async () => {
    const { host, getState } = await createPreflightFixture()

    host.sendMessage('bounce.validation', { ...VALIDATION, jobId: 'j0', status: 'fail' })
    host.sendMessage('bounce.routing', { ...ROUTING, jobId: 'j0' })

    expect(getState('bounce')).toMatchObject({ validations: [VALIDATION], routing: ROUTING })
  })
})

describe('across connections', () => {
  it('keeps the last state, marked as out of date', async () => {
    const { host, getState } = await createPreflightFixture()

    host.stopListening()

    expect(getState('bounce')).toMatchObject({ job: { id: 'j1' }, isCurrent: false })
  })

  it.each([
    ['runRunning', true],
    ['completed', false],
  ])('sets wasInterrupted for a job lost in %s to %s', async (phase, wasInterrupted) => {
    const { host, reportStates, reconnect, getState } = await createBounceFixture()
    await reportStates(createJob(phase))
    host.stopListening()

    await reportStates({ phase: 'idle' })
    await reconnect()

    expect(getState('bounce')).toMatchObject({ job: null, wasInterrupted })
  })

  it('clears an interruption with the next job', async () => {
    const { reportStates, getState } = await createPreflightFixture()

    await reportStates({ phase: 'idle' }, createJob('preflightRunning', { id: 'j2' }))

    expect(getState('bounce').wasInterrupted).toBe(false)
  })

  it('shows nothing of the job under another host', async () => {
    const { network, pairWithHost, getState } = await createPreflightFixture()

    await pairWithHost(network.addHost(LAPTOP))

    expect(getState('bounce')).toMatchObject({ job: null, validations: [], wasInterrupted: false })
  })
})

describe('the estimated finish', () => {
  it('is unknown until progress has been observed', async () => {
    const { reportStates, getState } = await createBounceFixture()

    await reportStates(createRound(3))

    expect(getState('bounce').estimatedFinishAtMs).toBeNull()
  })

  it('extrapolates the observed progress, regardless of the host clock', async () => {
    const { reportStates, getState } = await createBounceFixture()
    const startedAt = '2001-01-01T00:00:00Z'
    await reportStates({ ...createRound(2), startedAt })
    await advanceTime(10_000)

    await reportStates({ ...createRound(3), startedAt })

    expect(getState('bounce').estimatedFinishAtMs).toBe(Date.now() + 20_000)
  })

  it('is not carried from the preflight into the real run', async () => {
    const { reportStates, getState } = await createPreflightFixture()
    await advanceTime(2_000)

    await reportStates(createJob('preflightRunning', { percent: 50 }), createRound(1))

    expect(getState('bounce').estimatedFinishAtMs).toBeNull()
  })
})
