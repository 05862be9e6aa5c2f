import { screen } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'

import { doubleTapButton, fillField, openTab, pressButton, pressControl, waitUntilAbsent } from '@test/actions'
import { listQueuedActions, renderApp, restartApp, setOnline, waitUntilCached, waitUntilSynced } from '@test/renderApp'
import { createExpense, settleUp } from '@test/sampleExpenses'
import {
  addCoparent,
  addGuardian,
  createOwner,
  createRecord,
  listItems,
  patchRecord,
  type TestUser,
} from '@test/testApi'

let owner: TestUser
let coparent: TestUser

beforeEach(async () => {
  owner = await createOwner()
  coparent = await addCoparent(owner)
})

async function openExpenses(user: TestUser) {
  const services = await renderApp({ signedInAs: user })
  await openTab('Expenses')
  return services
}

async function pressMenuItem(label: string) {
  await pressButton('More options')
  await pressButton(label)
}

async function submitForm(label = 'Save') {
  await pressButton(label)
  await waitUntilAbsent(label)
}

async function logExpense(amount: string) {
  await pressButton('Add an expense')
  await fillField('Amount', amount)
  await submitForm()
}

describe('the balance', () => {
  it('acceptance check 8: £100 from the owner and £40 from the co-parent leave £30 owed', async () => {
    const services = await openExpenses(owner)
    await logExpense('100')
    await waitUntilSynced(services)
    await screen.unmount()

    await openExpenses(coparent)
    await logExpense('40')

    expect(await screen.findByLabelText('Sam owes Alex £30.00')).toBeOnTheScreen()
  })

  it('appears on Today with one tile per currency', async () => {
    await createExpense(owner, '100.00')
    await createExpense(coparent, '10.00', { currency: 'EUR' })

    await renderApp({ signedInAs: owner })

    expect(await screen.findByRole('button', { name: /Sam owes Alex.*£50\.00/ })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /Alex owes Sam.*€5\.00/ })).toBeOnTheScreen()
  })

  it('counts a queued expense only after it is sent', async () => {
    await createExpense(owner, '100.00')
    const services = await openExpenses(owner)
    await screen.findByText('From 1 unsettled expense')
    await setOnline(services, false)

    await logExpense('20')
    await screen.findByText('From 1 unsettled expense · 1 waiting to send')
    expect(screen.getByLabelText('Sam owes Alex £50.00')).toBeOnTheScreen()
    await setOnline(services, true)

    expect(await screen.findByLabelText('Sam owes Alex £60.00')).toBeOnTheScreen()
  })
})

describe('the list', () => {
  it("shows the other parent's share of an expense", async () => {
    await createExpense(owner, '100.00')

    await openExpenses(owner)

    expect(await screen.findByText("Sam's share £50.00")).toBeOnTheScreen()
  })

  it('shows only the open question of a settled expense', async () => {
    const expense = await createExpense(owner, '100.00')
    await createRecord(coparent, `/expenses/${expense.id}/questions`, { text: 'Which trip?' })
    await settleUp(owner)

    await openExpenses(owner)

    expect(await screen.findByRole('button', { name: /Question/ })).not.toHaveTextContent(/Settled|share/)
  })

  it('adds the running balance under the Unsettled filter', async () => {
    await createExpense(owner, '100.00')
    await createExpense(coparent, '40.00')
    await openExpenses(owner)
    await screen.findByText('Your share £20.00')
    expect(screen.queryByText(/^Balance: /)).not.toBeOnTheScreen()

    await pressControl('checkbox', 'Unsettled')

    expect(await screen.findByText('Balance: Sam owes £30.00')).toBeOnTheScreen()
    expect(screen.getByText('Balance: Sam owes £50.00')).toBeOnTheScreen()
  })
})

