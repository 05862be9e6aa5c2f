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
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(options)
  const queryCache = useQueryClient().getQueryCache()
  const queryHash = hashKey(options.queryKey)
  const hasLoadedMore = useRef(false)

  useEffect(
    () => () => {
      const query = queryCache.get(queryHash)
      // Unlike setQueryData, setState leaves a stale list stale.
      if (hasLoadedMore.current) query?.setState({ data: limitPages(query.state.data) })
      hasLoadedMore.current = false
    },
    [queryCache, queryHash]
  )

  async function loadNextPage(): Promise<void> {
    hasLoadedMore.current = true
    // The first call joins a running refresh, if there is one, and then loads no page.
    const result = await fetchNextPage({ cancelRefetch: false })
    if (!result.isError && result.data?.pages.length === data?.pages.length)
      await fetchNextPage({ cancelRefetch: false })
  }

  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && loadNextPage()),
  }
}
