import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** A calendar date, `YYYY-MM-DD`. It is never converted through UTC, and it sorts as a string. */
export type DateString = string

/** Returns local midnight of `date`. */
export function parseDate(date: DateString): Date {
  return parseISO(date)
}

/** Returns the date on the device's clock at `instant`. */
export function toDateString(instant: Date): DateString {
  return lightFormat(instant, 'yyyy-MM-dd')
}

export function getToday(): DateString {
  return toDateString(new Date())
}

export function addDaysToDate(date: DateString, dayCount: number): DateString {
  return toDateString(addDays(parseDate(date), dayCount))
}

export function countDaysBetween(startDate: DateString, endDate: DateString): number {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate))
}

/** In a common year, a birthday on 29 February falls on 28 February, as in the calendar. */
export function calculateAgeInMonths(birthDate: DateString, today: DateString): number {
  const birth = parseDate(birthDate)
  const monthCount = differenceInCalendarMonths(parseDate(today), birth)
  return toDateString(addMonths(birth, monthCount)) > today ? monthCount - 1 : monthCount
}

/** A wall-clock time, `HH:mm`. */
export type TimeString = string

/** Returns `time` on a fixed date that has no daylight saving change, for pickers and formatting. */
export function parseTimeOfDay(time: TimeString): Date {
  return parseISO(`2001-01-15T${time}`)
}