describe('the form', () => {
  it('previews no split until there is an amount', async () => {
    await openExpenses(owner)

    await pressButton('Add an expense')
    await screen.findByText('Half each')

    expect(screen.queryByText(/^You pay/)).not.toBeOnTheScreen()
  })

  it('names the currency', async () => {
    await openExpenses(owner)

    await pressButton('Add an expense')

    expect(await screen.findByText('British Pound (GBP)')).toBeOnTheScreen()
  })

  it("previews a custom split and stores it as the payer's share", async () => {
    const services = await openExpenses(owner)
    await pressButton('Add an expense')

    await fillField('Amount', '10,01')
    await pressControl('radio', 'Custom')
    await fillField('Your share (%)', '30')
    await pressControl('radio', 'Sam')
    await screen.findByText('You pay £3.00, Sam pays £7.01')
    await submitForm()
    await waitUntilSynced(services)

    expect(await listItems(owner, '/expenses')).toMatchObject([
      { amount: '10.01', payerId: coparent.userId, payerSharePct: 70, owedAmount: '3.00' },
    ])
  })

  it('does not name a new co-parent in an expense that was shared with a former one', async () => {
    await createExpense(owner, '100.00', { title: 'Trip' })
    await coparent.api.post('/family/leave')
    await addCoparent(owner, 'Robin')
    await openExpenses(owner)
    await pressButton(/Trip/)

    await pressButton('Edit expense')

    expect(await screen.findByText('You pay £50.00, they pay £50.00')).toBeOnTheScreen()
  })

  it('explains an amount with three decimals', async () => {
    await openExpenses(owner)
    await pressButton('Add an expense')

    await fillField('Amount', '1.234')
    await pressButton('Save')

    expect(await screen.findByText('Please use no more than two decimal places.')).toBeOnTheScreen()
  })

  it('shares the receipt photo with the other parent', async () => {
    const services = await openExpenses(owner)
    await pressButton('Add an expense')
    await fillField('Amount', '12')

    await pressButton('Add a photo')
    await pressButton('Take a photo')
    await screen.findByRole('button', { name: /^Remove photo/ })
    await submitForm()
    await waitUntilSynced(services)

    const [{ receiptUrl }] = await listItems(coparent, '/expenses')
    expect((await coparent.api.get(receiptUrl)).headers['content-type']).toBe('image/jpeg')
  })

  it('edits an expense offline after a restart', async () => {
    await createExpense(owner, '100.00', { title: 'Trip' })
    const services = await renderApp({ signedInAs: owner })
    await waitUntilCached(services, 'Trip')
    await setOnline(services, false)
    await restartApp(services)
    await openTab('Expenses')

    await pressButton(/Trip/)
    await pressButton('Edit expense')
    await fillField('Amount', '80')
    await submitForm()
    await setOnline(services, true)
    await waitUntilSynced(services)

    expect(await listItems(owner, '/expenses/balance')).toMatchObject([{ amount: '40.00' }])
  })
})

describe('settling', () => {
  it('settles only the expenses that the filter shows', async () => {
    await createExpense(owner, '100.00', { category: 'school' })
    await createExpense(owner, '8.00', { category: 'health' })
    await openExpenses(coparent)
    await pressButton('Filter')
    await pressControl('checkbox', 'Health')
    await submitForm('Done')

    await pressButton('Settle these')
    await screen.findByText(/Sam pays Alex £4\.00/)
    await pressButton('Mark as settled')

    expect(await screen.findByLabelText('Sam owes Alex £50.00')).toBeOnTheScreen()
  })

  it('settles one expense from its detail', async () => {
    await createExpense(owner, '100.00', { title: 'Trip' })
    const services = await openExpenses(coparent)
    await pressButton(/Trip/)

    await pressButton('Settle this expense')
    await pressButton('Mark as settled')
    await screen.findByText(/^Settled on/)
    await waitUntilSynced(services)

    expect(await listItems(owner, '/expenses/balance')).toEqual([])
  })

  it('is offered offline under the Unsettled filter', async () => {
    await createExpense(owner, '100.00')
    const services = await openExpenses(coparent)
    await screen.findByText('Settle up')
    await setOnline(services, false)

    await pressControl('checkbox', 'Unsettled')

    expect(screen.getByRole('button', { name: 'Settle up' })).toBeOnTheScreen()
  })

  it('is confirmed with haptic feedback', async () => {
    await createExpense(owner, '100.00')
    await openExpenses(coparent)
    jest.mocked(notificationAsync).mockClear()

    await pressButton('Settle up')
    await pressButton('Mark as settled')
    await screen.findByText('Marked as settled')

    expect(notificationAsync).toHaveBeenCalledTimes(1)
  })

  it('is not sent if the amount changed after the confirmation', async () => {
    const expense = await createExpense(owner, '100.00')
    const services = await openExpenses(coparent)
    await screen.findByText('Settle up')
    await setOnline(services, false)
    await pressButton('Settle up')
    await pressButton('Mark as settled')
    await screen.findByText('Pending')

    await patchRecord(owner, `/expenses/${expense.id}`, { amount: '200.00' })
    await setOnline(services, true)

    expect(await screen.findByLabelText('Sam owes Alex £100.00')).toBeOnTheScreen()
    expect(await screen.findAllByText("1 change wasn't sent")).not.toHaveLength(0)
  })

  it("lists each expense's share under its settlement", async () => {
    await createExpense(owner, '100.00')
    await settleUp(coparent)
    await openExpenses(owner)
    await pressMenuItem('Settlements')

    await pressButton('View 1 expense')

    expect(await screen.findByText("Sam's share £50.00")).toBeOnTheScreen()
  })

  it('is undone from the history', async () => {
    await createExpense(owner, '100.00')
    await settleUp(coparent)
    const services = await openExpenses(owner)
    await pressMenuItem('Settlements')
    await screen.findByText('Sam paid Alex £50.00')

    await pressButton('Undo')
    await pressButton('Undo settlement')
    await screen.findByText(/^Undone by you/)
    await waitUntilSynced(services)

    expect(await listItems(owner, '/expenses/balance')).toMatchObject([{ amount: '50.00' }])
  })
})

