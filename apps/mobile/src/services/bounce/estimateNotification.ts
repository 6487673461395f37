import type { i18n as I18n } from 'i18next'
import type { PreferencesDocument } from '../storage/preferencesDocument'
import type { PermissionTracker } from '../permissions/permissionTracker'
import { createTimer } from '../timer'
import type { JobMonitor } from './jobMonitor'
import type { JobTracker } from './jobTracker'
import type { NotificationPoster } from './notificationPoster'
import { describeEstimate } from './notificationText'

const NOTIFICATION_ID = 'estimate'
const MIN_DELAY_MS = 60_000
const POSTPONE_INTERVAL_MS = 20_000

type Dependencies = {
  i18n: I18n
  preferences: PreferencesDocument
  permissionTracker: PermissionTracker
  jobTracker: JobTracker
  jobMonitor: JobMonitor
  notificationPoster: NotificationPoster
}

/**
 * A suspended app receives no updates, so one notification stays scheduled for the estimated
 * finish. The running app keeps postponing it, which means that it fires only after a suspension.
 */
export function startEstimateNotification(dependencies: Dependencies) {
  const { i18n, preferences, permissionTracker, jobTracker, jobMonitor, notificationPoster } =
    dependencies
  const postponeTimer = createTimer(updateSchedule)

  function updateSchedule() {
    const job = jobMonitor.state.getState().monitoredJob
    if (!job) {
      postponeTimer.stop()
      return notificationPoster.cancelNotification(NOTIFICATION_ID)
    }

    const finishAtMs = jobTracker.state.getState().estimatedFinishAtMs
    postponeTimer.start(POSTPONE_INTERVAL_MS)
    notificationPoster.scheduleNotification(
      {
        id: NOTIFICATION_ID,
        groupId: job.id,
        hasSound: true,
        ...describeEstimate(i18n, finishAtMs),
      },
      Math.max(finishAtMs ?? 0, Date.now() + MIN_DELAY_MS),
    )
  }

  jobMonitor.state.subscribe(({ monitoredJob }) => monitoredJob, updateSchedule)
  preferences.state.subscribe(({ value }) => value.notificationsEnabled, updateSchedule)
  permissionTracker.state.subscribe(({ notifications }) => notifications, updateSchedule)
  // An earlier process may have been terminated with its notification still scheduled.
  updateSchedule()
}
