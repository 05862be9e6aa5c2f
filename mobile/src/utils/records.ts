export function compareNewestFirst(first: { createdAt: string }, second: { createdAt: string }): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt)
}

export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

/** Whether every word of `searchText` occurs in one of `values`, ignoring case and accents. */
export function matchesSearch(searchText: string, values: (string | null | undefined)[]): boolean {
  const text = normalizeForSearch(values.join('\n'))
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => text.includes(word))
}
