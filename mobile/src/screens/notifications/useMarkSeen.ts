import { useEffect, useState } from 'react'

import type { NotificationRead } from '@/api/schema'
import { useIsInView } from '@/hooks/useIsInView'
import { useIsOnline } from '@/stores/SessionProvider'
import { useMembership } from '@/sync/contexts'

/** Marks the listed notifications as seen. Returns the ids that were new during this visit, to keep their marker. */
export function useMarkSeen(notifications: NotificationRead[]): string[] {
  const { account, refresher } = useMembership()
  const canMarkSeen = [useIsInView(), useIsOnline()].every(Boolean)
  const unseenNotifications = notifications.filter((notification) => !notification.isSeen)
  const latestUnseenTime = unseenNotifications[0]?.createdAt

  const [newIds, setNewIds] = useState<string[]>([])
  const addedIds = unseenNotifications.map(({ id }) => id).filter((id) => !newIds.includes(id))
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds])

  useEffect(() => {
    if (!canMarkSeen || !latestUnseenTime) return
    account.api
      .post('/notifications/mark-seen', { through: latestUnseenTime })
      .then(() => refresher.refreshScope('notifications'), console.warn)
  }, [account, refresher, canMarkSeen, latestUnseenTime])

  return newIds
}
