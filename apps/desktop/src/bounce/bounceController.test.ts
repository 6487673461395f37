import { BounceError } from './bounceEngine'
import { createControllerFixture } from './testing/controllerFixture'

const RUNNING_PHASES = ['preflightRunning', 'runRunning']
const ENDED_PHASES = ['preflightFailed', 'completed', 'cancelled', 'error']
const INVALID_PHASE = { ok: false, error: 'invalidPhase' }

describe('startPreflight', () => {
  it.each(['idle', 'preflightPassed', ...ENDED_PHASES])('starts a new job in %s', async (phase) => {
    const { controller, getState } = await createControllerFixture(phase)
    const previousId = getState().id

    const reply = controller.startPreflight('selection')

    expect(reply).toEqual({ ok: true })
    expect(getState()).toMatchObject({ kind: 'selection', phase: 'preflightRunning', percent: 0 })
    expect(getState().id).not.toBe(previousId)
  })

  it.each(RUNNING_PHASES)('replies busy in %s', async (phase) => {
    const { controller } = await createControllerFixture(phase)

    expect(controller.startPreflight('selection')).toEqual({ ok: false, error: 'busy' })
  })

  it.each([
    ['warn', 'preflightPassed'],
    ['fail', 'preflightFailed'],
  ])('ends a preflight that has a %s row in %s', async (status, expectedPhase) => {
    const { getState, getTask } = await createControllerFixture('preflightRunning')

    getTask().reportValidation({ id: 'media', status })
    await getTask().finish()

    expect(getState().phase).toBe(expectedPhase)
  })
})

describe('startRun', () => {
  it('continues the same job from 0 %', async () => {
    const { controller, getState } = await createControllerFixture('preflightPassed')
    const { id } = getState()

    const reply = controller.startRun(id)

    expect(reply).toEqual({ ok: true })
    expect(getState()).toMatchObject({ id, phase: 'runRunning', percent: 0, finishedAt: undefined })
  })

  it.each(['idle', ...RUNNING_PHASES, ...ENDED_PHASES])('is refused in %s', async (phase) => {
    const { controller, getState } = await createControllerFixture(phase)

    expect(controller.startRun(getState().id)).toEqual(INVALID_PHASE)
  })

  it('refuses the id of another job', async () => {
    const { controller } = await createControllerFixture('preflightPassed')

    expect(controller.startRun('another')).toEqual(INVALID_PHASE)
  })

  it('completes when the engine has finished', async () => {
    const { getState, getTask } = await createControllerFixture('runRunning')

    await getTask().finish()

    expect(getState()).toMatchObject({
      phase: 'completed',
      percent: 100,
      finishedAt: expect.any(String),
    })
  })

  it.each([
    [new BounceError({ code: 'projectChanged' }), 'projectChanged', /^The project changed/],
    [new Error('EIO'), 'unexpectedError', /unexpectedly: EIO$/],
  ])('ends in error when the engine throws %p', async (error, code, messagePattern) => {
    const { getState, getTask } = await createControllerFixture('runRunning')

    await getTask().fail(error)

    expect(getState()).toMatchObject({
      phase: 'error',
      code,
      message: expect.stringMatching(messagePattern),
    })
  })
})

describe('cancelJob', () => {
  it.each(RUNNING_PHASES)('aborts the engine in %s', async (phase) => {
    const { controller, getState, getTask } = await createControllerFixture(phase)

    const reply = controller.cancelJob(getState().id)

    expect(reply).toEqual({ ok: true })
    expect(getState().phase).toBe('cancelled')
    expect(getTask().signal.aborted).toBe(true)
  })

  it.each(['idle', 'preflightPassed', ...ENDED_PHASES])('is refused in %s', async (phase) => {
    const { controller, getState } = await createControllerFixture(phase)

    expect(controller.cancelJob(getState().id)).toEqual(INVALID_PHASE)
  })

  it('refuses the id of another job', async () => {
    const { controller } = await createControllerFixture('runRunning')

    expect(controller.cancelJob('another')).toEqual(INVALID_PHASE)
  })

  it('publishes nothing that the cancelled task reports afterwards', async () => {
    const { getTask, updates } = await createControllerFixture('cancelled')

    getTask().reportProgress({ fraction: 0.5 })
    getTask().reportValidation({ id: 'media', status: 'pass' })
    getTask().reportRouting({ entries: [], fileNames: [] })
    await getTask().finish()

    expect(updates).toEqual([])
  })
})

describe('openExportDirectory', () => {
  it('replies ok when the engine opens it', async () => {
    const { controller } = await createControllerFixture()

    expect(await controller.openExportDirectory()).toEqual({ ok: true })
  })

  it('replies openFailed when the engine rejects', async () => {
    const { controller, engine } = await createControllerFixture()
    engine.openExportDirectory.mockRejectedValue(new Error('ENOENT'))

    expect(await controller.openExportDirectory()).toEqual({ ok: false, error: 'openFailed' })
  })
})

describe('close', () => {
  it('resolves only after the aborted engine has cleaned up', async () => {
    const { controller, getTask } = await createControllerFixture('runRunning')
    const cleanUp = jest.fn(() => getTask().fail(new Error('Aborted')))
    getTask().signal.addEventListener('abort', () => setImmediate(cleanUp))

    await controller.close()

    expect(cleanUp).toHaveBeenCalled()
  })
})
