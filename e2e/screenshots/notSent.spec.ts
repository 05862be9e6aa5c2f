import { addGuardian, createOwner } from '../../mobile/test/testApi'
import { fillField, findButton, openTab, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureScreen } from '../support/screenshots'

test('a write that waits, then is refused', async ({ openApp }) => {
  const owner = await createOwner()
  const guardian = await addGuardian(owner, { contacts: 'edit' })
  const page = await openApp(guardian)
  await openTab(page, 'Family')
  await pressButton(page, 'Contacts')
  await pressButton(page, /^Add (a )?contact/)
  await page.context().setOffline(true)
  await fillField(page, 'Name', 'Riverside Surgery and Family Dental Care')
  await pressButton(page, 'Save')
  await pressButton(page, 'Back')
  await pressButton(page, 'Account')
  await pressButton(page, 'Not sent')
  await captureScreen(page, 'not-sent-waiting')

  await owner.api.patch(`/members/${guardian.userId}/permissions`, { contacts: 'view' })
  await page.context().setOffline(false)
  await findButton(page, 'Discard').waitFor()
  await captureScreen(page, 'not-sent-refused', { isMainScreen: true })
  await pressButton(page, 'Discard')
  await captureScreen(page, 'not-sent-discard')
})
