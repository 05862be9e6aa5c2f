import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import { createExpense } from '../../mobile/test/sampleExpenses'
import { addCoparent, createOwner } from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { expect, test } from '../support/fixtures'

async function logExpense(page: Page, amount: string) {
  await openTab(page, 'Expenses')
  await pressButton(page, 'Add an expense')
  await fillField(page, 'Amount', amount)
  await pressButton(page, 'Save')
}

test('acceptance check 8: both parents read "Co-parent owes Owner £30"', async ({ openApp }) => {
  const owner = await createOwner({ displayName: 'Owner' })
  const coparent = await addCoparent(owner, 'Co-parent')
  const ownerPage = await openApp(owner)
  const coparentPage = await openApp(coparent)

  await logExpense(ownerPage, '100')
  await logExpense(coparentPage, '40')

  for (const page of [ownerPage, coparentPage]) {
    await expect(page.getByRole('group', { name: 'Co-parent owes Owner £30.00' })).toBeVisible()
  }
})

test('one parent settles up and the other undoes it', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  await createExpense(owner, '100.00')
  const ownerPage = await openApp(owner)
  const coparentPage = await openApp(coparent)
  await openTab(ownerPage, 'Expenses')
  await openTab(coparentPage, 'Expenses')

  await pressButton(coparentPage, 'Settle up')
  await pressButton(coparentPage, 'Mark as settled')
  await expect(findText(ownerPage, 'All square')).toBeVisible()
  await pressButton(ownerPage, 'More options')
  await pressButton(ownerPage, 'Settlements')
  await pressButton(ownerPage, 'Undo')
  await pressButton(ownerPage, 'Undo settlement')

  await expect(coparentPage.getByRole('group', { name: 'Sam owes Alex £50.00' })).toBeVisible()
})

test('the exported file is UTF-8 with one byte order mark', async ({ openApp }) => {
  const owner = await createOwner()
  await createExpense(owner, '7.45', { title: 'Café' })
  const page = await openApp(owner)
  await openTab(page, 'Expenses')
  await pressButton(page, 'More options')
  await pressButton(page, 'Export expenses')

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export')])

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF"Date".*\r\n.*"Café".*"7\.45"/)
})
