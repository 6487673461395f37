import { encodeMessage, hostPayloadSchemas, limits } from '@levare/shared/protocol'
import { createControllerFixture } from './testing/controllerFixture'
import { getJobView } from './testing/jobView'

const ENTRY = { source: 'Horn', destination: 'Brass', outputName: 'Brass.wav' }

it('is idle before the first job', async () => {
  const { controller } = await createControllerFixture()

  expect(controller.getSnapshot()).toEqual([{ type: 'bounce.state', payload: { phase: 'idle' } }])
})

it('restores a job as valid messages, state first', async () => {
  const { controller, getTask } = await createControllerFixture('preflightRunning')
  getTask().reportRouting({ entries: [ENTRY], fileNames: ['Brass.wav'] })
  getTask().reportValidation({ id: 'media', status: 'pass' })

  const validTypes = controller
    .getSnapshot()
    .filter(({ type, payload }) => hostPayloadSchemas[type].safeParse(payload).success)
    .map(({ type }) => type)

  expect(validTypes).toEqual(['bounce.state', 'bounce.validation', 'bounce.routing'])
})

it('adds the English label and message to a validation', async () => {
  const { getTask, updates } = await createControllerFixture('preflightRunning')
  const params = { count: 1, names: 'Tom 12" & Harp' }

  getTask().reportValidation({ id: 'mutedTracks', status: 'warn', code: 'tracksMuted', params })

  expect(updates[0].payload).toMatchObject({
    label: 'Mute status',
    message: 'Tom 12" & Harp is muted and will be silent.',
  })
})

it('replaces a validation that is reported again', async () => {
  const { controller, getTask } = await createControllerFixture('preflightRunning')

  getTask().reportValidation({ id: 'media', status: 'pending' })
  getTask().reportValidation({ id: 'media', status: 'pass' })

  expect(getJobView(controller).validations).toMatchObject([{ id: 'media', status: 'pass' }])
})

it('starts a new job without the rows of the last', async () => {
  const { controller } = await createControllerFixture('preflightFailed')

  controller.startPreflight('mainPresets')

  expect(getJobView(controller).validations).toEqual([])
})

it('counts one round for each output', async () => {
  const { controller, getTask } = await createControllerFixture('preflightRunning')

  getTask().reportRouting({ entries: [ENTRY], fileNames: ['Brass.wav', 'Mix.wav'] })

  expect(getJobView(controller)).toMatchObject({
    state: { roundCount: 2 },
    routing: { outputs: [{ round: 1 }, { round: 2, fileName: 'Mix.wav' }] },
  })
})

it.each([
  [20_000, undefined],
  [20_001, 20_001],
])('sends 20,000 of %i routing entries with totalCount %p', async (entryCount, totalCount) => {
  const { controller, getTask } = await createControllerFixture('preflightRunning')

  getTask().reportRouting({ entries: Array(entryCount).fill(ENTRY), fileNames: [] })

  const { routing } = getJobView(controller)
  expect(routing.entries).toHaveLength(20_000)
  expect(routing.totalCount).toBe(totalCount)
})

it('truncates long routing entries to the message size that the phone accepts', async () => {
  const { getTask, updates } = await createControllerFixture('preflightRunning')
  const entries = Array(20_000).fill({ ...ENTRY, source: 'Flöte "1"'.repeat(50) })
  const fileNames = Array(1_000).fill('Brass.wav')

  getTask().reportRouting({ entries, fileNames })

  const messageBytes = Buffer.byteLength(encodeMessage(updates.at(-1)))
  expect(messageBytes).toBeLessThanOrEqual(limits.maxHostMessageBytes)
  expect(messageBytes).toBeGreaterThan(limits.maxHostMessageBytes - 1_000)
  expect(updates.at(-1).payload.totalCount).toBe(20_000)
})

it('truncates output names that alone exceed the message size', async () => {
  const { getTask, updates } = await createControllerFixture('preflightRunning')

  getTask().reportRouting({ entries: [ENTRY], fileNames: Array(30_000).fill('a'.repeat(240)) })

  const messageBytes = Buffer.byteLength(encodeMessage(updates.at(-1)))
  expect(messageBytes).toBeLessThanOrEqual(limits.maxHostMessageBytes)
})

it('publishes progress only when the whole percentage changes', async () => {
  const { getTask, updates } = await createControllerFixture('runRunning')

  for (const fraction of [0.101, 0.105, 0.115])
    getTask().reportProgress({ fraction, roundIndex: 1 })

  expect(updates.map(({ payload }) => payload.percent)).toEqual([10, 11])
})
