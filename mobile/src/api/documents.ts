import { useQuery } from '@tanstack/react-query'

import { defineFullListQuery } from './queries'
import type { DocumentCreate, DocumentRead } from './schema'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { RecordResource, RecordWriter } from '@/sync/recordWriter'
import { useOverlaidList, type ListResult } from '@/sync/useOverlaidList'
import { useRecordWriter } from '@/sync/useRecordWriter'
import { getFileId } from '@/utils/files'

/** The server takes the type and size from the file. They are in the body so that a queued document shows them. */
type DocumentValues = Omit<DocumentCreate, 'id'> & Pick<DocumentRead, 'mimeType' | 'sizeBytes'>

export const documentsQuery = defineFullListQuery<DocumentRead>('documents', '/documents')

const documentResource: RecordResource<DocumentValues> = {
  scope: 'documents',
  recordType: 'document',
  path: '/documents',
  getLabel: (document) => document.title,
  getReferencedIds: ({ fileUrl, childId }) => [getFileId(fileUrl), ...(childId ? [childId] : [])],
}

const documentOverlayRules: OverlayRules<DocumentRead> = { buildRecord: buildQueuedRecord }

export function useDocuments(): ListResult<DocumentRead> {
  return useOverlaidList(useQuery(documentsQuery), documentResource.recordType, documentOverlayRules)
}

export function useDocumentWriter(): RecordWriter<DocumentValues> {
  return useRecordWriter(documentResource)
}
