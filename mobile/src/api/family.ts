import { QueryObserver, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { hasErrorCode } from './errors'
import { defineQuery } from './queries'
import type { FamilyRead, UserRead } from './schema'

/** Null without a membership. `createAccount` registers `fetchFamily` for this key. */
export const familyQuery = defineQuery<FamilyRead | null>('account', '/family')

export const profileQuery = defineQuery<UserRead>('account', '/me')

export async function fetchFamily(api: AxiosInstance): Promise<FamilyRead | null> {
  try {
    return (await api.get<FamilyRead>('/family')).data
  } catch (error) {
    if (hasErrorCode(error, 'membership_required')) return null
    throw error
  }
}

/** Fetches the profile, the family and the other queries of the `account` scope again. */
export function invalidateAccountQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['account'] })
}

/** Calls `listener` synchronously each time the family's query is updated. Returns the unsubscribe function. */
export function subscribeToFamily(queryClient: QueryClient, listener: (family: FamilyRead | null) => void): () => void {
  return new QueryObserver(queryClient, { ...familyQuery, enabled: false }).subscribe(({ data: family }) => {
    if (family !== undefined) listener(family)
  })
}

export function useProfile(): UseQueryResult<UserRead> {
  return useQuery(profileQuery)
}
