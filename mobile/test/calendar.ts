import { createRecord, type TestUser } from './testApi'

/** Tuesdays at 16:00 in Europe/London. */
export const SWIMMING = { title: 'Swimming', startAt: '2027-03-02T16:00:00Z', endAt: '2027-03-02T16:45:00Z' }

export function createEvent(user: TestUser, fields: object = {}) {
  return createRecord(user, '/events', { ...SWIMMING, ...fields })
}

export async function fetchCalendar(user: TestUser, startDate = '2027-03-01', endDate = '2027-03-21') {
  return (await user.api.get('/calendar', { params: { startDate, endDate } })).data
}

/** It applies at once while the family has no co-parent. */
export function createPattern(user: TestUser, childIds: string[], homeSequence = 'AAAABBB', startDate = '2027-03-01') {
  return createRecord(user, '/schedule-requests', {
    kind: 'pattern',
    homeSequence,
    startDate,
    handoverTime: '17:30',
    childIds,
  })
}
