import type { Page } from '@playwright/test'

import { openTab, pressButton } from './actions'

/** Opens Activity, then presses `buttonNames` in order. This reaches a record's screen without loading its list. */
export async function openFromActivity(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openTab(page, 'Family')
  for (const name of ['Activity', ...buttonNames]) await pressButton(page, name)
}
