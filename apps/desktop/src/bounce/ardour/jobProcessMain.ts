// The entry point of the process that `runJobProcess` starts.
import { constants, getPriority, setPriority } from 'node:os'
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

// Ardour's tools inherit the priority, so a bounce yields the CPU to MIDI and to the open DAW.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))

process.once('disconnect', () => abortController.abort())
process.once('SIGTERM', () => abortController.abort())
process.once('message', (task: JobTask) => {
  runTask(task).then(
    (plan) => sendEvent({ type: 'result', plan }),
    (error: unknown) => sendEvent({ type: 'result', error: toBounceMessage(error) }),
  )
})