describe('an expense', () => {
  it('shows the balance after it', async () => {
    await createExpense(owner, '100.00', { title: 'Trip' })
    await openExpenses(owner)

    await pressButton(/Trip/)

    expect(await screen.findByText('Balance after this · Sam owes Alex')).toBeOnTheScreen()
  })

  it("takes the other parent's question", async () => {
    await createExpense(owner, '100.00', { title: 'Trip' })
    const services = await openExpenses(coparent)
    await pressButton(/Trip/)

    await pressButton('Ask about this')
    await fillField('Your question', 'Which trip?')
    await submitForm('Send')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/expenses')).toMatchObject([{ question: { text: 'Which trip?' } }])
  })

  it("takes its author's answer", async () => {
    const expense = await createExpense(owner, '100.00', { title: 'Trip' })
    await createRecord(coparent, `/expenses/${expense.id}/questions`, { text: 'Which trip?' })
    const services = await openExpenses(owner)
    await pressButton(/Trip.*Question/)

    await pressButton('Answer')
    await fillField('Your answer', 'The farm')
    await submitForm('Send')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/expenses')).toMatchObject([{ question: { answer: 'The farm' } }])
  })

  it('queues one withdrawal of its question for a double tap', async () => {
    const expense = await createExpense(owner, '100.00', { title: 'Trip' })
    await createRecord(coparent, `/expenses/${expense.id}/questions`, { text: 'Which trip?' })
    const services = await openExpenses(coparent)
    await pressButton(/Trip.*Question/)
    await setOnline(services, false)

    await doubleTapButton('Withdraw question')
    await waitUntilAbsent('Withdraw question')

    expect(listQueuedActions(services)).toHaveLength(1)
  })

  it('stops repeating when the other parent stops it', async () => {
    await createExpense(owner, '60.00', { title: 'Nursery', repeat: 'monthly' })
    const services = await openExpenses(coparent)
    await pressMenuItem('Monthly repeats')
    await pressButton(/Nursery.*Next on/)

    await pressButton('Stop repeating')
    await pressButton('Stop the repeat')
    await waitUntilAbsent('Stop repeating')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/expenses/series')).toEqual([])
  })

  it('is added as a repeat from the list of repeats', async () => {
    await createExpense(owner, '60.00', { title: 'Nursery', repeat: 'monthly' })
    const services = await openExpenses(owner)
    await pressMenuItem('Monthly repeats')

    await pressButton('Add a monthly expense')
    await fillField('Amount', '15')
    await submitForm()
    await waitUntilSynced(services)

    expect(await listItems(owner, '/expenses/series')).toHaveLength(2)
  })

  it('has no controls for a guardian with view access', async () => {
    await createExpense(owner, '100.00', { title: 'Trip' })
    await openExpenses(await addGuardian(owner, { expenses: 'view' }))

    await pressButton(/Trip/)
    await screen.findByText("Alex's share · 50% · paid the bill")

    expect(screen.queryByRole('button', { name: /Edit expense|Delete|Settle this|Ask about/ })).not.toBeOnTheScreen()
  })
})

describe('reports', () => {
  it('divide the spending between the children', async () => {
    const children = [
      await createRecord(owner, '/children', { name: 'Mia' }),
      await createRecord(owner, '/children', { name: 'Leo' }),
    ]
    await createExpense(coparent, '60.03', { childIds: children.map((child) => child.id) })
    await openExpenses(owner)

    await pressButton(/^Spending in .*£60\.03/)

    expect(await screen.findByText('£30.02')).toBeOnTheScreen()
    expect(screen.getByText('£30.01')).toBeOnTheScreen()
  })

  it('show no chart for a period without spending', async () => {
    await createExpense(owner, '60.00')
    await openExpenses(owner)
    await pressMenuItem('Spending')

    await pressButton('Earlier months')

    expect(await screen.findByText('Nothing in these months')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Spending by month')).not.toBeOnTheScreen()
  })

  it('show one notice for an export that is attempted offline', async () => {
    await createExpense(owner, '60.00')
    const services = await openExpenses(owner)
    await pressMenuItem('Export expenses')
    await setOnline(services, false)
    await screen.findByText(/An export needs a connection/)

    await pressButton('Export')

    await screen.findByText(/We can't reach Porchlight/)
    expect(screen.queryByText(/An export needs a connection/)).not.toBeOnTheScreen()
  })

  it('share a CSV file with a byte order mark and no formula', async () => {
    await createExpense(owner, '60.00', { title: '=1+1' })
    const services = await openExpenses(owner)

    await pressMenuItem('Export expenses')
    await submitForm('Export')

    const [uri, mimeType] = services.sharing.shareFile.mock.calls[0]
    expect(mimeType).toBe('text/csv')
    expect(await services.fileStore.readText(uri)).toMatch(/^\uFEFF"Date".*\r\n.*"'=1\+1"/)
  })
})
