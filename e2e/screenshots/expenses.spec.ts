import { createExpense } from '../../mobile/test/sampleExpenses'
import { addCoparent, addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

const LONG_NAMES = ['Alexandria Featherstonehaugh-Cholmondley', 'Maximiliana Wolfeschlegelstein-Bergdorff']

test('expenses of the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openTab(page, 'Expenses')
  await findText(page, 'Settle up').waitFor()
  await captureScreen(page, 'expenses', { isMainScreen: true })
  await pressButton(page, 'Settle up')
  await captureScreen(page, 'expenses-settle')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Filter')
  await captureScreen(page, 'expenses-filter')
  await pressButton(page, 'Done')

  for (const [button, name] of [
    [/Winter boots/, 'expense-question'],
    [/After-school club/, 'expense-repeat'],
    [/Cinema tickets/, 'expense-guardian'],
    [/^Spending in/, 'spending'],
    ['Repeats', 'expense-repeats'],
  ] as const) {
    await pressButton(page, button)
    await captureScreen(page, name, { isMainScreen: true })
    await pressButton(page, 'Back')
  }
  await pressButton(page, 'Settlements')
  await captureScreen(page, 'settlements', { isMainScreen: true })
  await pressButton(page, '6 expenses')
  await captureScreen(page, 'settled-expenses')
})

test('expense forms', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('sam'))
  await openTab(page, 'Expenses')
  await pressButton(page, 'Export expenses')
  await captureScreen(page, 'expense-export')
  await page.context().setOffline(true)
  await pressButton(page, 'Export')
  await captureScreen(page, 'expense-export-error')
  await page.context().setOffline(false)
  await pressButton(page, 'Cancel')
  await pressButton(page, /School trip/)
  await pressButton(page, 'Ask about this')
  await captureScreen(page, 'expense-question-form')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Back')

  await pressButton(page, 'Add an expense')
  await pressButton(page, 'Save')
  await captureScreen(page, 'expense-form-invalid')
  await fillField(page, 'Amount', '24,5')
  await captureScreen(page, 'expense-form', { isMainScreen: true })
  await page.getByRole('radio', { name: 'Custom' }).click()
  await findText(page, 'Repeat monthly').scrollIntoViewIfNeeded()
  await captureScreen(page, 'expense-form-custom')
  await page.evaluate(() => localStorage.setItem('deniedPermissions', 'camera'))
  await pressButton(page, 'Add a photo')
  await pressButton(page, 'Take a photo')
  await findButton(page, /Settings/).waitFor()
  await captureScreen(page, 'expense-form-camera-denied')
})

test('expenses that are empty, then queued offline', async ({ openApp }) => {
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

  for (const [button, name] of [
    [/Eye test/, 'expense-pending'],
    [/^Spending in/, 'spending-empty'],
    ['Repeats', 'expense-repeats-empty'],
    ['Settlements', 'settlements-empty'],
  ] as const) {
    await pressButton(page, button)
    await captureScreen(page, name)
    await pressButton(page, 'Back')
  }
  await pressButton(page, /^Spending in/)
  await pressButton(page, 'Earlier months')
  await captureScreen(page, 'spending-error')
})

test('expenses that are loading, then fail to load', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await captureLoadingAndError(page, 'expenses', { url: /\/expenses/, openScreen: () => openTab(page, 'Expenses') })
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
