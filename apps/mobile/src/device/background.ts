export type LocalNotification = {
  /** A notification replaces an earlier one with the same `id`. */
  id: string
  groupId: string
  title: string
  body: string
  hasSound: boolean
}

/** Concurrent calls can finish out of order, so await each one before the next. */
export type Notifications = {
  show: (notification: LocalNotification) => Promise<void>
  /** Shows `notification` at the epoch time `fireAtMs`, even while the app is suspended. */
  schedule: (notification: LocalNotification, fireAtMs: number) => Promise<void>
  cancel: (notificationId: string) => Promise<void>
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPress: (listener: () => void) => () => void
}

export type BackgroundTaskProgress = { title: string; body: string; percent: number }

/**
 * Keeps the process running while the app is in the background. One task exists at a time: await
 * each call before the next, and call `update` only between `start` and `stop`.
 */
export type BackgroundTask = {
  /** True where the system can suspend the app although the task is held. */
  canBeSuspended: boolean
  /** Must be called in the foreground. `isUserInitiated` means that the job was started on this phone. */
  start: (progress: BackgroundTaskProgress, options: { isUserInitiated: boolean }) => Promise<void>
  update: (progress: BackgroundTaskProgress) => Promise<void>
  stop: (options: { isSuccess: boolean }) => Promise<void>
}
