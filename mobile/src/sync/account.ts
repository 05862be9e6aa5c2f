import { QueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import { createCachePersistence, type CachePersistence } from './cachePersistence'
import { getCacheKey } from './localData'
import { purgeOnAccessChange } from './purge'
import { createApiClient } from '@/api/client'
import type { ApiError } from '@/api/errors'
import { familyQuery, fetchFamily } from '@/api/family'
import { fetchByQueryKey } from '@/api/queries'
import type { Services } from '@/services/types'
import { subscribeToReconnect, type ConnectivityStore } from '@/stores/connectivity'
import type { Session } from '@/stores/session'

const STALE_TIME_MS = 30_000

/** Everything that belongs to one sign-in. It is discarded at sign-out. */
export interface Account extends Session {
  services: Services
  connectivity: ConnectivityStore
  api: AxiosInstance
  queryClient: QueryClient
  cache: CachePersistence
  /** True while `startLiveUpdates` waits for the socket before it refreshes every scope. */
  isRefreshScheduled: boolean
}

interface AccountOptions {
  services: Services
  connectivity: ConnectivityStore
  session: Session
  onUnauthenticated(): void
}

export function createAccount({ services, connectivity, session, onUnauthenticated }: AccountOptions): Account {
  function handleError({ code }: ApiError): void {
    if (code === 'unauthenticated') onUnauthenticated()
    if (code === 'area_access_denied' || code === 'membership_required') {
      // If the family request itself was refused, this joins that request and starts no other.
      void queryClient.invalidateQueries({ queryKey: familyQuery.queryKey }, { cancelRefetch: false })
    }
  }

  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    connectivity,
    token: session.token,
    onError: handleError,
  })
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        queryFn: (context) => fetchByQueryKey(api, context),
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        // A request fails at once while offline, so a screen without data says so. Reconnecting refetches.
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnMount: () => !account.isRefreshScheduled,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
  queryClient.setQueryDefaults(familyQuery.queryKey, { queryFn: () => fetchFamily(api) })
  const cache = createCachePersistence(queryClient, services.cacheStorage, getCacheKey(session.userId))

  const account: Account = { ...session, services, connectivity, api, queryClient, cache, isRefreshScheduled: false }
  return account
}

/** Starts the account's background work. Returns the function that stops it. */
export function startAccount(account: Account): () => void {
  const stopFunctions = [
    account.cache.start(),
    purgeOnAccessChange(account),
    subscribeToReconnect(account.connectivity, () => {
      void account.queryClient.invalidateQueries({ queryKey: ['account'] }, { cancelRefetch: false })
    }),
  ]
  return () => stopFunctions.forEach((stop) => stop())
}
