import type { CalendarDay } from '../entries/dayEntries'
import type { Home } from '@/api/schema'
import type { DateString } from '@/utils/dates'
import { getMonthEnd, getMonthStart, type MonthIndex } from '@/utils/months'

const WEEK_LENGTH = 7

export function splitIntoWeeks(days: CalendarDay[]): CalendarDay[][] {
  return Array.from({ length: days.length / WEEK_LENGTH }, (_, index) =>
    days.slice(index * WEEK_LENGTH, (index + 1) * WEEK_LENGTH)
  )
}

export function listHomes(day: CalendarDay | undefined): Home[] {
  return (day?.nights ?? []).map((night) => night.home).sort()
}

/** The date to select when `month` opens: today in the current month, otherwise the first. */
export function getDefaultDate(month: MonthIndex, today: DateString): DateString {
  const monthStart = getMonthStart(month)
  return today >= monthStart && today <= getMonthEnd(month) ? today : monthStart
}

interface NightCounts extends Record<Home, number> {
  childIds: string[]
}

/** Children with the same two counts share an item. A child without nights has none. */
export function countNights(days: CalendarDay[], childIds: string[]): NightCounts[] {
  const nights = days.flatMap((day) => day.nights)
  const groups: NightCounts[] = []
  for (const childId of childIds) {
    const countAt = (home: Home) =>
      nights.filter((night) => night.home === home && night.childIds.includes(childId)).length
    const counts = { A: countAt('A'), B: countAt('B') }
    const group = groups.find(({ A, B }) => A === counts.A && B === counts.B)
    if (group) group.childIds.push(childId)
    else if (counts.A + counts.B > 0) groups.push({ ...counts, childIds: [childId] })
  }
  return groups
}
