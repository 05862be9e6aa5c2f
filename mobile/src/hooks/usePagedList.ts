import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useMemo, useRef } from 'react'

import { limitPages, type definePagedQuery } from '@/api/queries'
import type { Loadable } from '@/sync/useOverlaidList'

export interface PagedList<Item> extends Loadable<Item[]> {
  hasMore: boolean
  isLoadingMore: boolean
  loadMore(): void
}

/**
 * The loaded pages of a paged query as one list. A refresh requests every cached page again, so the pages of a long
 * scroll are dropped when the caller that loaded them unmounts or changes its query.
 */
export function usePagedList<Item>(options: ReturnType<typeof definePagedQuery<Item>>): PagedList<Item> {
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(options)
  const queryCache = useQueryClient().getQueryCache()
  const queryHash = hashKey(options.queryKey)
  const pageCount = data?.pages.length ?? 0
  const requestedPageCount = useRef(0)

  useEffect(
    () => () => {
      const query = queryCache.get(queryHash)
      // Unlike setQueryData, setState leaves a stale list stale.
      if (requestedPageCount.current > 0) query?.setState({ data: limitPages(query.state.data) })
      requestedPageCount.current = 0
    },
    [queryCache, queryHash]
  )

  // A refresh can cancel the request for a page or run in its place, and a list reports reaching its end only once.
  useEffect(() => {
    if (hasNextPage && !isFetching && !error && pageCount < requestedPageCount.current) void fetchNextPage()
  }, [hasNextPage, isFetching, error, pageCount, fetchNextPage])

  function loadMore(): void {
    if (!hasNextPage) return
    requestedPageCount.current = pageCount + 1
    void fetchNextPage({ cancelRefetch: false })
  }

  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore,
  }
}
