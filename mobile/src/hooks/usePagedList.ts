import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'

import type { Page } from '@/api/queries'
import type { Loadable } from '@/sync/useOverlaidList'

export interface PagedList<Item> extends Loadable<Item[]> {
  hasMore: boolean
  loadMore(): void
}

/** The loaded pages of `query` as one list. */
export function usePagedList<Item>(query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>): PagedList<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = query
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  }
}
