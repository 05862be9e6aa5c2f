import type { Page } from '@playwright/test'

import { openTab, pressButton } from './actions'

export async function openExpensesMenuItem(page: Page, label: string) {
  await openTab(page, 'Expenses')
  await pressButton(page, 'More options')
  await pressButton(page, label)
}
