import type { Page } from '@playwright/test'

import { fillField, openTab, pressButton } from './actions'
import { createRecord, type TestUser } from '../../mobile/test/testApi'

export const LONG_NAME = 'Anastasia-Wilhelmina Featherstonehaugh X'

export async function openModule(page: Page, title: string) {
  await openTab(page, 'Family')
  await pressButton(page, new RegExp(`^${title}`))
}

/** Opens a record from Today without loading its module's list first. */
export async function openSearchResult(page: Page, query: string) {
  await pressButton(page, 'Search')
  await fillField(page, 'Search your family', query)
  await page.getByRole('button', { name: query }).filter({ visible: true }).last().click()
}

/** Returns their ids. The first child is called `LONG_NAME` and has `fields`. */
export async function createSixChildren(owner: TestUser, fields = {}): Promise<string[]> {
  const children = [await createRecord(owner, '/children', { name: LONG_NAME, ...fields })]
  for (const name of ['Ben', 'Cleo', 'Dev', 'Eve', 'Finn']) {
    children.push(await createRecord(owner, '/children', { name }))
  }
  return children.map((child) => child.id)
}
