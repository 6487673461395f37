import type { i18n as I18n } from 'i18next'
import type { AppState } from '../../device/DeviceServices'
import type { JobMonitor } from './jobMonitor'
import type { JobTracker } from './jobTracker'
import type { Milestone } from './milestones'
import type { NotificationPoster } from './notificationPoster'
import { describeConnectionLoss, describeMilestone } from './notificationText'

const CONNECTION_LOST_NOTIFICATION_ID = 'connectionLost'

type Dependencies = {
  i18n: I18n
  appState: AppState
  jobTracker: JobTracker
  jobMonitor: JobMonitor
  notificationPoster: NotificationPoster
}

/** Posts a notification for each milestone of a job, and when its host goes offline. */
export function startJobNotifications(dependencies: Dependencies) {
  const { i18n, appState, jobTracker, jobMonitor, notificationPoster } = dependencies

  function postMilestone(milestone: Milestone) {
    const { job, stage, type } = milestone
    const isForeground = appState.isForeground()
    if (isForeground) notificationPoster.requestPermissionOnce()
    notificationPoster.showNotification({
      // Each round replaces the previous one, because Android limits an app's visible notifications.
      id: `${job.id}/${stage}/${type}`,
      groupId: job.id,
      hasSound: type === 'ended' || !isForeground,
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

  jobTracker.events.on('milestone', postMilestone)
  jobMonitor.state.subscribe(({ unreachableJobId }) => unreachableJobId, updateConnectionLoss)
}
