import { definePagedQuery } from './queries'
import type { ActivityEntryRead, DeletedRecordRead } from './schema'
import { usePagedList, type PagedList } from '@/hooks/usePagedList'

export const activityQuery = definePagedQuery<ActivityEntryRead>('activity', '/activity')

const deletedRecordsQuery = definePagedQuery<DeletedRecordRead>('activity', '/deleted-records')

/** Newest first. With `recordId`, the history of that record alone. */
export function useActivity(recordId?: string): PagedList<ActivityEntryRead> {
  const query = recordId ? definePagedQuery<ActivityEntryRead>('activity', '/activity', { recordId }) : activityQuery
  return usePagedList(query)
}

export function useDeletedRecords(): PagedList<DeletedRecordRead> {
  return usePagedList(deletedRecordsQuery)
}
