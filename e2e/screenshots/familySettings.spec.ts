import type { Page } from '@playwright/test'

import { addCoparent, addGuardian, createOwner, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

async function openFamilySettings(page: Page) {
  await openTab(page, 'Family')
  await pressButton(page, 'Family settings')
}

test('joining', async ({ openApp }) => {
  const { code } = (await (await createOwner()).api.post('/invites', { role: 'coparent' })).data
  const page = await openApp(await createOwner({ isUnlocked: false, name: 'Our family' }))
  await openFamilySettings(page)
  await captureScreen(page, 'family-settings-locked', { isMainScreen: true })
  await pressButton(page, /^Join another family/)
  await fillField(page, 'Invite code', 'ABCDEFGH')
  await captureScreen(page, 'join-family', { isMainScreen: true })
  await pressButton(page, 'Join family')
  await findText(page, /^That code isn't working/).waitFor()
  await captureScreen(page, 'join-family-error')
  await fillField(page, 'Invite code', code)
  await pressButton(page, 'Join family')
  await captureScreen(page, 'join-family-replace')
  await page.goto(`${process.env.TEST_API_URL}/join/${code}`)
  await captureScreen(page, 'invite-link-page')
})

test('family settings', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openFamilySettings(page)
  await captureScreen(page, 'family-settings', { isMainScreen: true })
  await captureScreen(page, 'family-settings-invites', { isMainScreen: true, subject: findText(page, 'Share') })
  await pressButton(page, /^June/)
  await captureScreen(page, 'guardian-permissions', { isMainScreen: true })
  await pressButton(page, 'Back')
  await pressButton(page, /^Sam/)
  await captureScreen(page, 'member-coparent')
  await pressButton(page, 'Remove from family')
  await captureScreen(page, 'member-remove')
  await captureLoadingAndError(page, 'family-settings', {
    url: /\/invites/,
    openScreen: () => openFamilySettings(page),
  })
})

test("the co-parent's view of a guardian", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('sam'))
  await openFamilySettings(page)
  await pressButton(page, /^June/)
  await captureScreen(page, 'guardian-permissions-view-only')
})

test('a new guardian, with long names and offline', async ({ openApp }) => {
  const owner = await createOwner({
    name: 'The Featherstonehaugh-Cholmondeley family',
    homeALabel: 'The old vicarage at Little Wittenham Lock',
  })
  await addCoparent(owner)
  await addGuardian(owner, undefined, 'Grandma Wilhelmina Featherstonehaugh')
  const page = await openApp(owner)
  await findText(page, /has joined$/).waitFor()
  await captureScreen(page, 'today-guardian-review')
  await openFamilySettings(page)
  await captureScreen(page, 'family-settings-extremes', { isMainScreen: true })
  await pressButton(page, /^Grandma/)
  await page.context().setOffline(true)
  await page.getByRole('radio', { name: 'Edit' }).first().click()
  await captureScreen(page, 'guardian-permissions-offline')
})

test('family details and leaving', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openFamilySettings(page)
  await pressButton(page, 'Edit family details')
  await captureScreen(page, 'family-form', { isMainScreen: true })
  await pressButton(page, /^Country, /)
  await captureScreen(page, 'family-form-country')
  await page.mouse.click(195, 200)
  await findText(page, 'Done').waitFor({ state: 'hidden' })

  const guardianPage = await openApp(await signInDemoUser('june'))
  await openTab(guardianPage, 'Family')
  await captureScreen(guardianPage, 'family-view-only')
  await pressButton(guardianPage, 'Family settings')
  await pressButton(guardianPage, 'Leave this family')
  await captureScreen(guardianPage, 'leave-family')
})

test('a member who is removed meanwhile', async ({ openApp }) => {
  const owner = await createOwner()
  const guardian = await addGuardian(owner)
  const page = await openApp(await addCoparent(owner))
  await openFamilySettings(page)
  await pressButton(page, /^June/)
  await owner.api.delete(`/members/${guardian.userId}`)
  await findText(page, 'Former member').waitFor()
  await captureScreen(page, 'member-former')
})
