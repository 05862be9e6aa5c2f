import type { Day } from 'date-fns'
import { addDays } from 'date-fns/addDays'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval'

import { addDaysToDate, parseDate, toDateString, type DateString } from './dates'
import { deviceCalendar } from './locale'

/** The number of months since January of year 0, so that neighbouring months differ by one. */
export type MonthIndex = number

export function getMonthIndex(date: DateString): MonthIndex {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1
}

export function getMonthYear(month: MonthIndex): number {
  return Math.floor(month / 12)
}

export function getMonthStart(month: MonthIndex): DateString {
  return `${getMonthYear(month)}-${String((month % 12) + 1).padStart(2, '0')}-01`
}

export function getMonthEnd(month: MonthIndex): DateString {
  return addDaysToDate(getMonthStart(month + 1), -1)
}

/** The dates of the whole weeks that cover `month`. A week starts on the device's first weekday. */
export function listMonthWeeks(month: MonthIndex): DateString[][] {
  // expo-localization counts from 1 for Sunday, and date-fns from 0.
  const weekStartsOn = ((deviceCalendar.firstWeekday ?? 2) - 1) as Day
  const interval = { start: parseDate(getMonthStart(month)), end: parseDate(getMonthEnd(month)) }
  return eachWeekOfInterval(interval, { weekStartsOn }).map((start) =>
    eachDayOfInterval({ start, end: addDays(start, 6) }).map(toDateString)
  )
}
