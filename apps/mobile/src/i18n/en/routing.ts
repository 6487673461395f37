export const routing = {
  clearSearch: 'Clear search',
  rowDescription: '{{source}}, to {{destination}}, file {{outputName}}',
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
