import { screen } from '@testing-library/react-native'

import { formatDate } from '@/utils/formatDates'
import { fillField, openTab, pickDate, pressButton, pressControl, waitUntilAbsent } from '@test/actions'
import type { FakeServices } from '@test/fakeServices'
import { renderApp, waitUntilSynced } from '@test/renderApp'
import { agreePattern, createFamily, getDateFromMonday, getHomeLetters, type TestFamily } from '@test/requestApi'
import { addGuardian, createOwner, createRecord, listItems } from '@test/testApi'

async function submitForm(services: FakeServices, label = 'Send') {
  await pressButton(label)
  await waitUntilAbsent(label)
  await waitUntilSynced(services)
}

async function getPendingRequest({ owner }: TestFamily) {
  const [request] = await listItems(owner, '/schedule-requests')
  expect(request.status).toBe('pending')
  return request
}

describe('the pattern editor', () => {
  it('proposes an adjusted template with one handover at school', async () => {
    const family = await createFamily()
    const services = await renderApp({ signedInAs: family.owner })
    await pressButton(/Set the home schedule/)

    await pressControl('radio', '4-3')
    await pressButton('Swap homes')
    await pressButton('Add a week')
    await pressButton('Week 2, Sunday: Maple Road')
    await pressButton('Set a different time or a place')
    await pressButton(`${formatDate(getDateFromMonday(4), 'weekdayShort')} · to Maple Road`)
    await pickDate('Time', '15:30')
    await fillField('Place (optional)', 'School')
    await submitForm(services)

    expect(await getPendingRequest(family)).toMatchObject({
      homeSequence: 'BBBBAAABBBBAAB',
      startDate: getDateFromMonday(0),
      handoverOverrides: [{ dayIndex: 4, time: '15:30', location: 'School' }],
    })
  })

  it('omits the details of a handover that a later edit removes', async () => {
    const family = await createFamily()
    const services = await renderApp({ signedInAs: family.owner })
    await pressButton(/Set the home schedule/)
    await pressControl('radio', '4-3')
    await pressButton('Set a different time or a place')
    await pressButton(/^Fri.* to Harbour View/)
    await screen.findByText('Every Friday')

    await pressButton('Friday: Harbour View')
    await screen.findByText(/these details won't be used/)
    await submitForm(services)

    expect(await getPendingRequest(family)).toMatchObject({ homeSequence: 'AAAAABB', handoverOverrides: [] })
  })

  it('applies the pattern at once without a co-parent', async () => {
    const owner = await createOwner()
    await createRecord(owner, '/children', { name: 'Mia' })
    const services = await renderApp({ signedInAs: owner })
    await pressButton(/Set the home schedule/)

    await submitForm(services, 'Save')

    expect(await screen.findByText(/Mia (is at|goes to) Maple Road/)).toBeOnTheScreen()
  })

  it('asks for a child first', async () => {
    await renderApp({ signedInAs: await createOwner() })

    await pressButton(/Set the home schedule/)

    expect(await screen.findByText('Add a child first')).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'Home schedule' })).toBeOnTheScreen()
  })
})

describe('the overview', () => {
  async function openOverview(family: TestFamily) {
    const services = await renderApp({ signedInAs: family.coparent })
    await openTab('Calendar')
    await pressButton('Calendar options')
    await pressButton('Home schedule')
    return services
  }

  it("states each home's nights in the year", async () => {
    const family = await createFamily()
    await agreePattern(family, 'AAAAAAA', { startDate: '2020-01-06' })

    await openOverview(family)

    expect(await screen.findByText(/Maple Road · 36[56] nights/)).toBeOnTheScreen()
  })

  it('omits the night counts until there is a schedule', async () => {
    await openOverview(await createFamily())

    await screen.findByText('No home schedule yet')

    expect(screen.queryByText('Nights in each home')).not.toBeOnTheScreen()
  })

  it('names the next date of a fortnightly handover with its own details', async () => {
    const family = await createFamily()
    const handoverOverrides = [{ dayIndex: 0, time: '15:30', location: 'School' }]
    await agreePattern(family, 'AAAAAAABBBBBBB', { startDate: getDateFromMonday(-7), handoverOverrides })

    await openOverview(family)

    const expectedDate = formatDate(getDateFromMonday(7), 'short')
    expect(await screen.findByText(`Every other Monday, from ${expectedDate}`)).toBeOnTheScreen()
  })

  it('prefills a change that continues the current cycle', async () => {
    const family = await createFamily()
    await agreePattern(family, 'AAAAAAABBBBBBB')
    const services = await openOverview(family)

    await pressButton('Propose a change')
    await submitForm(services)

    expect(await getPendingRequest(family)).toMatchObject({
      homeSequence: 'BBBBBBBAAAAAAA',
      startDate: getDateFromMonday(7),
    })
  })
})

