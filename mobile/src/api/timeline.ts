import { useQueryClient } from '@tanstack/react-query'
import { t } from 'i18next'
import { useMemo } from 'react'

import { definePagedQuery } from './queries'
import type { TimelineCategory, TimelineEntryCreate, TimelineEntryRead } from './schema'
import { useChildNames } from '@/hooks/useChildNames'
import { usePagedList } from '@/hooks/usePagedList'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { RecordResource, RecordWriter } from '@/sync/recordWriter'
import type { Synced } from '@/sync/types'
import { useOverlaidList, type ListResult, type Loadable } from '@/sync/useOverlaidList'
import { useOverlaidRecord } from '@/sync/useOverlaidRecord'
import { useRecordWriter } from '@/sync/useRecordWriter'
import { getFileIds } from '@/utils/files'
import { compareNewestFirst } from '@/utils/records'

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
  const query = usePagedList(defineTimelineQuery({ childId, category }))
  const unfilteredPages = useQueryClient().getQueryData(timelineQuery.queryKey)
  const list = useOverlaidList(
    { ...query, data: query.data ?? unfilteredPages },
    entryResource.recordType,
    entryOverlayRules
  )

  const entries = useMemo(
    () =>
      list.data
        ?.filter((entry) => findChild(entry.childId) && (!childId || entry.childId === childId))
        .filter((entry) => !category || entry.category === category)
        .sort(compareNewestFirst),
    [list.data, findChild, childId, category]
  )
  const isComplete = query.data ? !query.hasMore : unfilteredPages?.pages.at(-1)?.nextCursor === null

  return {
    ...list,
    // No match among the loaded pages does not mean that the timeline has none.
    data: entries?.length || isComplete || query.data ? entries : undefined,
    hasMore: !isComplete,
    loadMore: query.data ? query.loadMore : () => void query.refetch(),
  }
}

export function useTimelineEntry(entryId: string): Loadable<Synced<TimelineEntryRead> | null> {
  return useOverlaidRecord(entryResource, entryId, entryOverlayRules)
}

export function useTimelineWriter(): RecordWriter<TimelineValues> {
  return useRecordWriter(entryResource)
}
