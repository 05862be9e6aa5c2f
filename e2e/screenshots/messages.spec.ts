import { findMessagesPath, sendMessages } from '../../mobile/test/messageApi'
import { addCoparent, addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { openThread, submitMessage } from '../support/chat'
import { LONG_NAME, openSearchResult } from '../support/familyModules'
import { chooseFiles, downloadDemoPhotos } from '../support/files'
import { expect, test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('inbox and chat', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  // Other pictures show the demo family's unread counts.
  await page.routeWebSocket(/\/ws$/, (socket) => {
    const server = socket.connectToServer()
    socket.onMessage((frame) => JSON.parse(String(frame)).type !== 'read' && server.send(frame))
  })
  await page.reload()
  await openTab(page, 'Messages')
  await captureScreen(page, 'inbox', { isMainScreen: true })
  await openThread(page, 'Sam')
  await findButton(page, 'Photo').locator('img').waitFor()
  await captureScreen(page, 'chat', { isMainScreen: true })
  await findText(page, 'Packed. Shin pads too.').click()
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
  await pressButton(page, 'Add a photo')
  await chooseFiles(page, 'Choose from your photos', { 'a.jpg': (await downloadDemoPhotos())[0] })
  await findButton(page, 'Remove photo').waitFor()
  await captureScreen(page, 'chat-attachment')
  await pressButton(page, 'Send')
  await findButton(page, /Sent · Message details$/).waitFor()
  await captureScreen(page, 'chat-photo')
})

test('long text, a closed thread and view-only access', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner, LONG_NAME)
  const guardian = await addGuardian(owner, { messages: 'view' })
  await createRecord(owner, '/children', { name: 'Mia' })
  await sendMessages(coparent, await findMessagesPath(coparent), `https://example.com/${'a'.repeat(90)}`, 'OK')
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
  await page.context().setOffline(true)
  await submitMessage(page, 'Thanks, I will collect it.')
  await coparent.api.post('/family/leave')
  await page.context().setOffline(false)
  await findText(page, /the conversation is closed/).waitFor()
  await findText(page, 'Not sent').waitFor()
  await captureScreen(page, 'chat-closed')
})

test('search result in its context', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  const path = await findMessagesPath(owner, coparent)
  const routineTexts = Array.from({ length: 22 }, (_, index) => `Reading log, day ${index + 1}: done.`)
  await sendMessages(owner, path, ...routineTexts, 'Do you know when we need to be there on Friday?')
  await sendMessages(coparent, path, 'The recital starts at 18:30, in the school hall.')
  await sendMessages(owner, path, 'Thank you. I will bring her music.', ...routineTexts)

  const page = await openApp(owner)
  const openScreen = () => openSearchResult(page, 'recital')
  await openScreen()
  await expect(findText(page, /^Found by your search/)).toBeInViewport()
  await captureScreen(page, 'message-context', { isMainScreen: true })
  await captureLoadingAndError(page, 'message-context', { url: /\/context$/, openScreen })
})

test('loading and error', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await captureLoadingAndError(page, 'inbox', { url: /\/threads$/, openScreen: () => openTab(page, 'Messages') })
  await captureLoadingAndError(page, 'chat', {
    url: /\/threads\/.+\/messages/,
    openScreen: () => openThread(page, 'Whole family'),
  })
})
