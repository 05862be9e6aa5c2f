import { createExpense, settleUp } from '../../mobile/test/sampleExpenses'
import { addCoparent, addGuardian, createOwner, signInDemoUser } from '../../mobile/test/testApi'
import { findText, pressButton } from '../support/actions'
import { openFromActivity } from '../support/activity'
import { openExpensesMenuItem } from '../support/expenses'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

const REPORTS = [
  { name: 'spending', menuItem: 'Spending', url: /\/expenses\/summary/, emptyTitle: 'Nothing in these months' },
  { name: 'settlements', menuItem: 'Settlements', url: /\/settlements/, emptyTitle: 'No settlements yet' },
  { name: 'expense-repeats', menuItem: 'Monthly repeats', url: /\/expenses\/series/, emptyTitle: 'Nothing repeats' },
]

for (const { name, menuItem, url, emptyTitle } of REPORTS) {
  test(`${name} with content, empty, loading and failing`, async ({ openApp }) => {
    const demoPage = await openApp(await signInDemoUser('alex'))
    await openExpensesMenuItem(demoPage, menuItem)
    await demoPage.getByRole('heading', { name: menuItem }).waitFor()
    await captureScreen(demoPage, name, { isMainScreen: true })

    const owner = await createOwner()
    await createExpense(owner, '36.00', { date: '2020-01-06' })
    const page = await openApp(owner)
    const openScreen = () => openExpensesMenuItem(page, menuItem)
    await openScreen()
    await findText(page, emptyTitle).waitFor()
    await captureScreen(page, `${name}-empty`)
    await captureLoadingAndError(page, name, { url, openScreen })
  })
}

test('settled expenses', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openExpensesMenuItem(page, 'Settlements')
  await pressButton(page, 'View 6 expenses')
  await captureScreen(page, 'settled-expenses', { isMainScreen: true })
})

test('settlements that are view only, undone offline, and whose expenses fail to load', async ({ openApp }) => {
  const owner = await createOwner()
  await addCoparent(owner)
  for (const amount of ['36.00', '148.60']) {
    await createExpense(owner, amount)
    await settleUp(owner)
  }
  const guardianPage = await openApp(await addGuardian(owner, { expenses: 'view' }))
  await openExpensesMenuItem(guardianPage, 'Settlements')
  await findText(guardianPage, 'View 1 expense').waitFor()
  await captureScreen(guardianPage, 'settlements-view-only')
  await captureLoadingAndError(guardianPage, 'settled-expenses', {
    url: /\/expenses/,
    openScreen: () => openFromActivity(guardianPage, /settled up/, 'View 1 expense'),
  })

  const page = await openApp(owner)
  await openExpensesMenuItem(page, 'Settlements')
  await findText(page, 'View 1 expense').waitFor()
  await page.context().setOffline(true)
  await pressButton(page, 'Undo')
  await pressButton(page, 'Undo settlement')
  await findText(page, 'Pending').waitFor()
  await captureScreen(page, 'settlements-pending')
})
