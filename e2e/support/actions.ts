import type { Locator, Page } from '@playwright/test'

type Name = string | RegExp

/** Covered screens stay in the document, so this takes the last visible match. */
export function findText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last()
}

export function findButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true }).last()
}

export async function pressButton(page: Page, name: Name) {
  await findButton(page, name).click()
}

export async function openTab(page: Page, title: string) {
  await page.getByTestId(`tab-${title}`).click()
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text)
}

/** `value` is `YYYY-MM-DD` for a date field and `HH:mm` for a time field. */
export async function pickDate(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}, `))
  await page.getByTestId('date-picker').fill(value)
  await pressButton(page, 'Done')
}
