import type * as english from '../en/settings'

export const settings: typeof english.settings = {
  title: 'Einstellungen',
  subtitle: 'Änderungen werden sofort gespeichert.',
  output: 'MIDI-Ausgang',
  outputHint: 'Über diesen Port senden deine Mappings. Aktiviere ihn in deiner DAW als Eingang.',
  input: 'MIDI-Eingang',
  inputHint:
    'Hier empfängt Levare Keyswitches. Wähle dein Keyboard oder sende eine Spur an diesen Port.',
  virtualPort: 'Levare (virtueller Port)',
  noPort: 'Keiner',
  portErrors: {
    missing: 'Dieser Port ist getrennt. Levare öffnet ihn, sobald er wieder da ist.',
    failed: 'Dieser Port lässt sich nicht öffnen. Vielleicht nutzt ihn eine andere App.',
  },
  loopbackPort:
    'Unter Windows kann Levare keinen eigenen MIDI-Port anlegen. Erstelle einen Loopback-Port, etwa mit loopMIDI, und wähle ihn hier und in deiner DAW aus.',
  noMidiTitle: 'Kein MIDI-System gefunden.',
  noMidiDescription:
    'Koppeln und Bouncen funktionieren trotzdem. Unter Linux lädst du den ALSA-Sequencer mit diesem Befehl:',
  checkAgain: 'Erneut prüfen',
  stillNoMidi: 'Noch immer keines. Starte Levare Desktop neu, falls du ALSA eben installiert hast.',
  general: 'Allgemein',
  language: 'Sprache',
  locales: { system: 'System', en: 'English', de: 'Deutsch' },
  data: 'Deine Daten',
  privacy: 'Datenschutz',
  privacyText:
    'Kein Konto, keine Nutzungsanalyse. Handys verbinden sich unverschlüsselt im lokalen Netzwerk. Nutze also eines, dem du vertraust.',
  file: 'Einstellungsdatei',
}
