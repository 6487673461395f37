import type { englishBounceText } from './en'

export const germanBounceText: typeof englishBounceText = {
  labels: {
    daw: 'Ardour',
    project: 'Projektdatei',
    range: 'Exportbereich',
    tracks: 'Spuren',
    selection: 'Spurauswahl',
    media: 'Mediendateien',
    plugins: 'Plug-ins',
    mutedTracks: 'Mute-Status',
    soloedTracks: 'Solo-Status',
    routing: 'Routing zum Master',
    outputNames: 'Dateinamen',
    exportDirectory: 'Exportordner',
    diskSpace: 'Speicherplatz',
    silentOutputs: 'Prüfung auf Stille',
    clippedOutputs: 'Prüfung auf Clipping',
  },
  messages: {
    ardourFound: 'Für Bounces wird nur Ardour als DAW unterstützt.',
    ardourMissing:
      'Für Bounces wird nur Ardour als DAW unterstützt, und es wurde nicht gefunden. Installiere Ardour 7.1 oder neuer.',
    ardourTooOld:
      'Das Projekt wurde mit Ardour {{projectVersion}} gespeichert, gefunden wurde aber nur Ardour {{installedVersion}}. Installiere Ardour {{projectVersion}}.',
    projectNotChosen: 'Wähle in Levare Desktop ein Ardour-Projekt aus.',
    projectNotFound: '{{path}} existiert nicht. Wähle das Projekt in Levare Desktop neu aus.',
    projectUnreadable:
      '{{path}} lässt sich nicht lesen ({{reason}}). Prüfe Laufwerk und Zugriffsrechte.',
    projectNotArdour:
      '{{fileName}} ist kein Ardour-Projekt. Wähle eine Datei mit der Endung .ardour.',
    projectDamaged:
      '{{fileName}} ist unvollständig oder beschädigt. Speichere das Projekt in Ardour erneut.',
    projectTooOld:
      '{{fileName}} stammt aus Ardour 5 oder älter. Speichere das Projekt in einem aktuellen Ardour.',
    projectTooLarge:
      '{{fileName}} überschreitet die Grenze von {{maxMegabytes}} MB für Projektdateien.',
    rangeMissing: 'Setze in Ardour den Start- und Endmarker und speichere das Projekt.',
    rangeTooLong:
      '{{minutes}} Minuten passen nicht in eine WAV-Datei. Verschiebe in Ardour den Endmarker und speichere das Projekt.',
    noTracks:
      'Keine Spur erreicht den Master. Verbinde die Spuren in Ardour und speichere das Projekt.',
    nothingSelected:
      'Es ist nichts ausgewählt. Wähle in Ardour Spuren aus und speichere das Projekt.',
    mediaMissing_one: '{{names}} fehlt. Schließe das Laufwerk an oder suche die Datei in Ardour.',
    mediaMissing_other:
      '{{count}} Dateien fehlen. Schließe das Laufwerk an oder suche sie in Ardour: {{names}}',
    pluginsMissing_one: '{{names}} fehlt. Installiere das Plug-in oder entferne es in Ardour.',
    pluginsMissing_other:
      '{{count}} Plug-ins fehlen. Installiere sie oder entferne sie in Ardour: {{names}}',
    pluginsUnchecked:
      'Ardour hat seine Plug-ins nicht aufgelistet, daher wurden sie nicht geprüft.',
    tracksMuted_one: '{{names}} ist stummgeschaltet und wird nicht zu hören sein.',
    tracksMuted_other:
      '{{count}} Spuren sind stummgeschaltet und werden nicht zu hören sein: {{names}}',
    tracksSoloed_one: '{{names}} steht auf Solo. Der Bounce ignoriert Solo.',
    tracksSoloed_other: '{{count}} Spuren stehen auf Solo. Der Bounce ignoriert Solo: {{names}}',
    tracksUnrouted_one: '{{names}} erreicht den Master nicht und wird ausgelassen.',
    tracksUnrouted_other:
      '{{count}} Spuren erreichen den Master nicht und werden ausgelassen: {{names}}',
    outputNameCollision:
      '{{firstName}} und {{secondName}} ergeben beide {{fileName}}. Ändere einen der Namen in Ardour.',
    patternMissingStem:
      'Ergänze {stem} oder {number} im Namensschema, damit jede Datei einen eigenen Namen hat.',
    patternUnknownToken:
      '{{token}} ist kein Platzhalter. Verwende {project}, {stem}, {number} oder {date}.',
    patternInvalidCharacter: 'Dieses Zeichen ist in Dateinamen nicht erlaubt: {{character}}',
    directoryNotWritable:
      'In {{path}} kann nicht geschrieben werden. Wähle in Levare Desktop einen anderen Ordner.',
    diskSpaceLow:
      'Die Dateien brauchen {{requiredMegabytes}} MB, frei sind aber nur {{availableMegabytes}} MB.',
    outputsSilent_one: '{{names}} enthält nur Stille.',
    outputsSilent_other: '{{count}} Dateien enthalten nur Stille: {{names}}',
    outputsClipped_one: '{{names}} übersteuert. Senke den Pegel oder exportiere in 32 Bit Float.',
    outputsClipped_other:
      '{{count}} Dateien übersteuern. Senke den Pegel oder exportiere in 32 Bit Float: {{names}}',
    settingsChanged:
      'Die Bounce-Einstellungen wurden nach dem Preflight geändert. Starte den Preflight erneut.',
    projectChanged: 'Das Projekt wurde nach dem Preflight geändert. Starte den Preflight erneut.',
    outputExists: '{{fileName}} wurde nach dem Preflight angelegt. Starte den Preflight erneut.',
    diskFull:
      'Für {{fileName}} ist kein Platz mehr. Gib Speicherplatz frei und starte den Preflight erneut.',
    exportFailed:
      'Ardour konnte {{fileName}} nicht exportieren. Prüfe, ob sich das Projekt in Ardour abspielen lässt.',
    exportStalled:
      'Ardour kam bei {{fileName}} {{seconds}} Sekunden lang nicht voran und wurde beendet.',
    unexpectedError: 'Der Bounce wurde unerwartet beendet: {{reason}}',
  },
}
