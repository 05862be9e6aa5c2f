import type { Locator, Page } from '@playwright/test'

import { openTab, pressButton } from './actions'

export async function openMonth(page: Page, monthName: string) {
  await openTab(page, 'Calendar')
  await pressButton(page, 'Go to a month')
  await pressButton(page, monthName)
  await page.getByText('Go to today').waitFor({ state: 'hidden' })
}

export async function openCalendarOption(page: Page, title: string) {
  await openTab(page, 'Calendar')
  await pressButton(page, 'Calendar options')
  await pressButton(page, title)
}

/** `date` is a day and a month, such as "25 December". */
export function findDayCell(page: Page, date: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^(Today, )?\\w+day,? ${date}`) })
}
