import { agreePattern, createFamily, getDateFromMonday } from '../../mobile/test/requestApi'
import { createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { findText, pickDate, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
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
