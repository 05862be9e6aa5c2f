import { addGuardian, createOwner, signInDemoUser } from '../../mobile/test/testApi'
import { findText, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

for (const [userName, screenName] of [
  ['alex', 'today'],
  ['june', 'today-guardian'],
] as const) {
  test(`Today of the demo family, as ${userName}`, async ({ openApp }) => {
    const page = await openApp(await signInDemoUser(userName))
    await findText(page, /^Bag: /).waitFor()
    await captureScreen(page, screenName, { isMainScreen: true })
    await findText(page, 'Next 7 days').hover()
    await page.mouse.wheel(0, 5000)
    await captureScreen(page, `${screenName}-scrolled`, { isMainScreen: true })
  })
}

test('Today offline, loading and failing to load', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await findText(page, /^Bag: /).waitFor()
  await page.context().setOffline(true)
  await captureScreen(page, 'today-offline')
  await page.context().setOffline(false)
  const url = /\/(calendar|timeline-entries|holiday-requests|threads|expenses)/
  await captureLoadingAndError(page, 'today', { url, openScreen: () => findText(page, 'Next 7 days').waitFor() })

  // The section's retry also reloads the sections that have no error state.
  await pressButton(page, 'Try again')
  await findText(page, 'Sam asked for a holiday').waitFor()
})

test('Today of a guardian without any area', async ({ openApp }) => {
  const guardian = await addGuardian(await createOwner(), { calendar: 'none', children: 'none', timeline: 'none' })
  const page = await openApp(guardian)
  await findText(page, "You're in").waitFor()
  await captureScreen(page, 'today-nothing-shared')
})
