/** Sets up families and requests on the test server, for Jest and Playwright. */
import { addDays, format, startOfISOWeek } from 'date-fns'

import { addCoparent, createOwner, createRecord, type TestUser } from './testApi'

export interface TestFamily {
  owner: TestUser
  coparent: TestUser
  childIds: string[]
}

export async function createFamily(childNames = ['Mia'], familyValues = {}): Promise<TestFamily> {
  const owner = await createOwner(familyValues)
  const childIds: string[] = []
  for (const name of childNames) childIds.push((await createRecord(owner, '/children', { name })).id)
  return { owner, coparent: await addCoparent(owner), childIds }
}

/** Returns the date `dayOffset` days after this week's Monday. */
export function getDateFromMonday(dayOffset: number): string {
  return format(addDays(startOfISOWeek(new Date()), dayOffset), 'yyyy-MM-dd')
}

/** The owner asks and the co-parent approves. */
export async function agreeRequest({ owner, coparent, childIds }: TestFamily, path: string, fields: object) {
  const request = await createRecord(owner, path, { childIds, ...fields })
  return (await coparent.api.post(`${path}/${request.id}/approve`)).data
}

/** By default the pattern starts on this week's Monday. */
export function agreePattern(family: TestFamily, homeSequence: string, fields = {}) {
  const values = { kind: 'pattern', homeSequence, startDate: getDateFromMonday(0), handoverTime: '17:30', ...fields }
  return agreeRequest(family, '/schedule-requests', values)
}

export async function getCalendar(user: TestUser, startDate: string, endDate: string) {
  return (await user.api.get('/calendar', { params: { startDate, endDate } })).data
}

/** Returns the home of each night, for example "AAB". */
export async function getHomeLetters(user: TestUser, childId: string, startDate: string, endDate: string) {
  const nights: { home: string; childIds: string[] }[] = (await getCalendar(user, startDate, endDate)).nights
  return nights.flatMap((night) => (night.childIds.includes(childId) ? night.home : [])).join('')
}
