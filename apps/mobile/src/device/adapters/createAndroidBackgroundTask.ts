import notifee, { AndroidCategory, AndroidForegroundServiceType } from '@notifee/react-native'
import type { BackgroundTask, BackgroundTaskProgress } from '../background'
import type { Spec as NativePowerLocks } from '../specs/NativePowerLocksAndroid'
import { encodeText, prepareChannel } from './notificationOptions'

/** Restarts with each update, and outlasts the reconnection attempts after a lost connection. */
const WAKE_LOCK_TIMEOUT_MS = 60 * 60_000

export function createAndroidBackgroundTask(powerLocks: NativePowerLocks): BackgroundTask {
  let headlessTask = Promise.resolve()
  let finishHeadlessTask: (() => void) | undefined

  // React Native runs timers in the background only while a headless task is pending.
  notifee.registerForegroundService(() => headlessTask)

  async function showProgress(progress: BackgroundTaskProgress) {
    await showServiceNotification(progress)
    powerLocks.acquireWakeLock(WAKE_LOCK_TIMEOUT_MS)
  }

  return {
    canBeSuspended: false,
    start(progress) {
      headlessTask = new Promise((resolve) => {
        finishHeadlessTask = resolve
      })
      return showProgress(progress)
    },
    update: showProgress,
    async stop() {
      finishHeadlessTask?.()
      await notifee.stopForegroundService().finally(() => powerLocks.releaseWakeLock())
    },
  }
}

async function showServiceNotification(progress: BackgroundTaskProgress) {
  await notifee.displayNotification({
    id: 'foreground-service',
    ...encodeText(progress),
    android: {
      ...(await prepareChannel('bounce-progress')),
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
      category: AndroidCategory.PROGRESS,
      progress: { max: 100, current: progress.percent },
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  })
}
