import { useQuery, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query'

import { applyWrites, type OverlayRules } from './overlay'
import type { RecordResource } from './recordWriter'
import type { Synced } from './types'
import type { Loadable } from './useOverlaidList'
import { useFilteredWrites } from './useWrites'
import { definePagedQuery, defineQuery, type Page } from '@/api/queries'

type Resource = Pick<RecordResource<unknown>, 'scope' | 'recordType' | 'path'>

/** Searches the resource's paged lists, whatever their filters, that were fetched after `minUpdateTime`. */
function findListedRecord<Item extends { id: string }>(
  queryClient: QueryClient,
  { scope, path }: Resource,
  recordId: string,
  minUpdateTime: number
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: definePagedQuery(scope, path).queryKey })
    .filter(({ state }) => state.dataUpdatedAt > minUpdateTime)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Item>>).pages.flatMap((page) => page.items))
    .find((record) => record.id === recordId)
}

/** One record of a paged resource with its queued writes. It opens offline if any cached list holds it. */
export function useOverlaidRecord<Item extends { id: string }>(
  resource: Resource,
  recordId: string,
  rules: OverlayRules<Item>
): Loadable<Synced<Item> | null> {
  const queryClient = useQueryClient()
  const writes = useFilteredWrites((write) => write.recordType === resource.recordType && write.recordId === recordId)
  const isUnsent = writes.some((write) => write.action === 'create' && write.status !== 'acknowledged')
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    ...defineQuery<Item>(resource.scope, `${resource.path}/${recordId}`),
    enabled: !isUnsent,
  })

  const storedRecord = findListedRecord<Item>(queryClient, resource, recordId, dataUpdatedAt) ?? data
  const [record] = applyWrites(storedRecord ? [storedRecord] : [], writes, rules)
  const isDeleted = !record && writes.some((write) => write.action === 'delete')
  return { data: isDeleted ? null : record, error: isUnsent ? null : error, refetch }
}
