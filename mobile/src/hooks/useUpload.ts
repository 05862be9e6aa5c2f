import { useStore } from 'zustand'

import { useMembership } from '@/sync/contexts'
import type { QueuedWrite } from '@/sync/types'
import { getFileId } from '@/utils/files'

/** The pending or failed upload of `fileUrl`, if there is one. */
export function useUpload(fileUrl: string): QueuedWrite | undefined {
  const fileId = getFileId(fileUrl)
  return useStore(useMembership().queue.store, ({ writes }) =>
    writes.find((write) => write.recordId === fileId && write.status !== 'acknowledged')
  )
}

/** The sent fraction of `fileUrl`, from 0 to 1, while its upload runs. */
export function useUploadProgress(fileUrl: string): number | undefined {
  return useStore(useMembership().files.uploadProgress, (fractions) => fractions[getFileId(fileUrl)])
}
