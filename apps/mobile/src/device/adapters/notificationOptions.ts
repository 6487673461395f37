import notifee, { AndroidImportance, type NotificationAndroid } from '@notifee/react-native'
import escapeHtml from 'escape-html'
import { Platform } from 'react-native'
import { findBestLanguageTag } from 'react-native-localize'

type ChannelId = 'bounce-alerts' | 'bounce-updates' | 'bounce-progress'
type NotificationText = { title: string; body: string }

/** The system settings show these names, so they follow the system's language. */
const CHANNEL_NAMES: Record<ChannelId, { en: string; de: string }> = {
  'bounce-alerts': { en: 'Bounce alerts', de: 'Bounce-Meldungen' },
  'bounce-updates': { en: 'Silent bounce updates', de: 'Lautlose Bounce-Meldungen' },
  'bounce-progress': { en: 'Bounce in progress', de: 'Laufender Bounce' },
}

/**
 * Creates or renames the Android channel `channelId`, and returns the options that all of its
 * notifications share. On iOS, notifee ignores both.
 */
export async function prepareChannel(channelId: ChannelId): Promise<NotificationAndroid> {
  const language = findBestLanguageTag(['en', 'de'])?.languageTag ?? 'en'
  const alertOptions =
    channelId === 'bounce-alerts'
      ? { importance: AndroidImportance.HIGH, sound: 'default' }
      : { importance: AndroidImportance.LOW }

  await notifee.createChannel({
    id: channelId,
    name: CHANNEL_NAMES[channelId][language],
    ...alertOptions,
  })

  // Android 7 has no channels, and reads `alertOptions` from the notification.
  return {
    ...alertOptions,
    channelId,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  }
}

/** On Android, notifee parses text as HTML, which would drop `<Solo>` from a project name. */
export function encodeText({ title, body }: NotificationText): NotificationText {
  if (Platform.OS !== 'android') return { title, body }
  return { title: escapeHtml(title), body: escapeHtml(body) }
}
