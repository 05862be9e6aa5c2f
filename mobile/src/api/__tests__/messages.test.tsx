import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'

import { listMessages } from '../messageHistory'
import { defineMessagesQuery } from '../messages'
import { usePagedList } from '@/hooks/usePagedList'
import { findMessagesPath, sendMessages } from '@test/messageApi'
import { SimulatedPhone } from '@test/SimulatedPhone'
import { addCoparent, createOwner, type TestUser } from '@test/testApi'

const MESSAGE_COUNT = 250

let coparent: TestUser
let phone: SimulatedPhone
let query: ReturnType<typeof defineMessagesQuery>

function listCachedSequences() {
  return listMessages(phone.membership.account.queryClient.getQueryData(query.queryKey)).map(({ sequence }) => sequence)
}

async function loadAllPages() {
  const { result, unmount } = await renderHook(() => usePagedList(query), {
    wrapper: (props) => <QueryClientProvider client={phone.membership.account.queryClient} {...props} />,
  })
  await waitFor(async () => {
    await act(() => result.current.loadMore())
    expect(result.current.hasMore).toBe(false)
  })
  return unmount
}

// The phone caches the first message, and misses all later ones.
beforeEach(async () => {
  const owner = await createOwner()
  coparent = await addCoparent(owner)
  const path = await findMessagesPath(owner)
  query = defineMessagesQuery(path.split('/')[2]!)
  await sendMessages(coparent, path, 'First')
  phone = new SimulatedPhone(owner, process.env.TEST_API_URL!)
  await phone.launch()
  await waitFor(() => expect(listCachedSequences()).toEqual([1]))

  phone.membership.account.connectivity.setState({ isDeviceOnline: false })
  await sendMessages(coparent, path, ...Array<string>(MESSAGE_COUNT - 1).fill('Missed'))
  phone.membership.account.connectivity.setState({ isDeviceOnline: true })
  await waitFor(() => expect(listCachedSequences()[0]).toBe(MESSAGE_COUNT))
})

afterEach(() => phone.kill())

it('loads each message once and in order after missing more than a page', async () => {
  await loadAllPages()

  expect(listCachedSequences()).toEqual(Array.from({ length: MESSAGE_COUNT }, (_, index) => MESSAGE_COUNT - index))
})

it('keeps five pages once the list that loaded more is closed', async () => {
  const unmount = await loadAllPages()

  await unmount()

  expect(listCachedSequences()).toHaveLength(200)
})
