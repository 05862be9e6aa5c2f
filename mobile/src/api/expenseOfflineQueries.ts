import type { QueryClient } from '@tanstack/react-query'

import { countriesQuery } from './countries'
import { balanceQuery, defineExpensesQuery, NO_FILTER, runningSeriesQuery } from './expenses'
import type { FamilyRead } from './schema'
import { defineSettlementPreviewQuery, settlementsQuery } from './settlements'
import { defineSpendingQuery, getSpendingPeriod } from './spending'
import { getToday } from '@/utils/dates'

export function fetchOfflineExpenses(queryClient: QueryClient, family: FamilyRead): Promise<unknown> {
  return Promise.all([
    queryClient.ensureQueryData(countriesQuery),
    queryClient.fetchQuery(balanceQuery),
    queryClient.fetchInfiniteQuery(defineExpensesQuery(NO_FILTER)),
    queryClient.fetchInfiniteQuery(settlementsQuery),
    queryClient.fetchQuery(runningSeriesQuery),
    queryClient.fetchQuery(defineSpendingQuery(getSpendingPeriod(getToday(), 0))),
    family.role !== 'guardian' && queryClient.fetchQuery(defineSettlementPreviewQuery(NO_FILTER)),
  ])
}
