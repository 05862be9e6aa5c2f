import { waitFor } from '@testing-library/react-native'

import { queueRestore } from '../restore'
import { SimulatedPhone } from '@test/SimulatedPhone'
import { createOwner, createRecord } from '@test/testApi'

let phone: SimulatedPhone

/** Holds the responses that list no contact, until `release` is called. */
function holdEmptyLists() {
  const gate = { isHolding: false, release() {} }
  const released = new Promise<void>((resolve) => (gate.release = resolve))
  phone.membership.account.api.interceptors.response.use(async (response) => {
    if (response.config.url !== '/contacts' || response.data.items.length > 0) return response
    gate.isHolding = true
    return released.then(() => response)
  })
  return gate
}

/** Returns an array that receives the number of visible contacts, now and whenever it changes. */
function recordVisibleCounts() {
  const counts = [phone.listVisibleContacts().length]
  function recordCount() {
    const count = phone.listVisibleContacts().length
    if (count !== counts.at(-1)) counts.push(count)
  }
  phone.membership.queue.store.subscribe(recordCount)
  phone.membership.account.queryClient.getQueryCache().subscribe(recordCount)
  return counts
}

afterEach(() => phone.kill())

it("shows a record once if it is restored while its delete's refetch is in flight", async () => {
  const owner = await createOwner()
  const contact = await createRecord(owner, '/contacts', { name: 'Dr Patel' })
  phone = new SimulatedPhone(owner, process.env.TEST_API_URL!)
  await phone.launch()
  await waitFor(() => expect(phone.listVisibleContacts()).toHaveLength(1))
  const gate = holdEmptyLists()
  await phone.createContactWriter().deleteRecord(contact)
  await waitFor(() => expect([gate.isHolding, phone.listWrites()[0]?.status]).toEqual([true, 'acknowledged']))
  const visibleCounts = recordVisibleCounts()

  await queueRestore(phone.membership.queue, phone.listWrites()[0]!)
  gate.release()
  await waitFor(() => expect(phone.listWrites()).toEqual([]))

  expect(visibleCounts).toEqual([0, 1])
})
