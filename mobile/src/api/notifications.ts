import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { definePagedQuery, defineQuery } from './queries'
import type { NotificationPreferencesOutput, NotificationRead, UnseenSummary } from './schema'
import { useMembership } from '@/sync/contexts'
import type { Loadable } from '@/sync/useOverlaidList'
import { useWrites } from '@/sync/useWrites'

export type NotificationPreferences = NotificationPreferencesOutput

export const UNSEEN_SUMMARY_PATH = '/notifications/unseen'
const PREFERENCES_PATH = '/me/notification-preferences'
const PREFERENCES_RECORD_TYPE = 'notification_preferences'

export const notificationsQuery = definePagedQuery<NotificationRead>('notifications', '/notifications')
const unseenSummaryQuery = defineQuery<UnseenSummary>('notifications', UNSEEN_SUMMARY_PATH)
const preferencesQuery = defineQuery<NotificationPreferences>('notifications', PREFERENCES_PATH)

export function useUnseenSummary(): UseQueryResult<UnseenSummary> {
  return useQuery(unseenSummaryQuery)
}

/** The latest queued preferences, or else the stored ones. */
export function useNotificationPreferences(): Loadable<NotificationPreferences> {
  const { data, error, refetch } = useQuery(preferencesQuery)
  const latestWrite = useWrites(PREFERENCES_RECORD_TYPE).findLast((write) => write.status !== 'failed')
  return { data: (latestWrite?.body as NotificationPreferences | undefined) ?? data, error, refetch }
}

/** `label` names the write on the "Not sent" screen. */
export function usePreferencesWriter(label: string): (preferences: NotificationPreferences) => Promise<void> {
  const { queue, membershipId } = useMembership()
  return (preferences) =>
    queue.enqueue({
      channel: 'record',
      scope: 'notifications',
      recordType: PREFERENCES_RECORD_TYPE,
      recordId: membershipId,
      action: 'replace',
      referencedIds: [],
      method: 'PUT',
      path: PREFERENCES_PATH,
      body: preferences,
      label,
    })
}
