import type { LocalNotification, Notifications } from '@levare/mobile/src/device/background'

type ScheduledNotification = LocalNotification & { fireAtMs: number }

/** Each getter returns the same array until it changes, as `useSyncExternalStore` requires. */
type FakeNotifications = Notifications & {
  /** Every notification that was shown, in order. */
  getHistory: () => LocalNotification[]
  /** The shown notifications that were neither replaced nor cancelled. */
  getVisible: () => LocalNotification[]
  /** Scheduled notifications are recorded and never fire. */
  getScheduled: () => ScheduledNotification[]
  subscribeToChanges: (listener: () => void) => () => void
  /** A press before the app subscribes counts as the press that launched it. */
  pressNotification: () => void
}

export function createFakeNotifications(): FakeNotifications {
  const changeListeners = new Set<() => void>()
  const pressListeners = new Set<() => void>()
  let history: LocalNotification[] = []
  let visible: LocalNotification[] = []
  let scheduled: ScheduledNotification[] = []
  let hasLaunchPress = false

  function publishChange() {
    changeListeners.forEach((listener) => listener())
    return Promise.resolve()
  }

  function pressNotification() {
    hasLaunchPress = pressListeners.size === 0
    pressListeners.forEach((listener) => listener())
  }

  return {
    show(notification) {
      history = [...history, notification]
      visible = [...visible.filter(({ id }) => id !== notification.id), notification]
      return publishChange()
    },
    schedule(notification, fireAtMs) {
      const others = scheduled.filter(({ id }) => id !== notification.id)
      scheduled = [...others, { ...notification, fireAtMs }]
      return publishChange()
    },
    cancel(notificationId) {
      visible = visible.filter(({ id }) => id !== notificationId)
      scheduled = scheduled.filter(({ id }) => id !== notificationId)
      return publishChange()
    },
    subscribeToPress(listener) {
      pressListeners.add(listener)
      if (hasLaunchPress) pressNotification()
      return () => void pressListeners.delete(listener)
    },
    subscribeToChanges(listener) {
      changeListeners.add(listener)
      return () => void changeListeners.delete(listener)
    },
    getHistory: () => history,
    getVisible: () => visible,
    getScheduled: () => scheduled,
    pressNotification,
  }
}
