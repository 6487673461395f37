import { setImmediate as flushPromises } from 'node:timers/promises'
import { createBounceController } from '../bounceController'
import { getJobView } from './jobView'

/** A controller in `phase`, on an engine whose tasks the test settles. */
export async function createControllerFixture(phase = 'idle') {
  const tasks = []
  const startTask = (context, result) =>
    new Promise((resolve, reject) => {
      tasks.push({
        ...context,
        finish: () => flushPromises(resolve(result)),
        fail: (error) => flushPromises(reject(error)),
      })
    })
  const engine = {
    runPreflight: (_kind, context) => startTask(context, { exportFiles: startTask }),
    openExportDirectory: jest.fn(),
  }
  const controller = createBounceController(engine)
  const getState = () => getJobView(controller).state
  const getTask = () => tasks.at(-1)

  const startPreflight = () => controller.startPreflight('mainPresets')
  const reportFailure = () => getTask().reportValidation({ id: 'range', status: 'fail' })
  const finishTask = () => getTask().finish()
  const startRun = () => controller.startRun(getState().id)
  const stepsByPhase = {
    idle: [],
    preflightRunning: [startPreflight],
    preflightFailed: [startPreflight, reportFailure, finishTask],
    preflightPassed: [startPreflight, finishTask],
    runRunning: [startPreflight, finishTask, startRun],
    completed: [startPreflight, finishTask, startRun, finishTask],
    cancelled: [startPreflight, () => controller.cancelJob(getState().id)],
    error: [startPreflight, () => getTask().fail(new Error('EIO'))],
  }
  for (const runStep of stepsByPhase[phase]) await runStep()

  const updates = []
  controller.subscribe((update) => updates.push(update))
  return { controller, engine, updates, getState, getTask }
}
