import { useQuery } from '@tanstack/react-query'

import { defineQuery } from './queries'
import type { CalendarFeedCreated, CalendarFeedStatus } from './schema'
import { useAccount } from '@/sync/contexts'
import type { Loadable } from '@/sync/useOverlaidList'

const FEED_PATH = '/calendar-feed'

const feedStatusQuery = defineQuery<CalendarFeedStatus>('calendar', FEED_PATH)

interface CalendarFeed {
  status: Loadable<CalendarFeedStatus>
  /** Replaces any previous feed. The returned URL is a secret, so it stays out of the persisted cache. */
  createFeed(): Promise<string>
  revokeFeed(): Promise<void>
}

export function useCalendarFeed(): CalendarFeed {
  const { api, queryClient } = useAccount()
  const setCreationTime = (createdAt: string | null) =>
    queryClient.setQueryData(feedStatusQuery.queryKey, { createdAt, lastUsedAt: null })

  return {
    status: useQuery(feedStatusQuery),
    async createFeed() {
      const { data } = await api.post<CalendarFeedCreated>(FEED_PATH)
      setCreationTime(new Date().toISOString())
      return data.url
    },
    async revokeFeed() {
      await api.delete(FEED_PATH)
      setCreationTime(null)
    },
  }
}
