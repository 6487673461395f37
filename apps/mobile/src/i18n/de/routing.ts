import type { routing as english } from '../en/routing'

export const routing: typeof english = {
  title: 'Routing-Plan',
  search: 'Spur, Bus oder Datei suchen',
  clearSearch: 'Suche löschen',
  trackCount_one: '{{count, number}} Spur',
  trackCount_other: '{{count, number}} Spuren',
  matchCount_one: '{{matchCount, number}} von {{count, number}} Spur',
  matchCount_other: '{{matchCount, number}} von {{count, number}} Spuren',
  rowDescription: '{{source}}, nach {{destination}}, Datei {{outputName}}',
  notRouted: 'Kein Ausgang',
  notExported: 'Wird nicht exportiert',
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
