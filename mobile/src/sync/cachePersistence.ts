import { dehydrate, hydrate, type DehydratedState, type QueryClient, type QueryKey } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { limitPages } from '@/api/queries'
import type { TextStorage } from '@/services/types'

/** Increment when a response changes shape in a way that the screens cannot read. */
const CACHE_FORMAT_VERSION = 2
const SAVE_DELAY_MS = 1000
const MAX_CACHE_LENGTH = 4_000_000

type DehydratedQuery = DehydratedState['queries'][number]

export interface CachePersistence {
  restore(): Promise<void>
  save(): Promise<void>
  /** Saves shortly after each change of data, and on leaving the foreground. Returns the function that stops saving. */
  start(): () => void
}

/** Search results change with each keystroke, and are not kept. */
const isPersisted = (query: { queryKey: QueryKey }) => query.queryKey[0] !== 'search'

/** Account queries come first, because an offline launch needs them; then the most recently updated. */
function compareByPriority(first: DehydratedQuery, second: DehydratedQuery): number {
  const isAccountQuery = (query: DehydratedQuery) => Number(query.queryKey[0] === 'account')
  return isAccountQuery(second) - isAccountQuery(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt
}

function serializeCache(queryClient: QueryClient): string {
  const { queries } = dehydrate(queryClient, {
    // The default omits a query whose last refetch failed, which is every query while offline.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && isPersisted(query),
    serializeData: limitPages,
  })

  const serializedQueries: string[] = []
  let totalLength = 0
  for (const query of queries.sort(compareByPriority)) {
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true }
    const json = JSON.stringify({ ...query, state })
    if (totalLength + json.length > MAX_CACHE_LENGTH) continue
    totalLength += json.length
    serializedQueries.push(json)
  }
  return `{"version":${CACHE_FORMAT_VERSION},"queries":[${serializedQueries.join(',')}]}`
}

/** The cache can be fetched again, so a storage failure is logged and otherwise ignored. */
export function createCachePersistence(queryClient: QueryClient, storage: TextStorage, key: string): CachePersistence {
  let isStarted = false
  let saveTimer: ReturnType<typeof setTimeout> | undefined

  async function save(): Promise<void> {
    clearTimeout(saveTimer)
    saveTimer = undefined
    if (isStarted) await storage.setItem(key, serializeCache(queryClient)).catch(console.warn)
  }

  return {
    save,

    async restore() {
      try {
        const stored = JSON.parse((await storage.getItem(key)) ?? '{}')
        if (stored.version === CACHE_FORMAT_VERSION) hydrate(queryClient, { queries: stored.queries, mutations: [] })
      } catch (error) {
        console.warn(error)
      }
    },

    start() {
      isStarted = true
      const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        const hasDataChanged = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success')
        if (hasDataChanged && isPersisted(event.query)) saveTimer ??= setTimeout(save, SAVE_DELAY_MS)
      })
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active' && saveTimer) void save()
      })
      return () => {
        isStarted = false
        appStateSubscription.remove()
        unsubscribe()
        clearTimeout(saveTimer)
        saveTimer = undefined
      }
    },
  }
}
