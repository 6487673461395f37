import { fork } from 'node:child_process'
import { once } from 'node:events'
import { constants, getPriority, setPriority } from 'node:os'
import type { BounceMessage } from '@levare/shared/bounce-text'
import { resolvePackagePath } from '../../resolvePackagePath'
import { BounceError, type JobContext } from '../bounceEngine'
import type { PreflightRequest } from './preflight'
import type { RunPlan } from './realRun'

const ENTRY_FILE = resolvePackagePath('dist/jobProcessMain.js')

export type JobTask =
  { type: 'preflight'; request: PreflightRequest } | { type: 'run'; plan: RunPlan }

type JobResult = { type: 'result'; plan?: RunPlan; error?: BounceMessage }

export type JobEvent =
  | { type: 'project'; value: Parameters<JobContext['reportProject']>[0] }
  | { type: 'validation'; value: Parameters<JobContext['reportValidation']>[0] }
  | { type: 'routing'; value: Parameters<JobContext['reportRouting']>[0] }
  | { type: 'progress'; value: Parameters<JobContext['reportProgress']>[0] }
  | JobResult

/**
 * Runs `task` in a child process, so that parsing a large project never delays MIDI. The child
 * cleans up and exits when its channel closes, which covers a cancel, a quit and a crash alike.
 */
export async function runJobProcess(
  task: JobTask,
  context: JobContext,
): Promise<RunPlan | undefined> {
  const { signal } = context
  signal.throwIfAborted()

  const child = fork(ENTRY_FILE, {
    // V8's parallel garbage collection would occupy every core for milliseconds, and delay MIDI.
    execArgv: ['--v8-pool-size=1'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  })
  // A bounce yields the CPU to MIDI and to the open DAW. Set before the child starts its threads
  // and Ardour, which inherit it. On Linux a detached child would have its own scheduling group.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL)
  if (child.pid !== undefined) setPriority(child.pid, priority)

  const closeChannel = () => {
    if (child.connected) child.disconnect()
  }
  signal.addEventListener('abort', closeChannel)

  let result: JobResult | undefined
  child.on('message', (event: JobEvent) => {
    if (event.type !== 'result') return forwardEvent(event, context)
    result = event
    closeChannel()
  })
  child.send(task)
  await once(child, 'exit')

  signal.throwIfAborted()
  if (!result) throw new Error(`The job process exited with ${child.signalCode ?? child.exitCode}`)
  if (result.error) throw new BounceError(result.error)
  return result.plan
}

function forwardEvent(event: Exclude<JobEvent, JobResult>, context: JobContext) {
  switch (event.type) {
    case 'project':
      return context.reportProject(event.value)
    case 'validation':
      return context.reportValidation(event.value)
    case 'routing':
      return context.reportRouting(event.value)
    case 'progress':
      return context.reportProgress(event.value)
  }
}
