import type { common as english } from '../en/common'

export const common: typeof english = {
  tabs: { Connect: 'Verbinden', Motion: 'Motion', Bouncer: 'Bouncer', Settings: 'Einstellungen' },
  tabActivities: {
    streaming: '{{label}}, Streaming läuft',
    jobRunning: '{{label}}, Auftrag läuft',
  },
  axes: { pitch: 'Neigen', roll: 'Rollen', yaw: 'Drehen', x: 'X', y: 'Y', z: 'Z' },
  back: 'Zurück',
  close: 'Schließen',
  dismiss: 'Ausblenden',
  retry: 'Erneut versuchen',
  openSystemSettings: 'Systemeinstellungen',
  sheet: {
    grabber: 'Ziehpunkt',
    grabberHint: 'Zum Schließen nach unten wischen',
    expanded: 'Ausgeklappt',
    collapsed: 'Eingeklappt',
  },
  storage: {
    readFailed:
      'Deine gespeicherten Hosts und Einstellungen ließen sich nicht lesen. Es wurde nichts überschrieben.',
    saveFailed:
      'Deine letzte Änderung wurde nicht gespeichert. Prüfe, ob auf dem Gerät noch Platz ist.',
  },
  renderError: {
    title: 'Diese Ansicht ist abgestürzt.',
    message:
      'Deine Hosts und Einstellungen bleiben erhalten, und ein laufender Bounce geht am Rechner weiter.',
    action: 'Levare neu laden',
  },
}
