import type { Page } from '@playwright/test'

import { createOwner } from '../../mobile/test/testApi'
import { findText, pressButton } from '../support/actions'
import { expect, test } from '../support/fixtures'
import { captureScreen } from '../support/screenshots'

const BUY_LABEL = 'Unlock for £9.99'

async function openPaywall(page: Page, storeOutcome: string) {
  await page.goto(`/?store=${storeOutcome}`)
  await pressButton(page, /Invite your co-parent/)
  await pressButton(page, 'Unlock invites')
  await findText(page, 'Bring your family in').waitFor()
}

test('paywall', async ({ openApp }) => {
  const page = await openApp(await createOwner({ isUnlocked: false }))
  await openPaywall(page, 'paid')
  await captureScreen(page, 'paywall', { isMainScreen: true })
  await page.context().setOffline(true)
  await captureScreen(page, 'paywall-offline')
  await page.context().setOffline(false)
  await pressButton(page, BUY_LABEL)
  await findText(page, 'Your family is unlocked').waitFor()
  await captureScreen(page, 'paywall-paid', { isMainScreen: true })
})

for (const outcome of ['pending', 'failed', 'cancelled', 'unavailable']) {
  test(`paywall with store outcome ${outcome}`, async ({ openApp }) => {
    const page = await openApp(await createOwner({ isUnlocked: false }))
    await openPaywall(page, outcome)
    if (outcome !== 'unavailable') await pressButton(page, BUY_LABEL)
    await captureScreen(page, `paywall-${outcome}`, { isMainScreen: outcome === 'pending' })
    // The capture changes the text size, which must keep the outcome.
    if (outcome === 'pending') await expect(findText(page, 'Check again')).toBeVisible()
  })
}
