import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { defineFullListQuery } from './queries'
import type { PackingItemRead } from './schema'
import { useCurrentMinute } from '@/hooks/useToday'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { RecordResource, RecordWriter } from '@/sync/recordWriter'
import { useOverlaidList, type ListResult } from '@/sync/useOverlaidList'
import { useRecordWriter } from '@/sync/useRecordWriter'

type PackingItemValues = Pick<PackingItemRead, 'name' | 'isRegular'> & { isPacked?: boolean }

export const packingItemsQuery = defineFullListQuery<PackingItemRead>('calendar', '/packing-items')

const packingItemResource: RecordResource<PackingItemValues> = {
  scope: 'calendar',
  recordType: 'packing_item',
  path: '/packing-items',
  getLabel: (item) => item.name,
}

const overlayRules: OverlayRules<PackingItemRead> = {
  buildRecord: (write) => ({ ...buildQueuedRecord<PackingItemRead>(write), isPacked: false, packedUntil: null }),
}

/** Brings a cached list up to date with a handover that has passed since it was fetched. */
function resetExpiredItems(items: PackingItemRead[], currentTime: number): PackingItemRead[] {
  return items.flatMap((item) => {
    if (!item.packedUntil || Date.parse(item.packedUntil) > currentTime) return item
    return item.isRegular ? { ...item, isPacked: false, packedUntil: null } : []
  })
}

export function usePackingItems(): ListResult<PackingItemRead> {
  const { data: cachedItems, error, refetch } = useQuery(packingItemsQuery)
  const currentTime = useCurrentMinute()
  const data = useMemo(() => cachedItems && resetExpiredItems(cachedItems, currentTime), [cachedItems, currentTime])
  return useOverlaidList({ data, error, refetch }, packingItemResource.recordType, overlayRules)
}

export function usePackingItemWriter(): RecordWriter<PackingItemValues> {
  return useRecordWriter(packingItemResource)
}
