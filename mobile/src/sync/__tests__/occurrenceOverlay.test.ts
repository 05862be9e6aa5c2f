/** The overlay must predict what the server stores, so each write is applied to both and the results compared. */
import { randomUUID } from 'node:crypto'

import { applyEventWrites, type Occurrence } from '../occurrenceOverlay'
import type { QueuedWrite } from '../types'
import { getEndTime, getStartTime } from '@/utils/eventTiming'
import { createEvent, fetchCalendar, SWIMMING } from '@test/calendar'
import { createOwner, patchRecord, type TestUser } from '@test/testApi'

const HORIZON = '2027-04-30'
const WEDNESDAY_IN_SUMMER_TIME = { allDay: false, startAt: '2027-03-31T16:00:00Z', endAt: '2027-03-31T17:00:00Z' }
const ALL_DAY = { allDay: true, startDate: '2027-03-30', endDate: '2027-03-31', startAt: null, endAt: null }

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

async function fetchOccurrences(): Promise<Occurrence[]> {
  return (await fetchCalendar(owner, '2027-03-01', HORIZON)).occurrences
}

function summarizeOccurrences(occurrences: Occurrence[]) {
  return occurrences
    .map((item) => [item.weekIndex, item.occurrenceDate, item.title, getStartTime(item), getEndTime(item)] as const)
    .sort((first, second) => first[0] - second[0])
}

async function expectPrediction(request: Pick<QueuedWrite, 'action' | 'method' | 'path' | 'recordId' | 'body'>) {
  const write = { ...request, status: 'pending', sequence: 1 } as QueuedWrite
  const before = await fetchOccurrences()
  await owner.api.request({
    method: write.method,
    url: write.path,
    data: { ...write.body, updatedAt: new Date().toISOString() },
  })
  const after = await fetchOccurrences()

  expect(summarizeOccurrences(after)).not.toEqual(summarizeOccurrences(before))
  expect(summarizeOccurrences(applyEventWrites(before, [write], HORIZON))).toEqual(summarizeOccurrences(after))
  expect(summarizeOccurrences(applyEventWrites(after, [write], HORIZON))).toEqual(summarizeOccurrences(after))
}

it.each([
  ['without an end', null],
  ['with an end', '2027-04-06'],
])('predicts a new series %s', async (_name, repeatUntil) => {
  const id = randomUUID()
  const body = { ...SWIMMING, id, allDay: false, repeat: 'weekly', repeatUntil }

  await expectPrediction({ action: 'create', method: 'POST', path: '/events', recordId: id, body })
})

it('predicts a single event that becomes weekly', async () => {
  const { id } = await createEvent(owner)

  await expectPrediction({
    action: 'update',
    method: 'PATCH',
    path: `/events/${id}`,
    recordId: id,
    body: { repeat: 'weekly' },
  })
})

describe('a series with a changed and a deleted week', () => {
  let recordId: string

  beforeEach(async () => {
    recordId = (await createEvent(owner, { repeat: 'weekly', repeatUntil: '2027-04-15' })).id
    const moved = { title: 'Gala', startAt: '2027-03-11T10:00:00Z', endAt: '2027-03-11T12:00:00Z' }
    await patchRecord(owner, `/events/${recordId}/occurrences/2027-03-09`, moved)
    await owner.api.delete(`/events/${recordId}/occurrences/2027-04-13`)
  })

  it.each([
    ['a new title', { title: 'Diving', weekIndex: 0 }],
    ['a new title given from the changed week', { title: 'Diving', weekIndex: 1 }],
    ['a move from a week in summer time', { ...WEDNESDAY_IN_SUMMER_TIME, weekIndex: 4 }],
    [
      'a move from the changed week',
      { allDay: false, startAt: '2027-03-11T11:00:00Z', endAt: '2027-03-11T12:00:00Z', weekIndex: 1 },
    ],
    ['a change to all day', { ...ALL_DAY, weekIndex: 4 }],
    ['an earlier end', { repeatUntil: '2027-03-16' }],
    ['no end', { repeatUntil: null }],
    ['no repeat', { repeat: 'none', repeatUntil: null }],
  ])('predicts %s', async (_name, body) => {
    await expectPrediction({ action: 'update', method: 'PATCH', path: `/events/${recordId}`, recordId, body })
  })

  it.each([
    ['updateOccurrence', 'PATCH', WEDNESDAY_IN_SUMMER_TIME],
    ['deleteOccurrence', 'DELETE', undefined],
  ] as const)('predicts %s', async (action, method, body) => {
    await expectPrediction({ action, method, path: `/events/${recordId}/occurrences/2027-03-30`, recordId, body })
  })
})
