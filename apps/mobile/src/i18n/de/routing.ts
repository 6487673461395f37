import type { routing as english } from '../en/routing'

export const routing: typeof english = {
  clearSearch: 'Suche löschen',
  rowDescription: '{{source}}, nach {{destination}}, Datei {{outputName}}',
  truncated:
    'Dieser Plan zeigt die ersten {{shownCount, number}} von {{totalCount, number}} Spuren.',
  noMap: {
    title: 'Noch kein Routing-Plan.',
    message: 'Nach einem Preflight siehst du hier, welche Spur in welcher Datei landet.',
    action: 'Zurück zum Bouncer',
  },
  noMatch: {
    title: 'Keine Treffer.',
    message: '„{{query}}“ kommt in keiner Spur, keinem Bus und keiner Datei vor.',
    action: 'Alle Spuren zeigen',
  },
}
