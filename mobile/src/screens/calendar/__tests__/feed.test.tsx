import { screen } from '@testing-library/react-native'
import ICAL from 'ical.js'

import { buildTiming, getDate, monday } from './calendarActions'
import type { HandoverRead, OccurrenceRead } from '@/api/schema'
import { addDaysToDate, getToday } from '@/utils/dates'
import { openTab, pressButton } from '@test/actions'
import { createEvent, createPattern, fetchCalendar } from '@test/calendar'
import { renderApp } from '@test/renderApp'
import { createApi, createOwner, createRecord, patchRecord, type TestUser } from '@test/testApi'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

async function createLinkOnScreen(): Promise<string> {
  await renderApp({ signedInAs: owner })
  await openTab('Calendar')
  await pressButton('Calendar options')
  await pressButton('Calendar subscription')
  await pressButton('Create my link')
  return (await screen.findByText(/\.ics$/)).props.children
}

async function fetchStatusCode(url: string) {
  return (await createApi().get(url, { validateStatus: null })).status
}

it('shows a link that serves the calendar', async () => {
  expect(await fetchStatusCode(await createLinkOnScreen())).toBe(200)
})

it('turns the link off after a confirmation', async () => {
  const url = await createLinkOnScreen()

  await pressButton('Turn off the link')
  await screen.findByText('Turn off the link?')
  await pressButton('Turn off the link')
  await screen.findByText('Create my link')

  expect(await fetchStatusCode(url)).toBe(404)
})

it('parses in ical.js to the same occurrences and handovers as GET /calendar', async () => {
  const child = await createRecord(owner, '/children', { name: 'Mia' })
  await createPattern(owner, [child.id], 'AABBAAABBAABBB', monday)
  const series = await createEvent(owner, {
    ...buildTiming(0),
    repeat: 'weekly',
    title: `Tea, cake; \\\n${'🎂é'.repeat(40)}`,
  })
  await patchRecord(owner, `/events/${series.id}/occurrences/${getDate(7)}`, buildTiming(9))
  await owner.api.delete(`/events/${series.id}/occurrences/${getDate(14)}`)
  await createEvent(owner, { allDay: true, startDate: getDate(1), endDate: getDate(7) })
  const { occurrences, handovers } = await fetchCalendar(owner, getToday(), addDaysToDate(getToday(), 365))

  const feed = await createApi().get((await owner.api.post('/calendar-feed')).data.url)
  const parsedEvents = new ICAL.Component(ICAL.parse(feed.data))
    .getAllSubcomponents('vevent')
    .map((item) => new ICAL.Event(item))

  expect(parsedEvents.map((event) => [event.summary, `${event.startDate}`, `${event.endDate}`])).toEqual([
    ...occurrences.map((item: OccurrenceRead) => [
      item.title,
      item.startAt ?? item.startDate,
      item.endAt ?? addDaysToDate(item.endDate!, 1),
    ]),
    ...handovers.map((item: HandoverRead) => [
      expect.stringContaining('Handover: Mia'),
      item.handoverAt,
      expect.any(String),
    ]),
  ])
  expect(new Set(parsedEvents.map((event) => event.uid)).size).toBe(parsedEvents.length)
})