describe('swaps', () => {
  const NEXT_WEDNESDAY = getDateFromMonday(9)
  let family: TestFamily

  beforeEach(async () => {
    family = await createFamily(['Mia', 'Leo'])
    await agreePattern(family, 'AAAABBB', { handoverOverrides: [{ dayIndex: 4, time: '15:30', location: 'School' }] })
  })

  function requestSwap() {
    const nights = [{ date: NEXT_WEDNESDAY, home: 'B' }]
    return createRecord(family.coparent, '/schedule-requests', { kind: 'swap', childIds: family.childIds, nights })
  }

  async function openNextMonthInSwapForm() {
    const services = await renderApp({ signedInAs: family.coparent })
    await pressButton('Requests')
    await pressButton('New request')
    await pressButton('Ask to swap')
    await pressButton('Next month')
    return services
  }

  it('asks for the selected night', async () => {
    const services = await openNextMonthInSwapForm()

    await pressControl('checkbox', /^Wednesday.*: Maple Road/)
    await submitForm(services)

    expect(await getPendingRequest(family)).toMatchObject({ nights: [{ home: 'B' }], childIds: family.childIds })
  })

  it("changes only a handover's time", async () => {
    const services = await openNextMonthInSwapForm()

    await pressButton("Change a handover's time or place")
    await pressButton(/^Fri.* to Harbour View/)
    await pickDate('Time', '16:45')
    await submitForm(services)

    expect(await getPendingRequest(family)).toMatchObject({
      nights: [],
      handoverOverrides: [{ time: '16:45', location: 'School' }],
    })
  })

  it('requires a change', async () => {
    await openNextMonthInSwapForm()

    await pressButton('Send')

    expect(await screen.findByText('Choose at least one night, or change a handover.')).toBeOnTheScreen()
  })

  it('shows before, after and the effect, also once approved', async () => {
    await requestSwap()
    const services = await renderApp({ signedInAs: family.owner })
    await pressButton(/Sam asked to swap/)

    await pressButton('Approve')
    await screen.findByText(/You approved/)
    await waitUntilSynced(services)

    const dates = formatDate(NEXT_WEDNESDAY, 'weekdayShort')
    expect(screen.getByLabelText(`${dates}: from Maple Road to Harbour View`)).toBeOnTheScreen()
    expect(screen.getByText('Harbour View · 1 more night')).toBeOnTheScreen()
  })

  it('declines and opens a prefilled request to suggest other dates', async () => {
    await requestSwap()
    const services = await renderApp({ signedInAs: family.owner })
    await pressButton(/Sam asked to swap/)

    await pressButton('Suggest other dates')
    await pressButton('Decline and suggest')
    await submitForm(services)

    expect(await listItems(family.owner, '/schedule-requests')).toMatchObject([
      { status: 'pending', requesterId: family.owner.userId, nights: [{ date: NEXT_WEDNESDAY, home: 'B' }] },
      { status: 'declined', requesterId: family.coparent.userId },
      { kind: 'pattern' },
    ])
  })
})

it("restores each sibling's nights after a holiday's event is deleted", async () => {
  const owner = await createOwner()
  const [startDate, endDate] = [getDateFromMonday(0), getDateFromMonday(7)]
  const childIds: string[] = []
  for (const homeSequence of ['AAAABBB', 'BBBBAAA']) {
    const { id } = await createRecord(owner, '/children', { name: `Child ${childIds.length}` })
    const pattern = { kind: 'pattern', homeSequence, startDate, handoverTime: '17:00', childIds: [id] }
    await createRecord(owner, '/schedule-requests', pattern)
    childIds.push(id)
  }
  await createRecord(owner, '/holiday-requests', { startDate, endDate, childIds, destination: 'Whitby' })
  const services = await renderApp({ signedInAs: owner })
  await pressButton(/Holiday: Whitby/)
  await pressButton('Delete event')
  await pressButton('Delete')

  await pressButton('Ask to restore the nights')
  await screen.findByText('Harbour View · 4 more nights')
  await pressButton('Save')
  await screen.findByText('Harbour View · 3 more nights')
  await submitForm(services, 'Save')

  const letters = await Promise.all(childIds.map((id) => getHomeLetters(owner, id, startDate, getDateFromMonday(6))))
  expect(letters).toEqual(['AAAABBB', 'BBBBAAA'])
})

it("shows a guardian each sibling's home on Today", async () => {
  const family = await createFamily(['Mia', 'Leo'])
  await agreePattern(family, 'AAAAAAA', { childIds: [family.childIds[0]] })
  await agreePattern(family, 'BBBBBBB', { childIds: [family.childIds[1]] })

  await renderApp({ signedInAs: await addGuardian(family.owner) })

  expect(await screen.findByText('Mia is at Maple Road')).toBeOnTheScreen()
  expect(screen.getByText('Leo is at Harbour View')).toBeOnTheScreen()
})
