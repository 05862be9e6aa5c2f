import { createFamily } from '../../mobile/test/requestApi'
import { createRecord, listItems } from '../../mobile/test/testApi'
import { fillField, findButton, findText, pickDate, pressButton } from '../support/actions'
import { expect, test } from '../support/fixtures'

const YEAR = new Date().getFullYear() + 1
const AUGUST_DATES = { startDate: `${YEAR}-08-01`, endDate: `${YEAR}-08-07` }

test('acceptance check 6: an approved holiday request becomes an all-day event', async ({ openApp }) => {
  const { owner, coparent } = await createFamily()
  const [ownerPage, coparentPage] = await Promise.all([openApp(owner), openApp(coparent)])

  await pressButton(coparentPage, 'Requests')
  await pressButton(coparentPage, 'Ask for a holiday')
  await pickDate(coparentPage, 'First day', AUGUST_DATES.startDate)
  await pickDate(coparentPage, 'Last day', AUGUST_DATES.endDate)
  await fillField(coparentPage, 'Destination (optional)', 'Whitby')
  await pressButton(coparentPage, 'Send')

  await pressButton(ownerPage, /Sam asked for a holiday/)
  await fillField(ownerPage, 'Add a note (optional)', 'Have a lovely time.')
  await pressButton(ownerPage, 'Approve')

  await pressButton(coparentPage, /Whitby.*Approved/)
  await expect(findText(coparentPage, 'Have a lovely time.')).toBeVisible()
  expect(await listItems(coparent, '/events')).toMatchObject([{ allDay: true, ...AUGUST_DATES }])
})

test('acceptance check 7: the requester can withdraw but not respond', async ({ openApp }) => {
  const { coparent, childIds } = await createFamily()
  await createRecord(coparent, '/holiday-requests', { ...AUGUST_DATES, childIds })
  const page = await openApp(coparent)

  await pressButton(page, /You asked for a holiday/)

  await expect(findButton(page, 'Withdraw')).toBeVisible()
  await expect(page.getByRole('button', { name: /Approve|Decline/ })).toHaveCount(0)
})
