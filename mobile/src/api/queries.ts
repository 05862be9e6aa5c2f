import { infiniteQueryOptions, queryOptions, type InfiniteData, type QueryFunctionContext } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { Area } from './areas'

const MAX_PAGE_SIZE = 100
const MAX_RETAINED_PAGE_COUNT = 5

/** The unit in which cached data is refreshed and purged. Only `account` outlives a membership. */
export type Scope = Area | 'account' | 'family' | 'notifications' | 'activity' | 'search'

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

type QueryParameters = Record<string, unknown>
type FetchMode = 'single' | 'paged' | 'allPages'
type ApiQueryKey = readonly [scope: Scope, path: string, parameters: QueryParameters, mode: FetchMode]

function buildQueryKey(...key: ApiQueryKey): readonly unknown[] {
  return key
}

/** One GET request. */
export function defineQuery<Data>(scope: Scope, path: string, parameters: QueryParameters = {}) {
  return queryOptions<Data>({ queryKey: buildQueryKey(scope, path, parameters, 'single') })
}

/** Every page of a list that stays short. */
export function defineFullListQuery<Item>(scope: Scope, path: string, parameters: QueryParameters = {}) {
  return queryOptions<Item[]>({ queryKey: buildQueryKey(scope, path, parameters, 'allPages') })
}

/** A list that loads page by page, for `usePagedList`. */
export function definePagedQuery<Item>(scope: Scope, path: string, parameters: QueryParameters = {}) {
  return infiniteQueryOptions<Page<Item>, Error, InfiniteData<Page<Item>>, readonly unknown[], string | null>({
    queryKey: buildQueryKey(scope, path, parameters, 'paged'),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  })
}

/** Keeps the first pages of a paged list. Any other data is returned as it is. */
export function limitPages(data: unknown): unknown {
  if (!data || typeof data !== 'object' || !('pageParams' in data)) return data
  const { pages, pageParams } = data as InfiniteData<unknown>
  return { pages: pages.slice(0, MAX_RETAINED_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_RETAINED_PAGE_COUNT) }
}

/** The default `queryFn`: the key describes the request. */
export async function fetchByQueryKey(api: AxiosInstance, context: QueryFunctionContext): Promise<unknown> {
  const [, path, parameters, mode] = context.queryKey as ApiQueryKey
  if (mode !== 'allPages') {
    return (await api.get(path, { params: { ...parameters, cursor: context.pageParam } })).data
  }

  const items: unknown[] = []
  let cursor: string | null = null
  do {
    const page: Page<unknown> = (await api.get(path, { params: { ...parameters, cursor, limit: MAX_PAGE_SIZE } })).data
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return items
}
