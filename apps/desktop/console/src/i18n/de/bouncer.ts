import type * as english from '../en/bouncer'

export const bouncer: typeof english.bouncer = {
  title: 'Bouncer',
  subtitle: 'Für Bounces wird nur Ardour als DAW unterstützt.',
  noProjectTitle: 'Kein Projekt gewählt.',
  noProjectDescription: 'Wähle ein Ardour-Projekt. Bounces startest du dann hier oder am Handy.',
  rowLimit: 'Die ersten {{rowCount}} werden angezeigt',
  openDirectory: 'Exportordner öffnen',
  openFailed: 'Der Ordner ließ sich nicht öffnen. Prüfe, ob es ihn gibt, oder wähle einen anderen.',
}

export const bounceSetup: typeof english.bounceSetup = {
  title: 'Projekt und Dateien',
  hint: 'Änderungen gelten ab dem nächsten Preflight. Levare liest das gespeicherte Projekt, speichere es also zuerst in Ardour.',
  projectFile: {
    label: 'Ardour-Projekt',
    unset: 'Keines',
    choose: 'Projekt wählen',
    empty: 'Hier gibt es keine Ardour-Projekte oder Ordner.',
  },
  exportDirectory: {
    label: 'Exportordner',
    unset: 'Exportordner des Projekts',
    choose: 'Exportordner wählen',
    empty: 'Dieser Ordner hat keine Unterordner.',
  },
  pattern: 'Namensschema',
  preview: 'Beispiel für einen Dateinamen',
  appendToken: '{{token}} anhängen',
  exampleProject: 'Projekt',
  exampleStem: 'Streicher',
  bitDepth: 'Bittiefe',
  integerDepth: '{{bits}} Bit',
  floatDepth: '{{bits}} Float',
}

export const pathDialog: typeof english.pathDialog = {
  path: 'Pfad',
  open: 'Diesen Pfad öffnen',
  parent: 'Übergeordneter Ordner',
  home: 'Persönlicher Ordner',
  notFound: 'Diesen Pfad gibt es nicht.',
  unreadable: 'Dieser Ordner lässt sich nicht lesen. Prüfe die Zugriffsrechte.',
  newDirectory: 'Neuer Ordner',
  newName: 'Name des neuen Ordners',
  create: 'Ordner erstellen',
  emptyName: 'Gib einen Namen ein.',
  invalidName: 'Nicht erlaubt sind ein Punkt am Anfang und / \\ : * ? " < > |',
  notCreated: 'Dieser Ordner ist schreibgeschützt oder enthält eine Datei mit diesem Namen.',
  useDefault: 'Ordner des Projekts nutzen',
  useDirectory: 'Diesen Ordner nutzen',
}
