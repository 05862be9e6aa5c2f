import { getOccurrenceKey, type Calendar } from '@/api/calendar'
import type { BirthdayRead, HandoverRead, NightRead, PublicHolidayRead } from '@/api/schema'
import type { Occurrence } from '@/sync/occurrenceOverlay'
import { addDaysToDate, countDaysBetween, toDateString, type DateString } from '@/utils/dates'
import { getFirstDate, getLastDate, getStartTime } from '@/utils/eventTiming'

export type DayEntry = { key: string; startTime: number } & (
  | { kind: 'event'; occurrence: Occurrence }
  | { kind: 'handover'; handover: HandoverRead }
  | { kind: 'birthday'; birthday: BirthdayRead }
)

export interface CalendarDay {
  date: DateString
  /** Two items if siblings are in different homes. */
  nights: NightRead[]
  publicHolidays: PublicHolidayRead[]
  /** Ordered by start. An event is an entry of every day that it covers. */
  entries: DayEntry[]
}

/** An event without children concerns the whole family, so it stays. */
export function filterByChild(calendar: Calendar, childId: string | undefined): Calendar {
  if (childId === undefined) return calendar
  const concernsChild = ({ childIds }: { childIds: string[] }) => childIds.length === 0 || childIds.includes(childId)
  return {
    ...calendar,
    occurrences: calendar.occurrences.filter(concernsChild),
    handovers: calendar.handovers.filter(concernsChild),
    nights: calendar.nights.filter(concernsChild).map((night) => ({ ...night, childIds: [childId] })),
    birthdays: calendar.birthdays.filter((birthday) => birthday.childId === childId),
  }
}

/** Returns one item for every date of the inclusive range. */
export function groupByDay(calendar: Calendar, startDate: DateString, endDate: DateString): CalendarDay[] {
  const days = Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index): CalendarDay => {
    return { date: addDaysToDate(startDate, index), nights: [], publicHolidays: [], entries: [] }
  })
  const daysByDate = new Map(days.map((day) => [day.date, day]))

  for (const night of calendar.nights) daysByDate.get(night.date)?.nights.push(night)
  for (const holiday of calendar.publicHolidays) daysByDate.get(holiday.date)?.publicHolidays.push(holiday)
  for (const birthday of calendar.birthdays) {
    daysByDate.get(birthday.date)?.entries.push({ kind: 'birthday', key: birthday.childId, startTime: 0, birthday })
  }
  for (const handover of calendar.handovers) {
    const startTime = Date.parse(handover.handoverAt)
    const key = `${handover.date}/${handover.childIds.join()}`
    daysByDate.get(toDateString(new Date(startTime)))?.entries.push({ kind: 'handover', key, startTime, handover })
  }
  for (const occurrence of calendar.occurrences) {
    const key = getOccurrenceKey(occurrence)
    const [firstDate, lastDate] = [getFirstDate(occurrence), getLastDate(occurrence)]
    for (const day of days.filter(({ date }) => date >= firstDate && date <= lastDate)) {
      day.entries.push({ kind: 'event', key, startTime: getStartTime(occurrence), occurrence })
    }
  }

  for (const day of days) day.entries.sort((first, second) => first.startTime - second.startTime)
  return days
}
