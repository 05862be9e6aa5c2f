import { useInfiniteQuery, useQuery, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query'
import { useMemo } from 'react'

import { definePagedQuery, defineQuery, type Page } from './queries'
import type { TimelineCategory, TimelineEntryCreate, TimelineEntryRead } from './schema'
import { useChildNames } from '@/hooks/useChildNames'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { RecordResource, RecordWriter } from '@/sync/recordWriter'
import type { Synced } from '@/sync/types'
import { selectRecord, useOverlaidList, type ListResult, type Loadable } from '@/sync/useOverlaidList'
import { useRecordWriter } from '@/sync/useRecordWriter'
import { useWrites } from '@/sync/useWrites'
import { compareNewestFirst } from '@/utils/records'
import { getFileIds } from '@/utils/files'
import { t } from 'i18next'

type TimelineValues = Required<Omit<TimelineEntryCreate, 'id'>>

export interface TimelineFilter {
  childId?: string
  category?: TimelineCategory
}

interface TimelineResult extends ListResult<TimelineEntryRead> {
  hasMore: boolean
  loadMore(): void
}

const PATH = '/timeline-entries'

const defineTimelineQuery = (filter: TimelineFilter) =>
  definePagedQuery<TimelineEntryRead>('timeline', PATH, { ...filter })

export const timelineQuery = defineTimelineQuery({})

export function getEntryLabel({ body, photoUrls }: Pick<TimelineValues, 'body' | 'photoUrls'>): string {
  return body || t('timeline.photoCount', { count: photoUrls.length })
}

const entryResource: RecordResource<TimelineValues> = {
  scope: 'timeline',
  recordType: 'timeline_entry',
  path: PATH,
  getLabel: getEntryLabel,
  getReferencedIds: (entry) => [entry.childId, ...getFileIds(...entry.photoUrls)],
}

const entryOverlayRules: OverlayRules<TimelineEntryRead> = {
  buildRecord: (write) => ({ ...buildQueuedRecord<TimelineEntryRead>(write), authorId: write.userId, editedAt: null }),
  applyAction: (entry, write) => ({ ...entry, ...write.body, editedAt: write.queuedAt }),
}

/** Newest first. A filter that has never loaded shows the matching entries of the unfiltered list meanwhile. */
export function useTimeline({ childId, category }: TimelineFilter): TimelineResult {
  const { findChild } = useChildNames()
  const query = useInfiniteQuery(defineTimelineQuery({ childId, category }))
  const unfilteredPages = useQueryClient().getQueryData(timelineQuery.queryKey)
  const list = useOverlaidList({ ...query, data: query.data ?? unfilteredPages }, entryResource.recordType, entryOverlayRules)

  const entries = useMemo(
    () =>
      list.data
        ?.filter((entry) => findChild(entry.childId) && (!childId || entry.childId === childId))
        .filter((entry) => !category || entry.category === category)
        .sort(compareNewestFirst),
    [list.data, findChild, childId, category]
  )
  const isComplete = (query.data ?? unfilteredPages)?.pages.at(-1)?.nextCursor === null

  return {
    ...list,
    // No match among the loaded pages does not mean that the timeline has none.
    data: entries?.length || isComplete || query.data ? entries : undefined,
    hasMore: !isComplete,
    // Fetching a page would cancel a running refresh.
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  }
}

function findListedEntry(queryClient: QueryClient, entryId: string): TimelineEntryRead | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: timelineQuery.queryKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<TimelineEntryRead>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((entry) => entry.id === entryId)
}

/** Works offline for an entry that any list has loaded. */
export function useTimelineEntry(entryId: string): Loadable<Synced<TimelineEntryRead> | null> {
  const isUnsent = useWrites(entryResource.recordType).some(
    (write) => write.recordId === entryId && write.action === 'create' && write.status !== 'acknowledged'
  )
  const queryClient = useQueryClient()
  const query = useQuery({ ...defineQuery<TimelineEntryRead>('timeline', `${PATH}/${entryId}`), enabled: !isUnsent })
  const listedEntry = findListedEntry(queryClient, entryId)
  const entry = query.data && !(listedEntry && listedEntry.updatedAt > query.data.updatedAt) ? query.data : listedEntry
  const list = useOverlaidList({ ...query, data: entry && [entry] }, entryResource.recordType, entryOverlayRules)
  const result = selectRecord(list, entryId)
  // Other queued entries fill the list before this one has loaded.
  return { ...result, data: result.data ?? (entry && null) }
}

export function useTimelineWriter(): RecordWriter<TimelineValues> {
  return useRecordWriter(entryResource)
}
