import type * as english from '../en/mappings'

export const modes: typeof english.modes = { sensor: 'Sensor', ar: 'AR', combo: 'Combo' }

export const axes: typeof english.axes = {
  pitch: 'Neigen',
  roll: 'Rollen',
  yaw: 'Drehen',
  x: 'X',
  y: 'Y',
  z: 'Z',
  ax: 'Beschl. X',
  ay: 'Beschl. Y',
  az: 'Beschl. Z',
}

export const axisDescriptions: typeof english.axisDescriptions = {
  pitch: 'Neigen: nach oben',
  roll: 'Rollen: nach rechts',
  yaw: 'Drehen: nach rechts',
  x: 'X: nach rechts (AR)',
  y: 'Y: nach oben (AR)',
  z: 'Z: zu dir hin (AR)',
  ax: 'Beschl. X: Ruck zur Seite',
  ay: 'Beschl. Y: Ruck nach vorn',
  az: 'Beschl. Z: Ruck nach oben',
}

export const presets: typeof english.presets = {
  title: 'Preset',
  active: 'Aktives Preset',
  create: 'Neues Preset',
  duplicate: 'Preset duplizieren',
  rename: 'Preset umbenennen',
  delete: 'Preset löschen',
  deleteMessage: 'Alle Mappings darin werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  nameTaken: 'Ein anderes Preset heißt schon so.',
}

export const mappings: typeof english.mappings = {
  title: 'Mappings',
  notStreaming: 'Gerade streamt kein Handy.',
  live: 'Live-Bewegung',
  liveHint: 'Tippe am Handy auf „Streaming starten“, dann siehst du hier seine Bewegung.',
  trackingLost: 'Tracking verloren – langsam bewegen, für mehr Licht sorgen',
  emptyTitle: 'Dieses Preset hat keine Mappings.',
  emptyDescription:
    'Ein Mapping macht aus einer Bewegung oder einer Mischung mehrerer einen MIDI-Controller.',
  add: 'Mapping hinzufügen',
  newLabel: 'Neues Mapping',
  deleteMessage:
    'Das lässt sich nicht rückgängig machen. Für eine Pause kannst du es auch stummschalten.',
  output: 'Wert',
  mute: 'Stumm',
  solo: 'Solo',
  soloHint:
    'Mit Solo (S) wird nur dieser Controller gesendet. So erkennt MIDI Learn in deiner DAW den richtigen.',
  inactive: {
    muted: 'Stumm',
    otherSolo: 'Nicht im Solo',
    otherMode: 'Anderer Modus',
    targetInUse: 'Ziel belegt',
  },
  label: 'Name',
  source: 'Quelle',
  axis: 'Bewegung',
  weight: 'Gewichtung',
  addAxis: 'Bewegung beimischen',
  removeAxis: '{{name}} entfernen',
  inputRange: 'Eingangsbereich',
  inputRangeHint: 'Wie in der Live-Anzeige steht 1 für 90° Neigung, 180° Drehung, 1 m oder 1 g.',
  from: 'Von',
  to: 'Bis',
  response: 'Ansprache',
  curve: 'Kurve',
  curves: {
    linear: 'Linear',
    exponential: 'Exponentiell',
    logarithmic: 'Logarithmisch',
    sCurve: 'S-Kurve',
  },
  deadZone: 'Totzone',
  invert: 'Umkehren',
  target: 'Ziel',
  message: 'MIDI-Befehl',
  targetTypes: { cc: 'CC', cc14: '14-Bit-CC', pitchBend: 'Pitchbend' },
  targetSummaries: {
    cc: 'CC {{controller}} · Kanal {{channel}}',
    cc14: 'CC {{controller}} (14 Bit) · Kanal {{channel}}',
    pitchBend: 'Pitchbend · Kanal {{channel}}',
  },
  outputMin: 'Ausgabe von',
  outputMax: 'Ausgabe bis',
  reset: 'Nach dem Streaming zurücksetzen',
  resetValue: 'Zurücksetzen auf',
  pitchBendHint: 'Nach dem Streaming kehrt der Pitchbend zur Mitte (8192) zurück.',
}

export const calibration: typeof english.calibration = {
  start: 'Kalibrieren',
  title: '„{{name}}“ kalibrieren',
  instruction: 'Bewege dein Handy langsam so weit hin und her, wie es bequem ist.',
  now: 'Jetzt',
  waiting: 'Starte am Handy das Streaming in einem Modus, der diese Bewegung sendet.',
  apply: 'Übernehmen',
}
