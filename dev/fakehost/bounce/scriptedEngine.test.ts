import { createBounceController } from '@levare/desktop/src/bounce/bounceController'
import { getJobView } from '@levare/desktop/src/bounce/testing/jobView'
import { createScriptedEngine } from './scriptedEngine'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function runPreflight(options = {}, kind = 'mainPresets') {
  const controller = createBounceController(createScriptedEngine(options))
  controller.startPreflight(kind)
  await jest.advanceTimersByTimeAsync(3_000)
  return { controller, ...getJobView(controller) }
}

async function runJob(options, durationMs: number) {
  const { controller, state } = await runPreflight(options)
  controller.startRun(state.id)
  await jest.advanceTimersByTimeAsync(durationMs)
  return { controller, ...getJobView(controller) }
}

it.each([
  ['default', 'mainPresets', 'preflightPassed', ['tracksMuted']],
  ['default', 'selection', 'preflightFailed', ['nothingSelected']],
  ['cleanPass', 'mainPresets', 'preflightPassed', []],
  ['selection', 'selection', 'preflightPassed', []],
  ['failingPreflight', 'mainPresets', 'preflightFailed', ['tracksMuted', 'outputNameCollision']],
  ['stalledPreflight', 'mainPresets', 'preflightRunning', ['tracksMuted']],
])('takes the %s scenario’s %s preflight to %s', async (scenario, kind, phase, codes) => {
  const { state, validations } = await runPreflight({ scenario }, kind)

  expect(state.phase).toBe(phase)
  expect(validations.flatMap(({ code }) => code ?? [])).toEqual(codes)
})

it.each([
  ['default', 42, 4],
  ['largeTemplate', 2_000, 30],
])('gives the %s scenario %i tracks and %i rounds', async (scenario, trackCount, roundCount) => {
  const { routing } = await runPreflight({ scenario })

  expect(routing.entries).toHaveLength(trackCount)
  expect(routing.outputs).toHaveLength(roundCount)
})

it.each([
  ['default', { phase: 'completed', roundIndex: 4, percent: 100 }],
  ['runError', { phase: 'error', roundIndex: 3, code: 'exportFailed' }],
  ['stalledRound', { phase: 'runRunning', roundIndex: 3, percent: 65 }],
])('takes the %s scenario’s run to %j in 20 s', async (scenario, expected) => {
  const { state } = await runJob({ scenario }, 20_000)

  expect(state).toMatchObject(expected)
})

it('divides the duration by the speed factor', async () => {
  const { state } = await runJob({ speedFactor: 10 }, 1_000)

  expect(state.percent).toBe(50)
})

it('leaves no timer after a cancel', async () => {
  const { controller, state } = await runJob({}, 1_000)

  controller.cancelJob(state.id)

  expect(jest.getTimerCount()).toBe(0)
})
