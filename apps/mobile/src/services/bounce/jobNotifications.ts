import type { i18n as I18n } from 'i18next'
import type { AppState } from '../../device/DeviceServices'
import type { PreferencesDocument } from '../storage/preferencesDocument'
import type { JobMonitor } from './jobMonitor'
import type { JobTracker } from './jobTracker'
import { createMilestoneBatcher } from './milestoneBatcher'
import type { Milestone } from './milestones'
import type { NotificationPoster } from './notificationPoster'
import { describeConnectionLoss, describeMilestone } from './notificationText'

const CONNECTION_LOST_NOTIFICATION_ID = 'connectionLost'

type Dependencies = {
  i18n: I18n
  appState: AppState
  preferences: PreferencesDocument
  jobTracker: JobTracker
  jobMonitor: JobMonitor
  notificationPoster: NotificationPoster
}

/** Posts a notification for each milestone of a job, and when its host goes offline. */
export function startJobNotifications(dependencies: Dependencies) {
  const { i18n, appState, preferences, jobTracker, jobMonitor, notificationPoster } = dependencies
  const milestoneBatcher = createMilestoneBatcher(postMilestone)

  function requestPermissionDuringJob() {
    const { monitoredJob } = jobMonitor.state.getState()
    if (monitoredJob && appState.isForeground()) notificationPoster.requestPermissionOnce()
  }

  function postMilestone(milestone: Milestone) {
    const { job, stage, type } = milestone
    notificationPoster.showNotification({
      // Each round replaces the previous one, because Android limits an app's visible notifications.
      id: `${job.id}/${stage}/${type}`,
      groupId: job.id,
      hasSound: type === 'ended' || !appState.isForeground(),
      ...describeMilestone(i18n, milestone),
    })
  }

  function updateConnectionLoss(jobId: string | null) {
    if (jobId === null) {
      return notificationPoster.cancelNotification(CONNECTION_LOST_NOTIFICATION_ID)
    }
    notificationPoster.showNotification({
      id: CONNECTION_LOST_NOTIFICATION_ID,
      groupId: jobId,
      hasSound: true,
      ...describeConnectionLoss(i18n),
    })
  }

  jobTracker.events.on('milestone', milestoneBatcher.addMilestone)
  jobTracker.state.subscribe(({ job }) => job?.id, milestoneBatcher.flushRounds)
  jobMonitor.state.subscribe(({ monitoredJob }) => monitoredJob, requestPermissionDuringJob)
  preferences.state.subscribe(({ value }) => value.notificationsEnabled, requestPermissionDuringJob)
  jobMonitor.state.subscribe(({ unreachableJobId }) => unreachableJobId, updateConnectionLoss)
}
