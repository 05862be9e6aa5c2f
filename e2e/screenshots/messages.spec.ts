import { findMessagesPath, sendMessages } from '../../mobile/test/messageApi'
import { addCoparent, addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { openThread, submitMessage } from '../support/chat'
import { test } from '../support/fixtures'
import { captureScreen } from '../support/screenshots'

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel'

test('inbox, chat and notifications', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  // Other pictures show the demo family's unread counts.
  await page.route(/mark-(read|seen)$/, (route) =>
    route.fulfill({ status: 204, headers: { 'Access-Control-Allow-Origin': '*' } })
  )
  await pressButton(page, /^Notifications/)
  await captureScreen(page, 'notifications', { isMainScreen: true })
  await pressButton(page, 'Notification settings')
  await captureScreen(page, 'notification-settings', { isMainScreen: true })
  await pressButton(page, 'Back')
  await pressButton(page, 'Back')

  await openTab(page, 'Messages')
  await captureScreen(page, 'inbox', { isMainScreen: true })
  await openThread(page, 'Sam')
  await findButton(page, 'Photo').locator('img').waitFor()
  await captureScreen(page, 'chat', { isMainScreen: true })
  await findText(page, 'Packed. Shin pads too.').click({ delay: 800 })
  await captureScreen(page, 'chat-details')
  await pressButton(page, 'Close')
  await findText(page, 'Message details').waitFor({ state: 'hidden' })
  await page.context().setOffline(true)
  await submitMessage(page, 'We might be ten minutes late after swimming.')
  await captureScreen(page, 'chat-offline')
  await pressButton(page, 'Back')
  await captureScreen(page, 'inbox-offline')
  await openThread(page, 'Whole family')
  await captureScreen(page, 'chat-family')
  await pressButton(page, 'Who is in this conversation')
  await captureScreen(page, 'chat-readers')
})

test('new family', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await openTab(page, 'Messages')
  await captureScreen(page, 'inbox-alone')
  await openThread(page, 'Whole family')
  await captureScreen(page, 'chat-empty')
  await pressButton(page, 'Back')
  await openTab(page, 'Today')
  await pressButton(page, 'Notifications')
  await captureScreen(page, 'notifications-empty')
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'))
  await pressButton(page, 'Notification settings')
  await page.getByRole('switch', { name: 'Quiet hours' }).click()
  await captureScreen(page, 'notification-settings-denied', { isMainScreen: true })
})

test('long text, a closed thread and view-only access', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner, LONG_NAME)
  const guardian = await addGuardian(owner, { messages: 'view' })
  await createRecord(owner, '/children', { name: 'Mia' })
  await sendMessages(coparent, await findMessagesPath(coparent), `https://example.com/${'a'.repeat(90)}`, '👍')
  await sendMessages(coparent, await findMessagesPath(coparent, owner), 'The spare key is with June.')

  const guardianPage = await openApp(guardian)
  await openThread(guardianPage, 'Whole family')
  await captureScreen(guardianPage, 'chat-view-only', { isMainScreen: true })

  const page = await openApp(owner)
  await openTab(page, 'Messages')
  await captureScreen(page, 'inbox-long-names', { isMainScreen: true })
  await openThread(page, LONG_NAME)
  await fillField(page, 'Message', 'A long draft that goes on. '.repeat(190))
  await captureScreen(page, 'chat-too-long')
  await coparent.api.post('/family/leave')
  await findText(page, /the conversation is closed/).waitFor()
  await captureScreen(page, 'chat-closed')
})
