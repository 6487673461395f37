import type * as english from '../en/common'

export const actions: typeof english.actions = {
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  deleteTitle: '„{{name}}“ löschen?',
  done: 'Fertig',
  edit: 'Bearbeiten',
  save: 'Speichern',
}

export const fields: typeof english.fields = {
  name: 'Name',
  channel: 'Kanal',
  controller: 'CC-Nummer',
  nameRequired: 'Gib einen Namen ein.',
  range: 'Erlaubt: {{min}} bis {{max}}.',
  integer: 'Gib eine ganze Zahl ein.',
  below: 'Muss unter {{max, number}} liegen.',
  above: 'Muss über {{min, number}} liegen.',
}

export const status: typeof english.status = {
  streaming: 'Streaming',
  connected: 'Verbunden',
  offline: 'Offline',
  noPhone: 'Kein Handy',
}

export const host: typeof english.host = {
  loading: 'Verbindung wird aufgebaut …',
  stoppedTitle: 'Levare Desktop läuft nicht mehr.',
  stoppedDescription: 'Starte es im Terminal neu. Diese Seite verbindet sich dann von selbst.',
  errorTitle: 'Diese Seite ist abgestürzt.',
  errorDescription: 'Deine Einstellungen bleiben erhalten. MIDI und Bounces laufen weiter.',
  reload: 'Neu laden',
}

export const notices: typeof english.notices = {
  pairingCode: 'Der Code lautet',
  requestFailed: 'Deine letzte Aktion wurde nicht ausgeführt. Versuche es erneut.',
  saveFailed:
    'Deine Änderungen gelten bis zum Beenden, ließen sich aber nicht speichern ({{code}}). Prüfe den freien Speicherplatz und den Zugriff auf diese Datei:',
  saveAgain: 'Erneut speichern',
  settingsUnreadable:
    'Deine Einstellungen waren nicht lesbar. Levare nutzt jetzt die Standardwerte, und Handys musst du neu koppeln. Die alte Datei bleibt erhalten:',
  dismiss: 'Ausblenden',
  openSettings: 'Einstellungen öffnen',
  midi: {
    unavailable: 'Es wurde kein MIDI-System gefunden. In deiner DAW kommt nichts an.',
    notSelected: 'Wähle einen MIDI-Ausgang, damit Levare in deiner DAW ankommt.',
    missing: 'Dein MIDI-Ausgang ist getrennt. In deiner DAW kommt nichts an.',
    failed: 'Dein MIDI-Ausgang lässt sich nicht öffnen. In deiner DAW kommt nichts an.',
  },
}
