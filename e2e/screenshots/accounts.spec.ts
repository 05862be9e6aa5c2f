import type { Page } from '@playwright/test'

import {
  addCoparent,
  addGuardian,
  createApi,
  createOwner,
  createUser,
  generateEmail,
  readEmailedCode,
  signInDemoUser,
} from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureScreen } from '../support/screenshots'

async function openFamilyRow(page: Page, title: string) {
  await openTab(page, 'Family')
  await pressButton(page, title)
}

test('signing up', async ({ openApp }) => {
  const email = generateEmail()
  const page = await openApp()
  await fillField(page, 'Email', email)
  await captureScreen(page, 'sign-in', { isMainScreen: true })
  await pressButton(page, 'Create an account')
  await captureScreen(page, 'create-account')
  await pressButton(page, 'Email me a code')
  await fillField(page, '6-digit code', '000000')
  await captureScreen(page, 'email-code-incorrect', { isMainScreen: true })
  await fillField(page, '6-digit code', await readEmailedCode(email))
  await fillField(page, 'Your name', 'Alex')
  await captureScreen(page, 'sign-up')
  await pressButton(page, 'Create my account')
  await findText(page, 'Hello, Alex').waitFor()
  await captureScreen(page, 'start', { isMainScreen: true })
  await pressButton(page, /^Create a family/)
  await captureScreen(page, 'create-family', { isMainScreen: true })
})

test('passwords', async ({ openApp }) => {
  const page = await openApp()
  await fillField(page, 'Email', generateEmail())
  await pressButton(page, 'Use a password')
  await captureScreen(page, 'password-sign-in')
  await pressButton(page, 'Forgotten your password?')
  await captureScreen(page, 'reset-password')
})

test('joining', async ({ openApp }) => {
  const { code } = (await (await createOwner()).api.post('/invites', { role: 'coparent' })).data
  const page = await openApp(await createOwner({ isUnlocked: false, name: 'Our family' }))
  await openFamilyRow(page, 'Family settings')
  await captureScreen(page, 'family-settings-locked', { isMainScreen: true })
  await pressButton(page, /^Join another family/)
  await fillField(page, 'Invite code', code)
  await captureScreen(page, 'join-family', { isMainScreen: true })
  await pressButton(page, 'Join family')
  await captureScreen(page, 'join-family-replace')
  await page.goto(`${process.env.TEST_API_URL}/join/${code}`)
  await captureScreen(page, 'invite-link-page')
})

test('family settings', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openFamilyRow(page, 'Family settings')
  await captureScreen(page, 'family-settings', { isMainScreen: true })
  await findText(page, 'Delete family').scrollIntoViewIfNeeded()
  await captureScreen(page, 'family-settings-invites', { isMainScreen: true })
  await pressButton(page, /^June/)
  await captureScreen(page, 'guardian-permissions', { isMainScreen: true })
  await pressButton(page, 'Back')
  await pressButton(page, /^Sam/)
  await captureScreen(page, 'member-coparent')
})

test("the co-parent's view of a guardian", async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('sam'))
  await openFamilyRow(page, 'Family settings')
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
  await openFamilyRow(page, 'Family settings')
  await captureScreen(page, 'family-settings-extremes', { isMainScreen: true })
  await pressButton(page, /^Grandma/)
  await page.context().setOffline(true)
  await page.getByRole('radio', { name: 'Edit' }).first().click()
  await captureScreen(page, 'guardian-permissions-offline')
})

test('family details and leaving', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openFamilyRow(page, 'Family settings')
  await pressButton(page, 'Edit family details')
  await captureScreen(page, 'family-form', { isMainScreen: true })
  await pressButton(page, /^Country, /)
  await captureScreen(page, 'family-form-country')

  const guardianPage = await openApp(await signInDemoUser('june'))
  await openTab(guardianPage, 'Family')
  await captureScreen(guardianPage, 'family-view-only')
  await pressButton(guardianPage, 'Family settings')
  await pressButton(guardianPage, 'Leave this family')
  await captureScreen(guardianPage, 'leave-family')
})

test('a family that does not load', async ({ openApp }) => {
  const page = await openApp()
  const { token, userId } = await createUser()
  await page.evaluate((session) => localStorage.setItem('session', session), JSON.stringify({ token, userId }))
  await page.route('**/family', (route) => route.abort())
  await page.reload()
  await findText(page, 'Sign out').waitFor()
  await captureScreen(page, 'launch-error')
})

test('account', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openFamilyRow(page, 'Account')
  await captureScreen(page, 'account', { isMainScreen: true })
  await pressButton(page, /^Alex/)
  await captureScreen(page, 'profile-form')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Change password')
  await captureScreen(page, 'password-form')
})

test('devices and the app lock', async ({ openApp }) => {
  const password = 'correct horse battery'
  const user = await createUser('Robin', password)
  await createApi().post('/auth/sign-in', { email: user.email, password, deviceName: 'iPhone 16' })
  const page = await openApp(user)
  await pressButton(page, 'Account')
  await pressButton(page, 'Signed-in devices')
  await captureScreen(page, 'devices', { isMainScreen: true })
  await pressButton(page, 'Back')
  page.once('dialog', (dialog) => dialog.accept())
  await page.getByRole('switch', { name: 'App lock' }).click()
  await captureScreen(page, 'account-without-family')
  await page.reload()
  await findText(page, 'Porchlight is locked').waitFor()
  await captureScreen(page, 'app-locked')
})
