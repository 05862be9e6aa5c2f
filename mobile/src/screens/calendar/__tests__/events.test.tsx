import { screen, waitFor } from '@testing-library/react-native'

import { buildTiming, getDate, goToDate, monday, openCalendar } from './calendarActions'
import { fillField, pickDate, pressButton, waitUntilAbsent } from '@test/actions'
import { createEvent, fetchCalendar } from '@test/calendar'
import type { FakeServices } from '@test/fakeServices'
import { restartApp, setOnline, waitUntilCached, waitUntilSynced } from '@test/renderApp'
import { createOwner, createRecord, listItems, type TestUser } from '@test/testApi'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

async function listOccurrenceValues(field: string) {
  const { occurrences } = await fetchCalendar(owner, monday, getDate(20))
  return occurrences.map((occurrence: Record<string, unknown>) => occurrence[field])
}

async function waitUntilSaved(services: FakeServices) {
  await waitUntilAbsent('Save')
  await waitUntilSynced(services)
}

describe('a new event', () => {
  it('keeps its length when the start time changes', async () => {
    const services = await openCalendar(owner)
    await pressButton('Add an event')
    await fillField('Title', 'Dentist')

    await pickDate('Start time', '15:45')
    await pressButton('Save')
    await waitUntilSaved(services)

    expect(await listOccurrenceValues('endAt')).toEqual([buildTiming(0).endAt])
  })

  it('must end after it starts', async () => {
    await openCalendar(owner)
    await pressButton('Add an event')
    await fillField('Title', 'Dentist')

    await pickDate('End time', '08:00')
    await pressButton('Save')

    expect(await screen.findByText('The end needs to be after the start.')).toBeOnTheScreen()
  })

  it('shows Pending while offline, survives a restart and arrives once', async () => {
    await createEvent(owner, buildTiming(14))
    const services = await openCalendar(owner)
    await waitUntilCached(services, 'Swimming')
    await setOnline(services, false)
    await pressButton('Add an event')
    await fillField('Title', 'Dentist')
    await pressButton('Save')
    await waitUntilAbsent('Save')

    await restartApp(services)
    await goToDate(monday)
    expect((await screen.findAllByRole('button', { name: /Dentist/ })).at(-1)).toHaveTextContent(/Pending/)
    await setOnline(services, true)
    await waitUntilSynced(services)

    expect(await listOccurrenceValues('title')).toEqual(['Dentist', 'Swimming'])
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen()
  })
})

describe('the second week of a series', () => {
  let services: FakeServices

  beforeEach(async () => {
    await createEvent(owner, { ...buildTiming(0), repeat: 'weekly' })
    services = await openCalendar(owner, getDate(7))
    await pressButton(/Swimming/)
  })

  async function moveToTuesday(answer: string) {
    await pressButton('Edit event')
    await pickDate('Starts', getDate(8))
    await pressButton('Save')
    await pressButton(answer)
    await waitUntilSaved(services)
  }

  const listStarts = (...dayOffsets: number[]) => dayOffsets.map((dayOffset) => buildTiming(dayOffset).startAt)

  it('moves alone', async () => {
    await moveToTuesday('This event only')

    expect(await listOccurrenceValues('startAt')).toEqual(listStarts(0, 8, 14))
  })

  it('moves the whole series by the same offset', async () => {
    await moveToTuesday('The whole series')

    expect(await listOccurrenceValues('startAt')).toEqual(listStarts(1, 8, 15))
    expect(screen.getByText('Every Tuesday')).toBeOnTheScreen()
  })

  it('is deleted alone, and Undo restores it', async () => {
    await pressButton('Delete event')
    await pressButton('This event only')
    await waitFor(async () => expect(await listOccurrenceValues('weekIndex')).toEqual([0, 2]))

    await pressButton('Undo')

    await waitFor(async () => expect(await listOccurrenceValues('weekIndex')).toEqual([0, 1, 2]))
  })

  it('deletes the whole series after a confirmation', async () => {
    await pressButton('Delete event')
    await pressButton('The whole series')
    await pressButton('Delete')

    await waitFor(async () => expect(await listItems(owner, '/events')).toEqual([]))
  })
})

it("offers to restore the nights after a holiday's event is deleted", async () => {
  const child = await createRecord(owner, '/children', { name: 'Mia' })
  await createRecord(owner, '/holiday-requests', {
    startDate: monday,
    endDate: getDate(3),
    childIds: [child.id],
    destination: 'Bath',
  })
  await openCalendar(owner)
  await pressButton(/Holiday: Bath/)

  await pressButton('Delete event')
  await pressButton('Delete')

  expect(await screen.findByRole('button', { name: 'Ask to restore the nights' })).toBeOnTheScreen()
})
