import { signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { openExpensesMenuItem } from '../support/expenses'
import { test } from '../support/fixtures'
import { captureScreen } from '../support/screenshots'

test('new expense form', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('sam'))
  await openTab(page, 'Expenses')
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

test('expense form with a receipt', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openTab(page, 'Expenses')
  await pressButton(page, /School trip/)
  await pressButton(page, 'Edit expense')
  await findButton(page, /^Currency/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'expense-form-receipt')
})

test('question, answer and export forms', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('sam'))
  await openTab(page, 'Expenses')
  for (const [expense, button, name] of [
    [/School trip/, 'Ask about this', 'expense-question-form'],
    [/Winter boots/, 'Answer', 'expense-answer-form'],
  ] as const) {
    await pressButton(page, expense)
    await pressButton(page, button)
    await captureScreen(page, name)
    await pressButton(page, 'Cancel')
    await pressButton(page, 'Back')
  }

  await openExpensesMenuItem(page, 'Export expenses')
  await findText(page, 'First day').waitFor()
  await captureScreen(page, 'expense-export')
  await page.context().setOffline(true)
  await pressButton(page, 'Export')
  await captureScreen(page, 'expense-export-offline')
})
