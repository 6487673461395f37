import notifee, {
  AndroidGroupAlertBehavior,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native'
import { Platform } from 'react-native'
import type { LocalNotification, Notifications } from '../background'
import { encodeText, prepareChannel } from './notificationOptions'

export function createNotifications(): Notifications {
  const pressListeners = new Set<() => void>()

  function reportPress() {
    pressListeners.forEach((listener) => listener())
  }

  function handleEvent({ type }: Event) {
    if (type === EventType.PRESS) reportPress()
  }

  async function reportLaunchPress() {
    if (await notifee.getInitialNotification()) reportPress()
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)))

  return {
    show: showNotification,
    schedule: scheduleNotification,
    cancel: cancelNotification,
    subscribeToPress(listener) {
      pressListeners.add(listener)
      // iOS delivers the press that launched the app as an ordinary event.
      if (Platform.OS === 'android') void reportLaunchPress()
      return () => pressListeners.delete(listener)
    },
  }
}

async function showNotification(notification: LocalNotification) {
  await notifee.displayNotification(await buildNotification(notification))
  if (Platform.OS === 'android') await showGroupSummary(notification)
}

async function scheduleNotification(notification: LocalNotification, fireAtMs: number) {
  await notifee.createTriggerNotification(await buildNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAtMs,
  })
}

async function cancelNotification(notificationId: string) {
  if (Platform.OS === 'android') await cancelSummaryOfOnlyChild(notificationId)
  await notifee.cancelNotification(notificationId)
}

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  const { id, groupId, hasSound } = notification
  const channelOptions = await prepareChannel(hasSound ? 'bounce-alerts' : 'bounce-updates')
  return {
    id,
    ...encodeText(notification),
    android: { ...channelOptions, groupId },
    ios: {
      threadId: groupId,
      foregroundPresentationOptions: { banner: hasSound },
      ...(hasSound && { sound: 'default' }),
    },
  }
}

/** Android groups notifications only under a summary notification. */
async function showGroupSummary(notification: LocalNotification) {
  const { groupId } = notification
  await notifee.displayNotification({
    id: getSummaryId(groupId),
    ...encodeText(notification),
    android: {
      ...(await prepareChannel('bounce-updates')),
      groupId,
      groupSummary: true,
      groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    },
  })
}

/** A summary without children would stay on screen with the text of the cancelled notification. */
async function cancelSummaryOfOnlyChild(notificationId: string) {
  const displayed = (await notifee.getDisplayedNotifications()).map((entry) => entry.notification)
  const groupId = displayed.find(({ id }) => id === notificationId)?.android?.groupId
  if (groupId === undefined) return

  const children = displayed.filter(
    ({ android }) => android?.groupId === groupId && !android.groupSummary,
  )
  if (children.length === 1) await notifee.cancelNotification(getSummaryId(groupId))
}

function getSummaryId(groupId: string): string {
  return `${groupId}.summary`
}
