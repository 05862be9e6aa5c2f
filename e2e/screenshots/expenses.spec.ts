import { createExpense } from '../../mobile/test/sampleExpenses'
import { addCoparent, addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { openFromActivity } from '../support/activity'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

const LONG_NAMES = ['Alexandria Featherstonehaugh-Cholmondley', 'Maximiliana Wolfeschlegelstein-Bergdorff']

test('expense list of the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openTab(page, 'Expenses')
  await findText(page, 'Settle up').waitFor()
  await captureScreen(page, 'expenses', { isMainScreen: true })
  for (const [button, name] of [
    ['Settle up', 'expenses-settle'],
    ['More options', 'expenses-menu'],
  ] as const) {
    await pressButton(page, button)
    await captureScreen(page, name)
    await pressButton(page, 'Cancel')
  }
  await page.getByRole('checkbox', { name: 'Unsettled' }).click()
  await captureScreen(page, 'expenses-running-balance')
  await pressButton(page, 'Filter')
  await page.getByRole('checkbox', { name: 'Health' }).click()
  await captureScreen(page, 'expenses-filter')
  await pressButton(page, 'Done')
  await findText(page, 'Nothing matches').waitFor()
  await captureScreen(page, 'expenses-no-matches')
})

test('expense details of the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openTab(page, 'Expenses')
  for (const [button, name, isMainScreen] of [
    [/Winter boots/, 'expense-question', true],
    [/Cinema tickets/, 'expense-guardian', false],
    [/School trip/, 'expense-receipt', false],
    [/After-school club/, 'expense-repeat', false],
    [/Swimming term/, 'expense-settled', false],
  ] as const) {
    await pressButton(page, button)
    await findText(page, 'History').waitFor()
    await captureScreen(page, name, { isMainScreen })
    await pressButton(page, 'Back')
  }
})

test('expenses that are empty, queued offline, then not sent', async ({ openApp }) => {
  const owner = await createOwner()
  await addCoparent(owner)
  const page = await openApp(owner)
  await openTab(page, 'Expenses')
  await findText(page, 'No expenses yet').waitFor()
  await captureScreen(page, 'expenses-empty')
  await page.context().setOffline(true)
  await pressButton(page, 'Add an expense')
  await fillField(page, 'Amount', '24.50')
  await fillField(page, 'What was it for?', 'Eye test')
  await pressButton(page, 'Save')
  await captureScreen(page, 'expenses-pending')
  await pressButton(page, /Eye test/)
  await captureScreen(page, 'expense-pending')
  await pressButton(page, 'Back')

  const json = { code: 'action_forbidden', detail: '' }
  await page.route('**/expenses', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 403, json }) : route.continue()
  )
  await page.context().setOffline(false)
  await findText(page, 'Not sent').waitFor()
  await captureScreen(page, 'expenses-not-sent')
})

test('expenses that are loading, then fail to load', async ({ openApp }) => {
  const owner = await createOwner()
  await createExpense(owner, '36.00', { title: 'School trip' })
  const page = await openApp(owner)
  const url = /\/expenses/
  await captureLoadingAndError(page, 'expenses', { url, openScreen: () => openTab(page, 'Expenses') })
  await captureLoadingAndError(page, 'expense', { url, openScreen: () => openFromActivity(page, /School trip/) })
})

test('expenses with extreme values, and view only', async ({ openApp }) => {
  const owner = await createOwner({ displayName: LONG_NAMES[0] })
  const coparent = await addCoparent(owner, LONG_NAMES[1])
  const children = await Promise.all(
    ['Mia', 'Leo', 'Ada', 'Noah', 'Isla', LONG_NAMES[0]].map((name) => createRecord(owner, '/children', { name }))
  )
  const title = 'Orthodontic treatment, second instalment'
  await createExpense(coparent, '1001', { currency: 'JPY' })
  await createExpense(owner, '100000', { title, category: 'health', childIds: children.map((child) => child.id) })
  const page = await openApp(await addGuardian(owner, { expenses: 'view' }))
  await openTab(page, 'Expenses')
  await findText(page, title).waitFor()
  await captureScreen(page, 'expenses-extremes-view-only', { isMainScreen: true })
  await pressButton(page, /^Spending in/)
  await captureScreen(page, 'spending-extremes', { isMainScreen: true })
  await pressButton(page, 'Back')
  await pressButton(page, new RegExp(title))
  await captureScreen(page, 'expense-extremes-view-only', { isMainScreen: true })
})
