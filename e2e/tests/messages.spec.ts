import type { Page } from '@playwright/test'

import { findMessagesPath, listStoredTexts, sendMessages } from '../../mobile/test/messageApi'
import { addCoparent, createOwner, createRecord, type TestUser } from '../../mobile/test/testApi'
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions'
import { openThread, submitMessage } from '../support/chat'
import { expect, test } from '../support/fixtures'

let owner: TestUser
let coparent: TestUser

test.beforeEach(async () => {
  owner = await createOwner()
  coparent = await addCoparent(owner)
})

const findInChat = (page: Page, text: string | RegExp) =>
  page.getByTestId('message-list').getByText(text, { exact: true })

/** From top to bottom. The list is inverted, so the document's order is not the order on screen. */
function listShownTexts(page: Page, pattern: RegExp) {
  return findInChat(page, pattern).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.textContent)
  )
}

test('two users chat live and see receipts', async ({ openApp }) => {
  const [ownerPage, coparentPage] = [await openApp(owner), await openApp(coparent)]
  await openThread(ownerPage, 'Sam')

  await submitMessage(ownerPage, 'Boots are packed')
  await expect(coparentPage.getByTestId('tab-Messages')).toHaveAccessibleName('Messages, 1 unread')
  await expect(findText(ownerPage, /· Sent$/)).toBeVisible()
  await openThread(coparentPage, 'Alex')
  await expect(findText(ownerPage, /· Read \d+:\d\d/)).toBeVisible()
  await submitMessage(coparentPage, 'Thank you')

  await expect(findInChat(ownerPage, 'Thank you')).toBeVisible()
  await expect(findText(coparentPage, /· Read \d+:\d\d/)).toBeVisible()
})

test('both see one order without duplicates after one was offline', async ({ openApp }) => {
  const [ownerPage, coparentPage] = [await openApp(owner), await openApp(coparent)]
  await openThread(ownerPage, 'Sam')
  await openThread(coparentPage, 'Alex')
  await submitMessage(ownerPage, 'Note 1')
  await expect(findInChat(coparentPage, 'Note 1')).toBeVisible()

  await coparentPage.context().setOffline(true)
  await expect(findText(coparentPage, "You're offline. Messages will send later.")).toBeVisible()
  await submitMessage(coparentPage, 'Note 4')
  await submitMessage(ownerPage, 'Note 2')
  await submitMessage(coparentPage, 'Note 5')
  await submitMessage(ownerPage, 'Note 3')
  const path = await findMessagesPath(owner, coparent)
  await expect.poll(() => listStoredTexts(owner, path)).toHaveLength(3)
  await coparentPage.context().setOffline(false)

  const expectedTexts = ['Note 1', 'Note 2', 'Note 3', 'Note 4', 'Note 5']
  await expect.poll(() => listShownTexts(ownerPage, /^Note \d$/)).toEqual(expectedTexts)
  await expect.poll(() => listShownTexts(coparentPage, /^Note \d$/)).toEqual(expectedTexts)
  expect(await listStoredTexts(owner, path)).toEqual(expectedTexts)
})

test('a long thread opens at its end and loads older messages on scroll', async ({ openApp }) => {
  const path = await findMessagesPath(owner, coparent)
  await sendMessages(coparent, path, ...Array.from({ length: 100 }, (_, index) => `Note ${index + 1}`))
  const page = await openApp(owner)
  await openThread(page, 'Sam')
  await expect(findInChat(page, 'Note 100')).toBeInViewport()

  await page.getByTestId('message-list').hover()
  await expect(async () => {
    await page.mouse.wheel(0, -800)
    await expect(findInChat(page, 'Note 1')).toBeInViewport({ timeout: 300 })
  }).toPass({ intervals: [0], timeout: 60_000 })

  expect(await findInChat(page, /^Note \d+$/).count()).toBeLessThan(100)
  await submitMessage(page, 'Caught up')
  await expect(findInChat(page, 'Caught up')).toBeInViewport()
})

test('an event added by one appears for the other without a refresh', async ({ openApp }) => {
  await createRecord(owner, '/children', { name: 'Mia' })
  const [ownerPage, coparentPage] = [await openApp(owner), await openApp(coparent)]
  await openTab(coparentPage, 'Calendar')
  await findButton(coparentPage, 'Add an event').waitFor()

  await openTab(ownerPage, 'Calendar')
  await pressButton(ownerPage, 'Add an event')
  await fillField(ownerPage, 'Title', 'Swimming lesson')
  await pressButton(ownerPage, 'Save')

  await expect(findText(coparentPage, 'Swimming lesson')).toBeVisible()
})
