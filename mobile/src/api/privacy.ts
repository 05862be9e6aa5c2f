import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { defineFullListQuery, defineQuery } from './queries'
import type { DeletionRequestRead, ExportFilesRead, StoredExportRead } from './schema'

export const DELETION_REQUEST_PATH = '/me/deletion-request'
/** The server writes a stored export after the membership has ended, and a former member has no socket. */
const STORED_EXPORTS_POLL_INTERVAL_MS = 3000

/** Null without a request. */
export const deletionRequestQuery = defineQuery<DeletionRequestRead | null>('account', DELETION_REQUEST_PATH)

export function useDeletionRequest(): UseQueryResult<DeletionRequestRead | null> {
  return useQuery({ ...deletionRequestQuery, staleTime: 0 })
}

/** The copies that were kept when the user stopped being a co-parent, newest first. */
export function useStoredExports(): UseQueryResult<StoredExportRead[]> {
  return useQuery({
    ...defineFullListQuery<StoredExportRead>('account', '/me/stored-exports'),
    staleTime: 0,
    refetchInterval: STORED_EXPORTS_POLL_INTERVAL_MS,
  })
}

export function useExportFiles(): UseQueryResult<ExportFilesRead> {
  return useQuery({ ...defineQuery<ExportFilesRead>('family', '/me/export/files'), staleTime: 0 })
}
