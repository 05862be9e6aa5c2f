import { createExpense } from '../../mobile/test/sampleExpenses'
import { addGuardian, createOwner, createRecord, type TestUser } from '../../mobile/test/testApi'
import { fillField, findButton, openTab, pressButton } from '../support/actions'
import { openFromActivity } from '../support/activity'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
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

const TITLE = 'Football boots'

async function createWish(owner: TestUser) {
  const child = await createRecord(owner, '/children', { name: 'Mia' })
  await createRecord(owner, '/wishlist-items', { childId: child.id, title: TITLE })
}

const EDIT_FORMS = [
  {
    name: 'expense',
    url: /\/expenses/,
    fieldLabel: 'Amount',
    createItem: (owner: TestUser) => createExpense(owner, '36.00', { title: TITLE }),
  },
  { name: 'wish', url: /\/wishlist-items/, fieldLabel: 'Estimated price', createItem: createWish },
]

// Only the Edit button of a refused write opens a form whose record is not cached.
for (const { name, url, fieldLabel, createItem } of EDIT_FORMS) {
  test(`${name} form of a refused edit that is loading, then fails to load`, async ({ openApp }) => {
    const owner = await createOwner()
    await createItem(owner)
    const page = await openApp(owner)
    const json = { code: 'invalid_input', detail: '' }
    await page.route(url, (route) =>
      route.request().method() === 'PATCH' ? route.fulfill({ status: 422, json }) : route.continue()
    )
    await openFromActivity(page, new RegExp(TITLE), `Edit ${name}`)
    await fillField(page, fieldLabel, '40')
    await pressButton(page, 'Save')
    await pressButton(page, "1 change wasn't sent")
    await captureScreen(page, `not-sent-${name}`)

    async function openScreen() {
      await pressButton(page, "1 change wasn't sent")
      await pressButton(page, 'Edit')
    }
    await captureLoadingAndError(page, `${name}-form`, { url, openScreen })
  })
}
