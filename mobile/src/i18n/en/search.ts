export const search = {
  title: 'Search',
  fieldLabel: 'Search your family',
  allAreas: 'All',
  promptTitle: 'Find anything',
  promptMessage: 'Type a word or two to search {{areas}}.',
  resultCount_one: 'Showing 1 result',
  resultCount_other: 'Showing {{count}} results',
  emptyTitle: 'Nothing found',
  emptyMessage: 'Nothing matches “{{query}}”. Try fewer words or another spelling.',
  searchEverywhere: 'Search everything',
  offline: "You're offline. Search needs a connection.",
  messageFrom: 'Message from {{name}}',
} as const
