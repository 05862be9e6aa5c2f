import type { Membership } from './membership'
import { buildWriteHeaders } from './sendJsonWrite'
import type { QueuedWrite, WriteRequest } from './types'
import type { Area } from '@/api/areas'
import { ApiError } from '@/api/errors'
import type { FileRead } from '@/api/schema'
import { getFileIds } from '@/utils/files'

/** Enough for 20 MB at 300 kbit/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000

interface UploadRequest {
  area: Area
  /** Files that are already queued or uploaded are skipped. */
  fileUrls: (string | null | undefined)[]
  /** Names the upload on the "Not sent" screen. */
  label: string
}

/** Call this before queueing the record, whose `referencedIds` must hold the file ids. */
export async function queueUploads({ queue, files }: Membership, { area, fileUrls, label }: UploadRequest) {
  const requests: WriteRequest[] = []
  for (const fileId of getFileIds(...fileUrls)) {
    if (queue.getWrites().some((write) => write.recordId === fileId) || !(await files.isStaged(fileId))) continue
    requests.push({
      channel: 'upload',
      scope: area,
      recordType: 'file',
      recordId: fileId,
      action: 'create',
      referencedIds: [],
      method: 'POST',
      path: '/files',
      label,
    })
  }
  if (requests.length > 0) await queue.enqueue(...requests)
}

export async function sendUpload({ account, membershipId, files }: Membership, write: QueuedWrite): Promise<void> {
  const fileId = write.recordId
  // React Native reports an unreadable part as a network error, which would be retried for ever.
  if (!(await files.isStaged(fileId))) {
    throw new ApiError(410, { code: 'file_missing', detail: `File ${fileId} is no longer stored on the device` })
  }
  const form = new FormData()
  form.append('id', fileId)
  form.append('file', await account.services.fileStore.createFormPart(files.getStagedPath(fileId)))
  try {
    const { data } = await account.api.post<FileRead>(write.path, form, {
      // Without a type, axios labels React Native's FormData as URL-encoded. The transport adds the boundary.
      headers: { ...buildWriteHeaders(membershipId, write), 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => files.uploadProgress.setState({ [fileId]: progress }),
    })
    await files.cacheStagedFile(write.scope as Area, fileId, data.sizeBytes).catch(console.warn)
  } finally {
    files.uploadProgress.setState({ [fileId]: undefined })
  }
}

export async function settleUpload({ account, queue, files }: Membership, write: QueuedWrite): Promise<void> {
  if (queue.getWrites().some(({ id, status }) => id === write.id && status !== 'acknowledged')) return
  await queue.remove([write]).catch(console.warn)
  await account.services.fileStore.deleteFile(files.getStagedPath(write.recordId)).catch(console.warn)
}
