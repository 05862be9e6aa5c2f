import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ApiError } from '@/api/errors'
import { useAction, type Action } from '@/hooks/useAction'
import type { FileStore } from '@/services/types'
import { useAccount } from '@/sync/contexts'
import { getExportKeyPrefix } from '@/sync/localData'
import type { DateString } from '@/utils/dates'

export interface ExportSource {
  apiPath: string
  /** The date in the file's name. */
  date: DateString
}

interface ExportDownload {
  /** Downloads the archive unless it is ready, then opens the share sheet. */
  action: Action<[]>
  /** Undefined unless a download is running. */
  receivedBytes: number | undefined
  isReady: boolean
  cancel(): void
}

async function deleteFiles(fileStore: FileStore, prefix: string): Promise<void> {
  for (const { path } of await fileStore.listFiles(prefix)) await fileStore.deleteFile(path)
}

/** The archive is private and can be large, so it stays on the phone only while the component is mounted. */
export function useExportDownload({ apiPath, date }: ExportSource): ExportDownload {
  const { t } = useTranslation()
  const { services, token, userId } = useAccount()
  const { fileStore, sharing, apiBaseUrl } = services
  const directory = `${getExportKeyPrefix(userId)}${apiPath.split('/').at(-1)}/`
  const controllerRef = useRef<AbortController>(undefined)
  const [receivedBytes, setReceivedBytes] = useState<number>()
  const [readyUri, setReadyUri] = useState<string>()

  useEffect(
    () => () => {
      controllerRef.current?.abort()
      deleteFiles(fileStore, directory).catch(console.warn)
    },
    [fileStore, directory]
  )

  /** Resolves to undefined if cancelled. */
  async function downloadArchive(): Promise<string | undefined> {
    const controller = new AbortController()
    const { signal } = controller
    const path = directory + t('dataExport.fileName', { date })
    controllerRef.current = controller
    setReceivedBytes(0)
    try {
      await deleteFiles(fileStore, directory)
      const headers = { Authorization: `Bearer ${token}` }
      await fileStore.downloadFile(apiBaseUrl + apiPath, path, headers, { signal, onProgress: setReceivedBytes })
      return signal.aborted ? undefined : await fileStore.findUri(path)
    } catch (error) {
      await deleteFiles(fileStore, directory)
      if (signal.aborted) return undefined
      throw new ApiError(null, { code: 'export_failed', detail: String(error) })
    } finally {
      setReceivedBytes(undefined)
    }
  }

  const action = useAction(async () => {
    const uri = readyUri ?? (await downloadArchive())
    setReadyUri(uri)
    if (uri) await sharing.shareFile(uri, 'application/zip')
  })

  return { action, receivedBytes, isReady: readyUri !== undefined, cancel: () => controllerRef.current?.abort() }
}
