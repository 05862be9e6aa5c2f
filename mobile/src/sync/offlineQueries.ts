import type { QueryClient } from '@tanstack/react-query'

import { fetchOfflineCalendar } from '@/api/calendar'
import { childrenQuery } from '@/api/children'
import { fetchOfflineMessages } from '@/api/messages'
import type { Scope } from '@/api/queries'
import type { FamilyRead } from '@/api/schema'

type FetchOfflineQueries = (queryClient: QueryClient, family: FamilyRead) => Promise<unknown>

/** The queries that are kept current even while no screen shows them, so that every module opens offline. */
export const offlineQueriesByScope: Partial<Record<Scope, FetchOfflineQueries>> = {
  calendar: fetchOfflineCalendar,
  children: (queryClient) => queryClient.fetchQuery(childrenQuery),
  messages: fetchOfflineMessages,
}
