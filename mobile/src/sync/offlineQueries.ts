import type { QueryClient } from '@tanstack/react-query'

import { activityQuery } from '@/api/activity'
import { fetchOfflineCalendar } from '@/api/calendar'
import { childrenQuery } from '@/api/children'
import { contactsQuery } from '@/api/contacts'
import { documentsQuery } from '@/api/documents'
import { fetchOfflineExpenses } from '@/api/expenseOfflineQueries'
import { profileQuery } from '@/api/family'
import { fetchOfflineMessages } from '@/api/messages'
import { notificationsQuery } from '@/api/notifications'
import type { Scope } from '@/api/queries'
import { fetchScheduleQueries } from '@/api/schedule'
import type { FamilyRead } from '@/api/schema'
import { timelineQuery } from '@/api/timeline'
import { wishlistQuery } from '@/api/wishlist'

type FetchOfflineQueries = (queryClient: QueryClient, family: FamilyRead) => Promise<unknown>

/** The queries that are kept current even while no screen shows them, so that every module opens offline. */
export const offlineQueriesByScope: Partial<Record<Scope, FetchOfflineQueries>> = {
  account: (queryClient) => queryClient.fetchQuery(profileQuery),
  activity: (queryClient) => queryClient.fetchInfiniteQuery(activityQuery),
  calendar: (queryClient, family) =>
    Promise.all([fetchOfflineCalendar(queryClient), fetchScheduleQueries(queryClient, family)]),
  children: (queryClient) => queryClient.fetchQuery(childrenQuery),
  contacts: (queryClient) => queryClient.fetchQuery(contactsQuery),
  documents: (queryClient) => queryClient.fetchQuery(documentsQuery),
  timeline: (queryClient) => queryClient.fetchInfiniteQuery(timelineQuery),
  messages: fetchOfflineMessages,
  notifications: (queryClient) => queryClient.fetchInfiniteQuery(notificationsQuery),
  expenses: fetchOfflineExpenses,
  wishlist: (queryClient) => queryClient.fetchQuery(wishlistQuery),
}
