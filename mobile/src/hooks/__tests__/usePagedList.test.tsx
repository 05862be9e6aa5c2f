import { setTimeout as sleep } from 'node:timers/promises'

import { QueryClient, QueryClientProvider, type QueryFunctionContext } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import type { PropsWithChildren } from 'react'

import { usePagedList } from '../usePagedList'
import { definePagedQuery } from '@/api/queries'

const RESPONSE_DELAY_MS = 20
const query = definePagedQuery<string>('timeline', '/timeline-entries')

async function fetchPage({ pageParam }: QueryFunctionContext) {
  await sleep(RESPONSE_DELAY_MS)
  return pageParam ? { items: ['older'], nextCursor: null } : { items: ['newer'], nextCursor: 'cursor' }
}

async function renderList() {
  const queryFn = jest.fn(fetchPage)
  const queryClient = new QueryClient({ defaultOptions: { queries: { queryFn, retry: false, gcTime: Infinity } } })
  const wrapper = ({ children }: PropsWithChildren) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  )
  const { result } = await renderHook(() => usePagedList(query), { wrapper })
  await waitFor(() => expect(result.current.data).toEqual(['newer']))
  return { result, queryClient, queryFn }
}

it('loads a requested page although refreshes cancel its request', async () => {
  const { result, queryClient } = await renderList()

  await act(async () => {
    result.current.loadMore()
    for (let refreshCount = 0; refreshCount < 3; refreshCount++) {
      await sleep(RESPONSE_DELAY_MS / 4)
      await queryClient.cancelQueries()
      void queryClient.invalidateQueries()
    }
  })

  await waitFor(() => expect(result.current.data).toEqual(['newer', 'older']))
})

it('does not repeat a failed request for a page', async () => {
  const { result, queryFn } = await renderList()
  queryFn.mockClear().mockRejectedValue(new Error('Offline'))

  await act(() => result.current.loadMore())
  await waitFor(() => expect(result.current.error).not.toBeNull())
  await act(() => sleep(RESPONSE_DELAY_MS))

  expect(queryFn).toHaveBeenCalledTimes(1)
})
