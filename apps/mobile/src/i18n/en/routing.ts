export const routing = {
  title: 'Routing Map',
  search: 'Search tracks, buses, files',
  clearSearch: 'Clear search',
  trackCount_one: '{{count, number}} track',
  trackCount_other: '{{count, number}} tracks',
  matchCount_one: '{{matchCount, number}} of {{count, number}} track',
  matchCount_other: '{{matchCount, number}} of {{count, number}} tracks',
  rowDescription: '{{source}}, to {{destination}}, file {{outputName}}',
  notRouted: 'No output',
  notExported: 'Not exported',
  truncated: 'This map shows the first {{shownCount, number}} of {{totalCount, number}} tracks.',
  noMap: {
    title: 'No routing map yet.',
    message: 'Run a preflight to see which track goes into which file.',
    action: 'Back to Bouncer',
  },
  noMatch: {
    title: 'Nothing matches.',
    message: 'No track, bus or file has “{{query}}” in its name.',
    action: 'Show all tracks',
  },
}
