import type { BounceJob } from '@levare/shared/protocol'
import { Mutex } from 'async-mutex'
import type { i18n as I18n } from 'i18next'
import { shallow } from 'zustand/vanilla/shallow'
import type { BackgroundTask, BackgroundTaskProgress } from '../../device/background'
import type { AppState } from '../../device/DeviceServices'
import type { BounceRequests } from './bounceRequests'
import type { JobMonitor } from './jobMonitor'
import type { JobTracker } from './jobTracker'
import type { NotificationPoster } from './notificationPoster'
import { describeProgress } from './notificationText'

type Dependencies = {
  i18n: I18n
  backgroundTask: BackgroundTask
  appState: AppState
  jobTracker: JobTracker
  jobMonitor: JobMonitor
  bounceRequests: BounceRequests
  notificationPoster: NotificationPoster
}

/** Holds the background task while a job is monitored or a real run is requested, with its progress. */
export function createBackgroundTaskHolder(dependencies: Dependencies) {
  const { i18n, backgroundTask, appState } = dependencies
  const { jobTracker, jobMonitor, bounceRequests, notificationPoster } = dependencies
  const mutex = new Mutex()
  /** Null while the task is not held. */
  let shownProgress: BackgroundTaskProgress | null = null

  async function acquireTask(progress: BackgroundTaskProgress) {
    try {
      await backgroundTask.start(progress, { isUserInitiated: bounceRequests.isJobUserInitiated() })
      shownProgress = progress
    } catch {
      // A start that failed midway may already hold the wake lock.
      await backgroundTask.stop({ isSuccess: false })
    }
  }

  async function releaseTask() {
    if (!shownProgress) return
    const phase = jobTracker.state.getState().job?.phase
    // iOS may suspend the app as soon as the task ends, which would lose the final notification.
    await notificationPoster.waitUntilPosted()
    await backgroundTask.stop({ isSuccess: phase === 'completed' || phase === 'preflightPassed' })
    shownProgress = null
  }

  /** A task can start only in the foreground, and the user may lock the phone before the host answers. */
  function getRequestedRun(): BounceJob | null {
    const { job } = jobTracker.state.getState()
    const { pendingRequest } = bounceRequests.state.getState()
    if (pendingRequest !== 'run' || job?.phase !== 'preflightPassed') return null
    return { ...job, phase: 'runRunning', roundIndex: 0, percent: 0 }
  }

  async function applyCurrentJob() {
    const job = jobMonitor.state.getState().monitoredJob ?? getRequestedRun()
    if (!job) return releaseTask()

    const progress = describeProgress(i18n, job)
    if (!shownProgress) {
      if (appState.isForeground()) await acquireTask(progress)
    } else if (!shallow(progress, shownProgress)) {
      await backgroundTask.update(progress)
      shownProgress = progress
    }
  }

  /** A call that the system rejects is repeated at the next update or return to the foreground. */
  function updateTask() {
    mutex.runExclusive(applyCurrentJob).catch(() => undefined)
  }

  jobMonitor.state.subscribe(({ monitoredJob }) => monitoredJob, updateTask)
  bounceRequests.state.subscribe(({ pendingRequest }) => pendingRequest, updateTask)

  return { updateTask }
}
