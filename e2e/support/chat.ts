import type { Page } from '@playwright/test'

import { fillField, openTab, pressButton } from './actions'

export async function openThread(page: Page, title: string) {
  await openTab(page, 'Messages')
  await pressButton(page, new RegExp(`^${title} ·`))
}

export async function submitMessage(page: Page, text: string) {
  await fillField(page, 'Message', text)
  await pressButton(page, 'Send')
}
