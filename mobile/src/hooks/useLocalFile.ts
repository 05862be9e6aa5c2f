import { useEffect, useState } from 'react'

import { useUpload } from './useUpload'
import type { Area } from '@/api/areas'
import type { FileSize } from '@/api/schema'
import { useIsOnline } from '@/stores/SessionProvider'
import { useMembership } from '@/sync/contexts'
import type { Loadable } from '@/sync/useOverlaidList'

interface LoadResult {
  fileUrl: string
  uri?: string
  error?: Error
}

/** The URI of a file on the phone, under `filename` if given. A download that failed is repeated on reconnecting. */
export function useLocalFile(area: Area, fileUrl: string, size: FileSize, filename?: string): Loadable<string> {
  const { files } = useMembership()
  const isOnline = useIsOnline()
  // The local copy changes its path when the upload is acknowledged.
  const isQueued = useUpload(fileUrl) !== undefined
  const [attemptCount, setAttemptCount] = useState(0)
  const [result, setResult] = useState<LoadResult>()

  useEffect(() => {
    let isCurrent = true
    const loading = filename ? files.loadNamedFile(area, fileUrl, filename) : files.loadFile(area, fileUrl, size)
    loading.then(
      (uri) => isCurrent && setResult({ fileUrl, uri }),
      (error: Error) => isCurrent && setResult({ fileUrl, error })
    )
    return () => void (isCurrent = false)
  }, [files, area, fileUrl, size, filename, isOnline, isQueued, attemptCount])

  async function refetch(): Promise<void> {
    setResult(undefined)
    setAttemptCount((count) => count + 1)
  }

  // A recycled list row must not show the previous row's file.
  const currentResult = result?.fileUrl === fileUrl ? result : undefined
  return { data: currentResult?.uri, error: currentResult?.error ?? null, refetch }
}
