import type { connection as english } from '../en/connection'

export const connection: typeof english = {
  status: {
    connecting: 'Verbindet',
    connected: 'Verbunden',
    reconnecting: 'Verbindet neu',
    offline: 'Offline',
  },
  noHost: 'Kein Host',
  hostWithLatency: '{{hostName}} · {{latencyMs, number}} ms',
  goToConnect: 'Rechner koppeln',
  updateRequiredTitle: 'Update erforderlich',
  problems: {
    reconnecting: '{{hostName}} antwortet nicht.',
    offline: '{{hostName}} ist nicht erreichbar. Prüfe das WLAN und Levare Desktop.',
    differentHost:
      'Unter der Adresse von {{hostName}} antwortet jetzt ein anderer Rechner. Deine Kopplung bleibt erhalten.',
    tokenRefused: '{{hostName}} kennt dieses Gerät nicht mehr.',
    tokenUnreadable: 'Die Kopplung mit {{hostName}} ließ sich auf diesem Gerät nicht lesen.',
    updateRequired:
      'Auf {{hostName}} läuft eine neuere Version. Aktualisiere Levare auf diesem Gerät.',
  },
  pairAgain: 'Neu koppeln',
}
