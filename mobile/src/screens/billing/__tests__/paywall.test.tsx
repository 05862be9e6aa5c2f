import { act, screen, waitFor } from '@testing-library/react-native'

import type { StoreTransaction } from '@/services/types'
import { pressButton } from '@test/actions'
import { createFakeServices, type FakeServices } from '@test/fakeServices'
import { renderApp, setOnline } from '@test/renderApp'
import { createOwner, listItems, type TestUser } from '@test/testApi'

const BUY_LABEL = 'Unlock for £9.99'
const UNLOCKED_TITLE = 'Your family is unlocked'

let owner: TestUser
let services: FakeServices

beforeEach(async () => {
  owner = await createOwner({ isUnlocked: false })
  services = createFakeServices()
})

async function openPaywall() {
  await renderApp({ signedInAs: owner, services })
  await pressButton(/Invite your co-parent/)
  await pressButton('Unlock invites')
  await screen.findByText('Bring your family in')
}

async function fetchIsUnlocked() {
  return (await owner.api.get('/family')).data.unlocked
}

/** Pays in the store without the app's knowledge. */
async function createTransaction() {
  return (await services.billing.buy()) as StoreTransaction
}

async function waitUntilFinished() {
  await waitFor(async () => expect(await services.billing.listUnfinishedTransactions()).toEqual([]))
}

describe('buying', () => {
  it('unlocks the family and finishes the transaction', async () => {
    await openPaywall()

    await pressButton(BUY_LABEL)
    await screen.findByText(UNLOCKED_TITLE)
    await waitUntilFinished()

    expect(await fetchIsUnlocked()).toBe(true)
  })

  it.each([
    ['pending', /waiting for approval/],
    ['failed', /didn't go through/],
    ['cancelled', /No payment was taken/],
  ] as const)('explains a %s payment and stays locked', async (outcome, message) => {
    services.billing.setOutcome(outcome)
    await openPaywall()

    await pressButton(BUY_LABEL)

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(await fetchIsUnlocked()).toBe(false)
  })

  it('unlocks when a deferred payment is approved', async () => {
    services.billing.setOutcome('deferred')
    await openPaywall()
    await pressButton(BUY_LABEL)
    await screen.findByText(/waiting for approval/)

    await act(() => services.billing.approvePayment())

    expect(await screen.findByText(UNLOCKED_TITLE)).toBeOnTheScreen()
  })

  it('takes no payment while the server is unreachable', async () => {
    await openPaywall()
    await setOnline(services, false)

    await pressButton(BUY_LABEL)
    await screen.findByText(/can't reach Porchlight/)

    expect(await services.billing.restore()).toEqual([])
  })

  it('completes a payment whose confirmation lost the connection', async () => {
    const { buy } = services.billing
    services.billing.buy = () => buy().finally(() => services.network.setOnline(false))
    await openPaywall()
    await pressButton(BUY_LABEL)
    await screen.findByText(/won't need to pay again/)

    await setOnline(services, true)

    expect(await screen.findByText(UNLOCKED_TITLE)).toBeOnTheScreen()
  })

  it('offers the price again after the store was unreachable', async () => {
    services.billing.setOutcome('unavailable')
    await openPaywall()
    await screen.findByText(/can't reach the store/)

    services.billing.setOutcome('paid')
    await pressButton('Try again')

    expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen()
  })
})

describe('restoring', () => {
  it("unlocks with the store account's earlier purchase", async () => {
    await services.billing.finishTransaction(await createTransaction())
    await openPaywall()

    await pressButton('Restore purchase')

    expect(await screen.findByText(UNLOCKED_TITLE)).toBeOnTheScreen()
  })

  it('says when there is nothing to restore', async () => {
    await openPaywall()

    await pressButton('Restore purchase')

    expect(await screen.findByText(/didn't find an earlier purchase/)).toBeOnTheScreen()
  })

  it('says when another family holds the purchase', async () => {
    const transaction = await createTransaction()
    await (await createOwner({ isUnlocked: false })).api.post('/purchases', transaction)
    await services.billing.finishTransaction(transaction)
    await openPaywall()

    await pressButton('Restore purchase')

    expect(await screen.findByText('This purchase already unlocks another family.')).toBeOnTheScreen()
  })
})

describe('launching with an unfinished transaction', () => {
  it('submits one that the server never received', async () => {
    await createTransaction()

    await renderApp({ signedInAs: owner, services })
    await waitUntilFinished()

    expect(await fetchIsUnlocked()).toBe(true)
  })

  it('finishes one that the server had already recorded', async () => {
    await owner.api.post('/purchases', await createTransaction())

    await renderApp({ signedInAs: owner, services })
    await waitUntilFinished()

    expect(await listItems(owner, '/purchases')).toHaveLength(1)
  })
})
