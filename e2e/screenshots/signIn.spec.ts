import { createUser, generateEmail, readEmailedCode } from '../../mobile/test/testApi'
import { fillField, findText, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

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
  await pressButton(page, 'Create')
  await captureScreen(page, 'create-family-invalid')
  await captureLoadingAndError(page, 'create-family', {
    url: /\/countries/,
    openScreen: () => pressButton(page, /^Create a family/),
  })
})

test('passwords', async ({ openApp }) => {
  const page = await openApp()
  await pressButton(page, 'Email me a code')
  await captureScreen(page, 'sign-in-invalid')
  await fillField(page, 'Email', generateEmail())
  await page.context().setOffline(true)
  await pressButton(page, 'Email me a code')
  await captureScreen(page, 'sign-in-offline')
  await page.context().setOffline(false)
  await pressButton(page, 'Use a password')
  await captureScreen(page, 'password-sign-in')
  await pressButton(page, 'Forgotten your password?')
  await captureScreen(page, 'reset-password')
})

test('launch', async ({ openApp }) => {
  const page = await openApp(await createUser())
  await captureLoadingAndError(page, 'launch', { url: /\/family$/, openScreen: async () => {} })
})

test('an expired session', async ({ openApp }) => {
  const user = await createUser()
  await user.api.post('/auth/sign-out')
  const page = await openApp(user)
  await findText(page, /^Please sign in again/).waitFor()
  await captureScreen(page, 'sign-in-expired')
})
