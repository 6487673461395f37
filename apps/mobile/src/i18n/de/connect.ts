import type { connect as english } from '../en/connect'

export const connect: typeof english = {
  tagline: 'Forme deinen Klang mit der Hand.',
  savedHosts: 'Gespeicherte Hosts',
  savedHostsHint: 'Für mehr Optionen wischen oder lange drücken.',
  networkHosts: 'In diesem Netzwerk',
  addManually: 'Manuell hinzufügen',
  searchAgain: 'Erneut suchen',
  noOtherHosts: 'Keine weiteren Hosts gefunden',
  searchingOtherHosts: 'Suche nach weiteren Hosts\u00a0…',
  pair: 'Koppeln',
  discovery: {
    searching: {
      title: 'Suche läuft\u00a0…',
      message: 'Starte Levare Desktop auf dem Rechner, auf dem deine DAW läuft.',
    },
    listening: {
      title: 'Kein Desktop-Host gefunden.',
      message: 'Prüfe, ob die Desktop-App läuft und beide Geräte im selben WLAN sind.',
    },
    denied: {
      title: 'Kein Zugriff aufs lokale Netzwerk.',
      message:
        'Levare braucht ihn, um deinen Rechner zu erreichen. Aktiviere „Lokales Netzwerk“ in den Systemeinstellungen.',
    },
    failed: {
      title: 'Die Suche hat nicht geklappt.',
      message: 'Prüfe, ob das WLAN an ist. Suche dann erneut oder füge den Rechner manuell hinzu.',
    },
  },
  host: {
    readyToPair: 'Bereit zum Koppeln',
    unpaired: 'Nicht mehr gekoppelt',
    available: 'Verfügbar',
    lastSeen: 'Zuletzt gesehen {{elapsedTime}}',
    favorite: 'Favorit',
  },
  actions: {
    rename: 'Umbenennen',
    forget: 'Entfernen',
    addFavorite: 'Als Favorit festlegen',
    removeFavorite: 'Favorit aufheben',
    favoriteHint: 'Beim Start verbindet sich Levare mit deinem Favoriten.',
  },
  rename: {
    title: 'Host umbenennen',
    label: 'Name',
    empty: 'Gib einen Namen ein.',
    save: 'Speichern',
    unsaved: 'Neuen Namen speichern?',
    discard: 'Verwerfen',
  },
  forget: {
    title: '{{hostName}} entfernen?',
    message: 'Um den Host wieder zu nutzen, koppelst du ihn mit einem neuen Code.',
    confirm: 'Host entfernen',
    decline: 'Host behalten',
  },
}
