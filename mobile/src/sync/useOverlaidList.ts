import type { InfiniteData } from '@tanstack/react-query'
import { useMemo } from 'react'

import { applyWrites, type OverlayRules } from './overlay'
import type { Synced } from './types'
import { useWrites } from './useWrites'
import type { Page } from '@/api/queries'

/** What a screen needs from a query to show its loading and error states. */
export interface Loadable<Data> {
  data: Data | undefined
  error: Error | null
  refetch(): Promise<unknown>
}

export type ListResult<Item> = Loadable<Synced<Item>[]>

/**
 * Applies the queued writes of `recordType` to a full or paged list. Filter and sort afterwards.
 * `rules` must keep its identity between renders.
 */
export function useOverlaidList<Item extends { id: string }>(
  { data, error, refetch }: Loadable<Item[] | InfiniteData<Page<Item>>>,
  recordType: string,
  rules: OverlayRules<Item>
): ListResult<Item> {
  const writes = useWrites(recordType)
  const records = useMemo(() => {
    if (data) return applyWrites(Array.isArray(data) ? data : data.pages.flatMap((page) => page.items), writes, rules)
    // Records that were just created are shown even if the list has never loaded.
    const queuedRecords = applyWrites([], writes, rules)
    return queuedRecords.length > 0 ? queuedRecords : undefined
  }, [data, writes, rules])
  return { data: records, error, refetch }
}

/** Narrows a list to one record. `data` is null if the list has loaded and lacks it. */
export function selectRecord<Item extends { id: string }>(
  list: ListResult<Item>,
  recordId: string | undefined
): Loadable<Synced<Item> | null> {
  return { ...list, data: list.data && (list.data.find((record) => record.id === recordId) ?? null) }
}
