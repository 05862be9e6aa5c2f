import { addGuardian, createOwner, signInDemoUser } from '../../mobile/test/testApi'
import { findText } from '../support/actions'
import { test } from '../support/fixtures'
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

test('Today of a guardian without any area', async ({ openApp }) => {
  const guardian = await addGuardian(await createOwner(), { calendar: 'none', children: 'none', timeline: 'none' })
  const page = await openApp(guardian)
  await findText(page, "You're in").waitFor()
  await captureScreen(page, 'today-nothing-shared')
})
