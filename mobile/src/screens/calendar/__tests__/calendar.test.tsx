import { screen } from '@testing-library/react-native'

import { buildTiming, findDayCell, getDate, monday, openCalendar } from './calendarActions'
import { addDaysToDate, getToday } from '@/utils/dates'
import { pressButton, pressControl, waitUntilAbsent } from '@test/actions'
import { createEvent, createPattern } from '@test/calendar'
import { renderApp } from '@test/renderApp'
import { addGuardian, createOwner, createRecord, type TestUser } from '@test/testApi'

let owner: TestUser
let miaId: string
let leoId: string

beforeEach(async () => {
  owner = await createOwner()
  miaId = (await createRecord(owner, '/children', { name: 'Mia', birthDate: `2020${getDate(2).slice(4)}` })).id
  leoId = (await createRecord(owner, '/children', { name: 'Leo' })).id
})

it('acceptance check 12: 25 December shows a Christmas Day chip in Great Britain', async () => {
  const year = getToday().slice(0, 4)

  await openCalendar(owner, `${year}-12-10`)

  expect(await findDayCell(`${year}-12-25`, ', Christmas Day')).toHaveTextContent(/Christmas Day/)
})

it("puts a home's initials on the first night of its run", async () => {
  await createPattern(owner, [miaId, leoId], 'AAAABBB', monday)

  await openCalendar(owner)

  expect(await findDayCell(getDate(4), ', Night at Harbour View')).toHaveTextContent(/HV/)
  expect(await findDayCell(getDate(5), ', Night at Harbour View')).not.toHaveTextContent(/HV/)
})

it("labels a day with its date, its night's home and its entries", async () => {
  await createPattern(owner, [miaId, leoId], 'AAAABBB', monday)
  await createEvent(owner, buildTiming(4))

  await openCalendar(owner)

  expect(
    await findDayCell(getDate(4), '.*, Night at Harbour View, Swimming, Handover to Harbour View')
  ).toBeOnTheScreen()
})

it('names both homes on a night that siblings spend apart', async () => {
  await createPattern(owner, [miaId], 'AAAABBB', monday)
  await createPattern(owner, [leoId], 'AAAAAAB', monday)

  await openCalendar(owner, getDate(4))

  expect(await screen.findByText('Mia at Harbour View')).toBeOnTheScreen()
  expect(screen.getByText('Leo at Maple Road')).toBeOnTheScreen()
})

it("counts each home's nights in the month", async () => {
  const nights = [0, 1, 2].map((dayOffset) => ({ date: getDate(dayOffset), home: dayOffset === 2 ? 'B' : 'A' }))
  await createRecord(owner, '/schedule-requests', { kind: 'swap', nights, childIds: [miaId, leoId] })

  await openCalendar(owner)

  expect(await screen.findByText('Maple Road · 2 nights')).toBeOnTheScreen()
  expect(screen.getByText('Harbour View · 1 night')).toBeOnTheScreen()
})

it('lists birthdays and handovers in the agenda', async () => {
  await createPattern(owner, [miaId], 'AAAABBB', monday)
  await openCalendar(owner)

  await pressControl('radio', 'Agenda')

  expect(await screen.findByText(/^Mia turns \d+$/)).toBeOnTheScreen()
  expect(screen.getAllByText('Handover to Harbour View')[0]).toBeOnTheScreen()
})

it("hides a sibling's events when filtered by child", async () => {
  await createEvent(owner, { ...buildTiming(14), childIds: [miaId] })
  await createEvent(owner, { ...buildTiming(14), title: 'Picnic' })
  await openCalendar(owner, getDate(14))
  await screen.findByText('Swimming')

  await pressButton('Calendar options')
  await pressControl('radio', 'Leo')

  await waitUntilAbsent('Swimming')
  expect(screen.getByText('Picnic')).toBeOnTheScreen()
})

it('has no editing controls for a guardian who may only view', async () => {
  await createEvent(owner, buildTiming(0))
  await openCalendar(await addGuardian(owner))
  expect(screen.queryByRole('button', { name: /Add an event|Requests/ })).not.toBeOnTheScreen()

  await pressButton(/Swimming/)
  await screen.findByText('Added by Alex')

  expect(screen.queryByRole('button', { name: /Edit event|Delete event/ })).not.toBeOnTheScreen()
})

it('names no author for the event of an agreed holiday', async () => {
  const holiday = { startDate: monday, endDate: monday, childIds: [miaId], destination: 'Whitby' }
  await createRecord(owner, '/holiday-requests', holiday)
  await openCalendar(owner)

  await pressButton(/^Holiday: Whitby/)
  await screen.findByText(/This is an agreed holiday/)

  expect(screen.queryByText(/^Added by/)).not.toBeOnTheScreen()
})

it('lists the next 7 days on Today, with an event of several days once', async () => {
  const createAllDayEvent = (title: string, firstOffset: number, lastOffset: number) =>
    createEvent(owner, {
      title,
      allDay: true,
      startDate: addDaysToDate(getToday(), firstOffset),
      endDate: addDaysToDate(getToday(), lastOffset),
    })
  await createAllDayEvent('Camp', 6, 9)
  await createAllDayEvent('Concert', 8, 8)

  await renderApp({ signedInAs: owner })

  expect(await screen.findAllByText('Camp')).toHaveLength(1)
  expect(screen.queryByText('Concert')).not.toBeOnTheScreen()
})
