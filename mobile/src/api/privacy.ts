import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { defineFullListQuery, defineQuery } from './queries'
import type { DeletionRequestRead, ExportFilesRead, StoredExportRead } from './schema'

export const DELETION_REQUEST_PATH = '/me/deletion-request'

/** Null without a request. */
export const deletionRequestQuery = defineQuery<DeletionRequestRead | null>('account', DELETION_REQUEST_PATH)

export function useDeletionRequest(): UseQueryResult<DeletionRequestRead | null> {
  return useQuery({ ...deletionRequestQuery, staleTime: 0 })
}

/** The copies that were kept when the user stopped being a co-parent, newest first. */
export function useStoredExports(): UseQueryResult<StoredExportRead[]> {
  return useQuery({ ...defineFullListQuery<StoredExportRead>('account', '/me/stored-exports'), staleTime: 0 })
}

export function useExportFiles(): UseQueryResult<ExportFilesRead> {
  return useQuery({ ...defineQuery<ExportFilesRead>('family', '/me/export/files'), staleTime: 0 })
}
