import { QueryClient } from '@tanstack/react-query'

import { createCachePersistence } from '../cachePersistence'
import { createMemoryStorage } from '@test/fakeServices'

let queryClient: QueryClient
let storage: ReturnType<typeof createMemoryStorage>
let stopSaving: () => void

const createQueryClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })

async function restoreCache() {
  await jest.runOnlyPendingTimersAsync()
  const restoredClient = createQueryClient()
  await createCachePersistence(restoredClient, storage, 'cache').restore()
  return restoredClient
}

beforeEach(() => {
  jest.useFakeTimers()
  queryClient = createQueryClient()
  storage = createMemoryStorage()
  stopSaving = createCachePersistence(queryClient, storage, 'cache').start()
})

afterEach(() => stopSaving())

it('keeps the account and the latest responses within 4 million characters', async () => {
  const scopes = ['account', 'timeline', 'expenses', 'calendar']
  scopes.forEach((scope, index) => queryClient.setQueryData([scope], 'x'.repeat(1_500_000), { updatedAt: index + 1 }))

  const restoredClient = await restoreCache()

  expect(scopes.filter((scope) => restoredClient.getQueryData([scope]))).toEqual(['account', 'calendar'])
})

it('keeps the first five pages of a list', async () => {
  const pages = [1, 2, 3, 4, 5, 6]
  queryClient.setQueryData(['timeline'], { pages, pageParams: pages })

  const restoredClient = await restoreCache()

  expect(restoredClient.getQueryData(['timeline'])).toEqual({ pages: pages.slice(0, 5), pageParams: pages.slice(0, 5) })
})

it('writes once for a burst of responses', async () => {
  const setItem = jest.spyOn(storage, 'setItem')

  for (const scope of ['timeline', 'expenses', 'calendar']) queryClient.setQueryData([scope], [])
  await jest.runOnlyPendingTimersAsync()

  expect(setItem).toHaveBeenCalledTimes(1)
})

it('writes nothing for the results of a search', async () => {
  const setItem = jest.spyOn(storage, 'setItem')

  queryClient.setQueryData(['search', 'sw'], [])
  queryClient.removeQueries({ queryKey: ['search'] })
  await jest.runOnlyPendingTimersAsync()

  expect(setItem).not.toHaveBeenCalled()
})
