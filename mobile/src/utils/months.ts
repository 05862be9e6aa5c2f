import { addDaysToDate, type DateString } from './dates'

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
