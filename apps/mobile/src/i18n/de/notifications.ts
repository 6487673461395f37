import type { notifications as english } from '../en/notifications'

export const notifications: typeof english = {
  stage: { preflight: 'Preflight', run: 'Export' },
  started: { preflight: 'Preflight gestartet', run: 'Export gestartet' },
  running: { preflight: 'Preflight läuft', run: 'Export läuft' },
  roundCompleted: 'Durchgang {{round}} von {{roundCount}} fertig',
  roundsCompleted: 'Durchgänge {{firstRound}}–{{lastRound}} von {{roundCount}} fertig',
  outcome: {
    preflightPassed: { title: 'Preflight bestanden', body: 'Du kannst den Export starten.' },
    preflightFailed: {
      title: 'Preflight nicht bestanden',
      body: 'Öffne Levare und sieh nach, was zu beheben ist.',
    },
    completed: { title: 'Bounce fertig', body: 'Deine Dateien liegen im Exportordner.' },
    cancelled: {
      title: 'Bounce abgebrochen',
      body: 'Mit einem neuen Preflight beginnst du von vorn.',
    },
    error: {
      title: 'Bounce fehlgeschlagen',
      body: 'Sieh in Levare Desktop nach und starte dann einen neuen Preflight.',
    },
    interrupted: {
      title: 'Bounce unterbrochen',
      body: 'Levare Desktop wurde neu gestartet. Mit einem neuen Preflight beginnst du von vorn.',
    },
  },
  connectionLost: {
    title: 'Verbindung verloren',
    body: 'Der Bounce läuft auf dem Mac möglicherweise weiter. Prüfe dein WLAN und Levare Desktop.',
  },
  estimate: {
    title: 'Sieh nach deinem Bounce',
    body: 'Geschätztes Ende: {{time}} Uhr. Öffne Levare, um den tatsächlichen Stand zu sehen.',
    bodyWithoutTime:
      'Im Hintergrund wird der Fortschritt nicht mehr aktualisiert. Öffne Levare, um den Stand zu sehen.',
  },
}
