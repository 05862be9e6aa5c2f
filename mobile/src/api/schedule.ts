import type { QueryClient } from '@tanstack/react-query'

import { packingItemsQuery } from './packingItems'
import { defineQuery } from './queries'
import { fetchRequests } from './requests'
import type { ActivePatternList, FamilyRead, NightCountsList } from './schema'

/** For parents only. */
export const activePatternsQuery = defineQuery<ActivePatternList>('calendar', '/schedule/patterns')

export function defineNightCountsQuery(year: number) {
  return defineQuery<NightCountsList>('calendar', '/schedule/night-counts', { year })
}

/** Fetches what the Requests, Home schedule and packing screens need offline. */
export function fetchScheduleQueries(queryClient: QueryClient, family: FamilyRead): Promise<unknown> {
  const isParent = family.role !== 'guardian'
  return Promise.all([
    queryClient.fetchQuery(packingItemsQuery),
    queryClient.fetchQuery(defineNightCountsQuery(new Date().getFullYear())),
    isParent && queryClient.fetchQuery(activePatternsQuery),
    isParent && fetchRequests(queryClient),
  ])
}
