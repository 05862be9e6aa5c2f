import type { Page } from '@playwright/test'

import { uploadFile } from '../../mobile/test/sampleFiles'
import {
  addCoparent,
  addGuardian,
  createOwner,
  createRecord,
  createUser,
  generateEmail,
  listItems,
  readEmailedCode,
} from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { expect, test } from '../support/fixtures'

async function signUp(page: Page, name: string) {
  const email = generateEmail()
  await fillField(page, 'Email', email)
  await pressButton(page, 'Email me a code')
  await findText(page, 'Check your email').waitFor()
  await fillField(page, '6-digit code', await readEmailedCode(email))
  await fillField(page, 'Your name', name)
  await pressButton(page, 'Create my account')
}

async function openFamilySettings(page: Page) {
  await openTab(page, 'Family')
  await pressButton(page, 'Family settings')
}

test('acceptance check 1: the invite panel of a new family is locked and shows the paywall', async ({ openApp }) => {
  const page = await openApp()
  await signUp(page, 'Alex')
  await pressButton(page, /^Create a family/)
  await fillField(page, 'Family name', 'The Harpers')
  await fillField(page, 'Your home', 'Maple Road')
  await fillField(page, "Your co-parent's home", 'Harbour View')
  await pressButton(page, 'Create')
  await fillField(page, 'Name', 'Mia')
  await pressButton(page, 'Save')

  await openFamilySettings(page)
  await expect(findText(page, 'Invites are locked')).toBeVisible()
  await pressButton(page, 'Unlock invites')

  await expect(findButton(page, 'Unlock for £9.99')).toBeVisible()
})

test('acceptance check 2: a test payment unlocks the family and allows a co-parent invite', async ({ openApp }) => {
  const owner = await createOwner({ isUnlocked: false })
  const page = await openApp(owner)
  await openFamilySettings(page)

  await pressButton(page, 'Unlock invites')
  await pressButton(page, 'Unlock for £9.99')
  await pressButton(page, 'Continue')
  await pressButton(page, /The same everyday tools/)

  await expect(findText(page, /^[A-HJ-NP-Z2-9]{4}-[A-HJ-NP-Z2-9]{4}$/)).toBeVisible()
  expect((await owner.api.get('/family')).data.unlocked).toBe(true)
})

test('acceptance check 3: a co-parent code leads to the dashboard and becomes used', async ({ openApp }) => {
  const owner = await createOwner()
  const { code } = (await owner.api.post('/invites', { role: 'coparent' })).data
  const [ownerPage, coparentPage] = [await openApp(owner), await openApp(await createUser('Sam'))]
  await openFamilySettings(ownerPage)

  await pressButton(coparentPage, /^Join with a code/)
  await fillField(coparentPage, 'Invite code', code)
  await pressButton(coparentPage, 'Join family')

  await expect(findText(coparentPage, 'Welcome, Sam')).toBeVisible()
  await expect(findText(ownerPage, 'Co-parent · Harbour View')).toBeVisible()
  await expect(findText(ownerPage, 'Used')).toBeVisible()
})

test('acceptance check 4: a fifth guardian invite is refused with the limit message', async ({ openApp }) => {
  const owner = await createOwner()
  for (const name of ['June', 'Pat', 'Kit', 'Lee']) await addGuardian(owner, {}, name)
  const page = await openApp(owner)
  await openFamilySettings(page)

  await pressButton(page, /^Invite a trusted guardian/)

  await expect(findText(page, 'This family already has 4 trusted guardians.')).toBeVisible()
})

test('acceptance check 5: the co-parent option is disabled while a co-parent is active', async ({ openApp }) => {
  const owner = await createOwner()
  await addCoparent(owner)
  const page = await openApp(owner)

  await openFamilySettings(page)

  await expect(findButton(page, /^Invite your co-parent/)).toBeDisabled()
})

test('acceptance check 9: Documents disappears from the open app of a guardian who loses it', async ({ openApp }) => {
  const owner = await createOwner()
  const guardian = await addGuardian(owner, { documents: 'view' })
  await createRecord(owner, '/documents', { title: 'Passport', category: 'id', fileUrl: await uploadFile(owner) })
  const [ownerPage, guardianPage] = [await openApp(owner), await openApp(guardian)]
  await pressButton(guardianPage, 'Documents')
  await expect(findText(guardianPage, 'Passport')).toBeVisible()

  await openFamilySettings(ownerPage)
  await pressButton(ownerPage, /^June/)
  await ownerPage.getByRole('radiogroup', { name: 'Documents' }).getByRole('radio', { name: 'Hidden' }).click()

  await expect(guardianPage.getByText(/^(Documents|Passport)$/)).toHaveCount(0)
  await expect(listItems(guardian, '/documents')).rejects.toMatchObject({ status: 403 })
})

test('an invite link leads a new user through sign-up into the family', async ({ openApp }) => {
  const { code } = (await (await createOwner()).api.post('/invites', { role: 'coparent' })).data
  const page = await openApp()
  await page.goto(`/?link=/join/${code}`)

  await signUp(page, 'Sam')
  await pressButton(page, 'Join family')

  await expect(findText(page, 'Welcome, Sam')).toBeVisible()
})

test("a removed member's open app returns to Start", async ({ openApp }) => {
  const owner = await createOwner()
  const [ownerPage, coparentPage] = [await openApp(owner), await openApp(await addCoparent(owner))]
  await findText(coparentPage, 'Welcome, Sam').waitFor()

  await openFamilySettings(ownerPage)
  await pressButton(ownerPage, /^Sam/)
  await pressButton(ownerPage, 'Remove from family')
  await pressButton(ownerPage, 'Remove')

  await expect(findText(coparentPage, 'Create a family')).toBeVisible()
})
