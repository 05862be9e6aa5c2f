import { useQuery } from '@tanstack/react-query'

import { defineFullListQuery } from './queries'
import type { ChildCreate, ChildRead } from './schema'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { RecordResource, RecordWriter } from '@/sync/recordWriter'
import { useOverlaidList, type ListResult } from '@/sync/useOverlaidList'
import { useRecordWriter } from '@/sync/useRecordWriter'
import { getFileIds } from '@/utils/files'

export type ChildValues = Omit<ChildCreate, 'id'>

export const childrenQuery = defineFullListQuery<ChildRead>('children', '/children')

const childResource: RecordResource<ChildValues> = {
  scope: 'children',
  recordType: 'child',
  path: '/children',
  getLabel: (child) => child.name,
  getReferencedIds: (child) => getFileIds(child.photoUrl),
}

const childOverlayRules: OverlayRules<ChildRead> = { buildRecord: buildQueuedRecord }

export function useChildren(): ListResult<ChildRead> {
  return useOverlaidList(useQuery(childrenQuery), childResource.recordType, childOverlayRules)
}

export function useChildWriter(): RecordWriter<ChildValues> {
  return useRecordWriter(childResource)
}
