// The entry point of the process that `runJobProcess` starts.
import { toBounceMessage, type JobContext } from '../bounceEngine'
import type { JobEvent, JobTask } from './jobProcess'
import { runPreflight } from './preflight'
import { exportFiles, type RunPlan } from './realRun'

const abortController = new AbortController()

const context: JobContext = {
  signal: abortController.signal,
  reportProject: (value) => sendEvent({ type: 'project', value }),
  reportValidation: (value) => sendEvent({ type: 'validation', value }),
  reportRouting: (value) => sendEvent({ type: 'routing', value }),
  reportProgress: (value) => sendEvent({ type: 'progress', value }),
}

function sendEvent(event: JobEvent) {
  process.send?.(event, (error: Error | null) => {
    if (error) abortController.abort()
  })
}

async function runTask(task: JobTask): Promise<RunPlan | undefined> {
  if (task.type === 'preflight') return runPreflight(task.request, context)
  await exportFiles(task.plan, context)
}

// Ctrl+C and a closed terminal reach this process too, and must not end it before its cleanup.
for (const event of ['disconnect', 'SIGINT', 'SIGHUP', 'SIGTERM']) {
  process.on(event, () => abortController.abort())
}
process.once('message', (task: JobTask) => {
  runTask(task).then(
    (plan) => sendEvent({ type: 'result', plan }),
    (error: unknown) => sendEvent({ type: 'result', error: toBounceMessage(error) }),
  )
})
