import { screen } from '@testing-library/react-native'

import { fillField, pickDate, pressButton, pressControl, waitUntilAbsent } from '@test/actions'
import { renderApp, restartApp, setOnline, waitUntilCached, waitUntilSynced } from '@test/renderApp'
import { agreeRequest, createFamily, type TestFamily } from '@test/requestApi'
import { addGuardian, createRecord, listItems, type TestUser } from '@test/testApi'

const YEAR = new Date().getFullYear() + 1
const AUGUST_DATES = { startDate: `${YEAR}-08-01`, endDate: `${YEAR}-08-07` }

let family: TestFamily

beforeEach(async () => {
  family = await createFamily()
})

function requestHoliday(fields = {}) {
  const values = { ...AUGUST_DATES, childIds: family.childIds, destination: 'Whitby', ...fields }
  return createRecord(family.coparent, '/holiday-requests', values)
}

async function openRequests(user: TestUser) {
  const services = await renderApp({ signedInAs: user })
  await pressButton('Requests')
  return services
}

async function fillHolidayForm() {
  await pressButton('New request')
  await pressButton('Ask for a holiday')
  await pickDate('First day', AUGUST_DATES.startDate)
  await pickDate('Last day', AUGUST_DATES.endDate)
}

it('acceptance check 6: an approved holiday request becomes an all-day event', async () => {
  const coparentServices = await openRequests(family.coparent)
  await screen.findByText('No requests yet')
  await fillHolidayForm()
  await pressButton('Send')
  await waitUntilAbsent('Send')
  await waitUntilSynced(coparentServices)
  await screen.unmount()

  const ownerServices = await renderApp({ signedInAs: family.owner })
  await pressButton(/Sam asked for a holiday/)
  await pressButton('Approve')
  await screen.findByText(/You approved/)
  await waitUntilSynced(ownerServices)

  expect(await listItems(family.owner, '/holiday-requests')).toMatchObject([{ status: 'approved' }])
  expect(await listItems(family.owner, '/events')).toMatchObject([{ allDay: true, ...AUGUST_DATES }])
})

it('acceptance check 7: the requester can withdraw but not respond', async () => {
  await requestHoliday()

  await openRequests(family.coparent)

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Approve|Decline/ })).not.toBeOnTheScreen()
})

it('groups requests by status', async () => {
  const [approved, declined, withdrawn] = await Promise.all([1, 2, 3, 4].map(() => requestHoliday()))
  await family.owner.api.post(`/holiday-requests/${approved.id}/approve`)
  await family.owner.api.post(`/holiday-requests/${declined.id}/decline`)
  await family.coparent.api.post(`/holiday-requests/${withdrawn.id}/withdraw`)

  await openRequests(family.owner)

  expect(await screen.findAllByRole('heading', { name: /^(Pending|Approved|Declined|Withdrawn)$/ })).toHaveLength(4)
})

it('sends the note with a decline', async () => {
  await requestHoliday()
  const services = await openRequests(family.owner)

  await fillField('Add a note (optional)', 'That is the week of the wedding.')
  await pressButton('Decline')
  await screen.findByRole('heading', { name: 'Declined' })
  await waitUntilSynced(services)

  expect(await listItems(family.owner, '/holiday-requests')).toMatchObject([
    { status: 'declined', responseNote: 'That is the week of the wedding.' },
  ])
})

it('warns in the form about an overlap with an approved holiday', async () => {
  await agreeRequest(family, '/holiday-requests', { startDate: `${YEAR}-08-05`, endDate: `${YEAR}-08-12` })
  await openRequests(family.coparent)

  await fillHolidayForm()

  expect(await screen.findByText(/Overlaps an approved holiday on 5 Aug.*still send it/)).toBeOnTheScreen()
})

it('requires a child in the form', async () => {
  await openRequests(family.coparent)
  await fillHolidayForm()

  await pressControl('checkbox', 'Mia')
  await pressButton('Send')

  expect(await screen.findByText('Please choose at least one child.')).toBeOnTheScreen()
})

it('sends a request and its withdrawal that were queued before a restart', async () => {
  const services = await openRequests(family.coparent)
  await waitUntilCached(services, '/schedule-requests')
  await setOnline(services, false)
  await fillHolidayForm()
  await pressButton('Send')
  await screen.findByText('Waiting to send')
  await pressButton('Withdraw')
  await pressButton('Withdraw request')
  await screen.findByRole('heading', { name: 'Withdrawn' })

  await restartApp(services)
  await setOnline(services, true)
  await waitUntilSynced(services)

  expect(await listItems(family.owner, '/holiday-requests')).toMatchObject([{ status: 'withdrawn' }])
})

it('marks a queued approval as waiting to send, not as pending', async () => {
  await requestHoliday()
  const services = await openRequests(family.owner)
  await screen.findByRole('button', { name: 'Approve' })
  await setOnline(services, false)

  await pressButton('Approve')

  expect(await screen.findByRole('button', { name: /Sam asked.*Waiting to send/ })).toBeOnTheScreen()
})

it('explains an offline approval of a request that was withdrawn meanwhile', async () => {
  const request = await requestHoliday()
  const services = await openRequests(family.owner)
  await screen.findByRole('button', { name: 'Approve' })
  await setOnline(services, false)
  await pressButton('Approve')
  await family.coparent.api.post(`/holiday-requests/${request.id}/withdraw`)

  await setOnline(services, true)
  await screen.findByRole('heading', { name: 'Withdrawn' })
  await pressButton("1 change wasn't sent")

  expect(await screen.findByText('This request has already been answered or withdrawn.')).toBeOnTheScreen()
})

it('shows a guardian no requests', async () => {
  await requestHoliday()

  await renderApp({ signedInAs: await addGuardian(family.owner) })
  await screen.findByText('Go to')

  expect(screen.queryByText(/Requests|asked for a holiday/)).not.toBeOnTheScreen()
})

it('shows a holiday request without children', async () => {
  await requestHoliday({ childIds: [] })
  await renderApp({ signedInAs: family.owner })

  await pressButton(/Sam asked for a holiday/)

  expect(await screen.findByText('7 days')).toBeOnTheScreen()
})
