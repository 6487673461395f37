import type * as english from '../en/connect'

export const connect: typeof english.connect = {
  title: 'Verbinden',
  subtitle: 'Forme deinen Klang mit der Hand.',
  code: 'Kopplungscode',
  ready: 'Gib diesen Code am Handy ein',
  readyHint: 'Öffne Levare auf einem Handy im selben WLAN und tippe auf {{hostName}}.',
  requested: '{{name}} möchte sich koppeln',
  requestedHint: 'Wenn das dein Handy ist, gib dort diesen Code ein.',
  locked: 'Die Kopplung ist gesperrt',
  lockedHint: 'Es wurden zu viele falsche Codes eingegeben.',
  countdown: 'Neuer Code in {{seconds}} s.',
  disabled: 'Die Kopplung ist ausgeschaltet',
  disabledHint:
    'In deinem Netzwerk wurden immer wieder falsche Codes eingegeben. Gekoppelte Handys funktionieren weiter.',
  enable: 'Kopplung jetzt erlauben',
  manual: 'Manuell hinzufügen',
  manualHint:
    'Findet dein Handy diesen Rechner nicht, tippe dort auf „Manuell hinzufügen“ und gib diese Daten ein.',
  loopbackHint:
    'Nur dieser Rechner erreicht diese Adresse. Für Handys startest du Levare Desktop ohne --bind.',
  address: 'Adresse',
  port: 'Port',
  noNetwork: 'Kein Netzwerk',
  phones: 'Gekoppelte Handys',
  noPhones: 'Noch kein Handy gekoppelt. Den Code brauchst du nur einmal.',
  pairedAt: 'Gekoppelt am {{date, datetime(dateStyle: medium)}}',
  revoke: 'Entkoppeln',
  revokeTitle: '{{name}} entkoppeln?',
  revokeMessage: 'Das Handy wird sofort getrennt und braucht danach einen neuen Code.',
}
