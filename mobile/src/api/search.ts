import { keepPreviousData } from '@tanstack/react-query'

import type { Area } from './areas'
import { definePagedQuery } from './queries'
import type { SearchResultRead } from './schema'
import { usePagedList, type PagedList } from '@/hooks/usePagedList'

/** The previous results stay until the next ones arrive. None are kept afterwards. */
export function useSearchResults(query: string, area: Area | undefined): PagedList<SearchResultRead> {
  return usePagedList({
    ...definePagedQuery<SearchResultRead>('search', '/search', { query, area }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
