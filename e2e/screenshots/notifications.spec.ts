import { createOwner, signInDemoUser } from '../../mobile/test/testApi'
import { pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('list and settings', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  // Other screenshots show the demo family's unseen count.
  await page.route(/mark-seen$/, (route) =>
    route.fulfill({ status: 204, headers: { 'Access-Control-Allow-Origin': '*' } })
  )
  await pressButton(page, /^Notifications/)
  await captureScreen(page, 'notifications', { isMainScreen: true })
  await pressButton(page, 'Notification settings')
  await captureScreen(page, 'notification-settings', { isMainScreen: true })
  await page.context().setOffline(true)
  await pressButton(page, 'Back')
  await captureScreen(page, 'notifications-offline')
})

test('new family', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await pressButton(page, 'Notifications')
  await captureScreen(page, 'notifications-empty')
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'))
  await pressButton(page, 'Notification settings')
  await page.getByRole('switch', { name: 'Quiet hours' }).click()
  await captureScreen(page, 'notification-settings-denied', { isMainScreen: true })
})

test('loading and error', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  const openList = () => pressButton(page, 'Notifications')
  await captureLoadingAndError(page, 'notifications', { url: /\/notifications(\?|$)/, openScreen: openList })
  await captureLoadingAndError(page, 'notification-settings', {
    url: /\/notification-preferences/,
    openScreen: () => openList().then(() => pressButton(page, 'Notification settings')),
  })
})
