import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useIsOnline } from '@/stores/SessionProvider'
import { useFilteredWrites } from '@/sync/useWrites'

/** Announces what SyncBanner shows. Mount it once, because every mounted screen has its own banner. */
export function SyncAnnouncements() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const failedCount = useFilteredWrites((write) => write.status === 'failed').length
  const [hasBeenOffline, setHasBeenOffline] = useState(false)
  if (!isOnline && !hasBeenOffline) setHasBeenOffline(true)

  useAnnouncement(hasBeenOffline ? t(isOnline ? 'sync.backOnline' : 'sync.offline') : null)
  useAnnouncement(failedCount > 0 ? t('sync.failedCount', { count: failedCount }) : null)
  return null
}
