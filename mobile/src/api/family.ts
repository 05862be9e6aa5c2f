import { useQuery, type UseQueryResult } from '@tanstack/react-query'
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

export function useProfile(): UseQueryResult<UserRead> {
  return useQuery(profileQuery)
}
