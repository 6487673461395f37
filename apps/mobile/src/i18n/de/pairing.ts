import type { pairing as english } from '../en/pairing'

export const pairing: typeof english = {
  overline: 'Koppeln mit',
  connecting: 'Verbindung wird aufgebaut\u00a0…',
  instruction: 'Gib den 6-stelligen Code vom Rechner ein.',
  codeLabel: 'Kopplungscode',
  checking: 'Code wird geprüft\u00a0…',
  wrongCode_one: 'Falscher Code. Noch {{count}} Versuch.',
  wrongCode_other: 'Falscher Code. Noch {{count}} Versuche.',
  lockReason: 'Zu viele falsche Codes.',
  lockCountdown: 'Neuer Versuch in {{seconds}} s',
  paired: 'Gekoppelt. Es kann losgehen.',
  failures: {
    unreachable:
      'Unter dieser Adresse antwortet nichts. Prüfe, ob Levare Desktop läuft und im selben WLAN ist.',
    connectionLost: 'Die Verbindung ist während der Kopplung abgebrochen.',
    disabled:
      'Nach zu vielen falschen Codes ist die Kopplung ausgeschaltet. Schalte sie in Levare Desktop wieder ein.',
    updateRequired:
      'Update erforderlich. Auf dem Rechner läuft eine neuere Version. Aktualisiere Levare auf diesem Gerät.',
    saveFailed: 'Die Kopplung ließ sich auf diesem Gerät nicht sicher speichern.',
  },
  manual: {
    instruction: 'Levare Desktop zeigt Adresse und Port neben dem Kopplungscode.',
    address: 'IP-Adresse oder Name',
    port: 'Port',
    submit: 'Weiter',
    addressErrors: {
      empty: 'Gib die Adresse deines Rechners ein.',
      malformed: 'Gib eine vollständige Adresse ein, etwa 192.168.1.20 oder Studio-Mac.local.',
      notLocal: 'Das ist eine öffentliche Adresse. Levare verbindet sich nur im lokalen Netzwerk.',
    },
    portErrors: {
      malformed: 'Der Port ist eine Zahl, etwa 9473.',
      outOfRange: 'Der Port muss zwischen 1 und 65535 liegen.',
    },
  },
}
