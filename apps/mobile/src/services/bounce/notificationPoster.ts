import { Mutex } from 'async-mutex'
import type { LocalNotification, Notifications } from '../../device/background'
import type { PreferencesDocument } from '../storage/preferencesDocument'
import type { PermissionTracker } from '../permissions/permissionTracker'

export type NotificationPoster = ReturnType<typeof createNotificationPoster>

type Dependencies = {
  notifications: Notifications
  preferences: PreferencesDocument
  permissionTracker: PermissionTracker
}

/** Passes notifications to the system in order, if the preference and the permission allow it. */
export function createNotificationPoster(dependencies: Dependencies) {
  const { notifications, preferences, permissionTracker } = dependencies
  const mutex = new Mutex()

  /** A notification that the system rejects is dropped: Bouncer shows the same information. */
  function enqueueCall(call: () => Promise<void>) {
    mutex.runExclusive(call).catch(() => undefined)
  }

  function getAvailability() {
    const isEnabled = preferences.getValue().notificationsEnabled
    return isEnabled ? permissionTracker.state.getState().notifications : 'disabled'
  }

  /** Later notifications wait for the user's answer. */
  function requestPermissionOnce() {
    enqueueCall(async () => {
      if (getAvailability() !== 'undetermined') return
      await permissionTracker.requestPermission('notifications')
    })
  }

  function showNotification(notification: LocalNotification) {
    enqueueCall(async () => {
      if (getAvailability() === 'granted') await notifications.show(notification)
    })
  }

  function scheduleNotification(notification: LocalNotification, fireAtMs: number) {
    enqueueCall(() =>
      getAvailability() === 'granted'
        ? notifications.schedule(notification, fireAtMs)
        : notifications.cancel(notification.id),
    )
  }

  function cancelNotification(notificationId: string) {
    enqueueCall(() => notifications.cancel(notificationId))
  }

  return {
    requestPermissionOnce,
    showNotification,
    scheduleNotification,
    cancelNotification,
    waitUntilPosted: () => mutex.waitForUnlock(),
  }
}
