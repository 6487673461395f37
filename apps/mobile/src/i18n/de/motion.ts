import type { motion as english } from '../en/motion'

export const motion: typeof english = {
  modeLabel: 'Modus',
  modes: { sensor: 'Sensor', ar: 'AR', combo: 'Combo' },
  sensorOnly: 'Sensor-Modus. Dieses Gerät hat kein AR.',
  start: 'Streaming starten',
  stop: 'Streaming stoppen',
  resume: 'Streaming fortsetzen',
  useAr: 'AR verwenden',
  recenter: 'Zentrieren',
  holdToSend: 'Haltemodus',
  pad: { idle: 'Zum Senden hier halten', held: 'Sendet' },
  articulation: { label: 'Artikulation', empty: 'Noch keine' },
  cc: {
    number: 'CC {{cc}}',
    empty: 'Hier erscheinen die am Rechner zugewiesenen CCs.',
  },
  notices: {
    noHost: 'Kopple deinen Rechner, um diese Bewegung zu senden.',
    paused: 'Das Streaming pausiert.',
    awaitingResume: 'Wieder verbunden. Das Streaming pausiert, bis du es fortsetzt.',
    cameraDenied: 'AR und Combo brauchen die Kamera, um deiner Hand zu folgen.',
    sensor: {
      silent: 'Der Bewegungssensor liefert keine Werte mehr.',
      unavailable:
        'Dieses Gerät hat keinen Bewegungssensor, den Levare nutzen kann. Der Bouncer funktioniert trotzdem.',
    },
    ar: {
      starting: 'AR startet. Richte die Kamera auf deinen Tisch oder dein Keyboard.',
      lost: 'Tracking verloren – langsam bewegen, für mehr Licht sorgen',
      cameraUnavailable: 'Eine andere App verwendet die Kamera.',
      sessionFailed: 'Das AR-Tracking ließ sich nicht starten.',
    },
  },
  arDisclosure: {
    title: 'AR nutzt einen Google-Dienst',
    message:
      'AR und Combo laufen über die Google Play-Dienste für AR (ARCore). Sie werden von Google bereitgestellt, unterliegen der Datenschutzerklärung von Google und senden Nutzungsdaten dorthin. Der Sensor-Modus kommt ohne sie aus.',
    confirm: 'AR verwenden',
    decline: 'Bei Sensor bleiben',
  },
}
