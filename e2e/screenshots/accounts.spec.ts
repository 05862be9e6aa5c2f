import { createApi, createUser, signInDemoUser } from '../../mobile/test/testApi'
import { findText, openTab, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('account', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openTab(page, 'Family')
  await pressButton(page, 'Account')
  await captureScreen(page, 'account', { isMainScreen: true })
  await pressButton(page, /^Alex/)
  await captureScreen(page, 'profile-form')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Change password')
  await captureScreen(page, 'password-form')
  await pressButton(page, 'Cancel')
  await page.context().setOffline(true)
  await captureScreen(page, 'account-offline')
  await pressButton(page, 'Sign out')
  await captureScreen(page, 'sign-out')
})

test('devices and the app lock', async ({ openApp }) => {
  const password = 'correct horse battery'
  const user = await createUser('Robin', password)
  const signIn = (deviceName: string) => createApi().post('/auth/sign-in', { email: user.email, password, deviceName })
  await signIn('Pixel 9')
  const page = await openApp({ ...user, token: (await signIn('iPhone 16')).data.token })
  await pressButton(page, 'Account')
  await pressButton(page, 'Signed-in devices')
  await captureScreen(page, 'devices', { isMainScreen: true })
  await pressButton(page, 'Back')
  page.once('dialog', (dialog) => dialog.accept())
  await page.getByRole('switch', { name: 'App lock' }).click()
  await captureScreen(page, 'account-without-family')
  await page.reload()
  // After a click, Chromium draws no focus ring around the modal's first control.
  await findText(page, 'Porchlight is locked').click()
  await captureScreen(page, 'app-locked')
})

test('loading and errors', async ({ openApp }) => {
  const page = await openApp(await createUser())
  const openAccount = () => pressButton(page, 'Account')
  await captureLoadingAndError(page, 'account', { url: /\/me$/, openScreen: openAccount })
  await captureLoadingAndError(page, 'password-form', {
    url: /\/me$/,
    openScreen: () => openAccount().then(() => pressButton(page, 'Change password')),
  })
  await captureLoadingAndError(page, 'devices', {
    url: /\/me\/sessions/,
    openScreen: () => openAccount().then(() => pressButton(page, 'Signed-in devices')),
  })
})

test('a render error', async ({ openApp }) => {
  const page = await openApp(await createUser())
  const malformedPage = { items: [null], nextCursor: null }
  await page.route(/\/me\/sessions/, (route) =>
    route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json: malformedPage })
  )
  for (const [name, button] of [
    ['crash', 'Back to the start'],
    ['crash-repeated', 'Download everything again'],
  ] as const) {
    await pressButton(page, 'Account')
    await pressButton(page, 'Signed-in devices')
    await findText(page, 'Something went wrong').waitFor()
    await captureScreen(page, name, { isMainScreen: true })
    await pressButton(page, button)
  }
  await findText(page, 'Hello, Robin').waitFor()
})
