import { agreePattern, createFamily, getDateFromMonday } from '../../mobile/test/requestApi'
import { createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { findText, openTab, pickDate, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

test('requests of the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await pressButton(page, 'Requests')
  await findText(page, 'Approve').waitFor()
  await captureScreen(page, 'requests', { isMainScreen: true })
  await pressButton(page, /^Swap/)
  await captureScreen(page, 'request-approved-swap', { isMainScreen: true })
  await pressButton(page, 'Back')
  await pressButton(page, 'New request')
  await captureScreen(page, 'request-kinds')
  await pressButton(page, 'Ask for a holiday')
  await pickDate(page, 'First day', getDateFromMonday(27))
  await pickDate(page, 'Last day', getDateFromMonday(31))
  await captureScreen(page, 'holiday-request-form', { isMainScreen: true })
})

test('no requests, then one queued offline', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner)
  await pressButton(page, 'Requests')
  await findText(page, 'No requests yet').waitFor()
  await captureScreen(page, 'requests-empty')
  await page.context().setOffline(true)
  await pressButton(page, 'Ask for a holiday')
  await pressButton(page, 'Send')
  await captureScreen(page, 'requests-offline')
})

test('a request without a child', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await pressButton(page, 'Requests')
  await pressButton(page, 'Ask for a holiday')
  await captureScreen(page, 'request-needs-child')
})

test('requests loading, then failing to load', async ({ openApp }) => {
  const family = await createFamily()
  await agreePattern(family, 'AAAABBB')
  const page = await openApp(family.owner)
  const url = /\/holiday-requests/
  await captureLoadingAndError(page, 'requests', { url, openScreen: () => pressButton(page, 'Requests') })
  await captureLoadingAndError(page, 'request-detail', {
    url,
    async openScreen() {
      await openTab(page, 'Family')
      await pressButton(page, 'Activity')
      await pressButton(page, /approved/)
    },
  })
})

test("the user's own request with long text, and an answer that is not sent", async ({ openApp }) => {
  const { owner, coparent, childIds } = await createFamily(['Maximiliana', 'Bartholomew', 'Wilhelmina', 'Christopher'])
  const request = await createRecord(coparent, '/holiday-requests', {
    childIds,
    startDate: getDateFromMonday(30),
    endDate: getDateFromMonday(52),
    destination: 'Grandma and Grandad in Ashby-de-la-Zouch',
  })
  const coparentPage = await openApp(coparent)
  await pressButton(coparentPage, /You asked for a holiday/)
  await captureScreen(coparentPage, 'request-own-extremes', { isMainScreen: true })

  const page = await openApp(owner)
  await pressButton(page, 'Requests')
  await findText(page, 'Approve').waitFor()
  await page.context().setOffline(true)
  await pressButton(page, 'Approve')
  await captureScreen(page, 'requests-answer-pending')
  await findText(page, 'Request approved').waitFor({ state: 'hidden' })
  await coparent.api.post(`/holiday-requests/${request.id}/withdraw`, {})
  await page.context().setOffline(false)
  await findText(page, 'Not sent').waitFor()
  await captureScreen(page, 'requests-not-sent')
})

test('pending pattern and swap', async ({ openApp }) => {
  const family = await createFamily(['Mia', 'Leo'])
  const { owner, coparent, childIds } = family
  const pattern = await agreePattern(family, 'AAAABBB')
  await createRecord(coparent, '/schedule-requests', {
    kind: 'swap',
    childIds,
    nights: [9, 10, 12].map((offset) => ({ date: getDateFromMonday(offset), home: offset < 11 ? 'B' : 'A' })),
    handoverOverrides: [{ date: getDateFromMonday(9), time: '15:30', location: 'School gate' }],
    note: 'I am away for work that Saturday.',
  })
  const { kind, handoverTime } = pattern
  const proposal = { kind, handoverTime, childIds, homeSequence: 'AABBAAABBAABBB', startDate: getDateFromMonday(28) }
  await createRecord(coparent, '/schedule-requests', proposal)

  const page = await openApp(owner)
  await pressButton(page, /Sam asked to swap/)
  await captureScreen(page, 'request-pending-swap', { isMainScreen: true })
  await pressButton(page, 'Back')
  await pressButton(page, /Sam proposed a home schedule/)
  await captureScreen(page, 'request-pending-pattern', { isMainScreen: true })
})
