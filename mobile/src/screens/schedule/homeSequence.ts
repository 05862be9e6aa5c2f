/** A home sequence has one letter per night, in whole weeks that start on Monday. */
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { t } from 'i18next'

import type { Home, NightCount } from '@/api/schema'
import { addDaysToDate, parseDate, toDateString, type DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'

export const DAYS_PER_WEEK = 7
export const MAX_WEEK_COUNT = 8
const ANY_MONDAY = '2001-01-01'

export const SEQUENCE_BY_TEMPLATE = {
  weekOnWeekOff: 'AAAAAAABBBBBBB',
  twoTwoThree: 'AABBAAABBAABBB',
  twoTwoFiveFive: 'AABBAAAAABBBBB',
  threeFourFourThree: 'AAABBBBAAAABBB',
  fourThree: 'AAAABBB',
  alternateWeekends: 'AAAABBAAAAAAAA',
  alternateLongWeekends: 'AAAABBBAAAAAAA',
}

type Template = keyof typeof SEQUENCE_BY_TEMPLATE

export const TEMPLATES = Object.keys(SEQUENCE_BY_TEMPLATE) as Template[]

export function getOtherHome(home: Home): Home {
  return home === 'A' ? 'B' : 'A'
}

export function listHomes(sequence: string): Home[] {
  return [...sequence] as Home[]
}

export function swapHomes(sequence: string): string {
  return listHomes(sequence).map(getOtherHome).join('')
}

export function toggleNight(sequence: string, dayIndex: number): string {
  return listHomes(sequence)
    .map((home, index) => (index === dayIndex ? getOtherHome(home) : home))
    .join('')
}

/** Added weeks repeat the sequence from its beginning. */
export function resizeSequence(sequence: string, weekCount: number): string {
  return sequence.repeat(MAX_WEEK_COUNT).slice(0, weekCount * DAYS_PER_WEEK)
}

export function rotateSequence(sequence: string, firstIndex: number): string {
  return sequence.slice(firstIndex) + sequence.slice(0, firstIndex)
}

/** A template also matches with its homes swapped and from any of its weeks. */
export function findTemplate(sequence: string): Template | undefined {
  const variants = [sequence, rotateSequence(sequence, DAYS_PER_WEEK)].flatMap((item) => [item, swapHomes(item)])
  return TEMPLATES.find((template) => variants.includes(SEQUENCE_BY_TEMPLATE[template]))
}

/** The sequence repeats, so index 0 follows the last index. */
export function listHandoverIndexes(sequence: string): number[] {
  return listHomes(sequence).flatMap((home, index) => (home === sequence.at(index - 1) ? [] : index))
}

export function countNights(homes: (Home | undefined)[]): NightCount {
  return { homeA: homes.filter((home) => home === 'A').length, homeB: homes.filter((home) => home === 'B').length }
}

export function getMonday(date: DateString): DateString {
  return toDateString(startOfISOWeek(parseDate(date)))
}

/** Returns some date that has the weekday of `dayIndex`, for formatting. */
export function getWeekdayDate(dayIndex: number): DateString {
  return addDaysToDate(ANY_MONDAY, dayIndex)
}

/** Returns the first date of `dayIndex` on or after `startDate`. */
export function getFirstCycleDate(sequence: string, startDate: DateString, dayIndex: number): DateString {
  const date = addDaysToDate(getMonday(startDate), dayIndex)
  return date < startDate ? addDaysToDate(date, sequence.length) : date
}

export function formatEveryWeekday(dayIndex: number): string {
  return t('schedule.handovers.everyWeek', { weekday: formatDate(getWeekdayDate(dayIndex), 'weekday') })
}

/** "Every Friday", "Every other Friday, from 15 Jan" or "Every 3 weeks, from Fri 15 Jan". */
export function formatRecurrence(sequence: string, startDate: DateString, dayIndex: number): string {
  const date = getFirstCycleDate(sequence, startDate, dayIndex)
  const weekday = formatDate(date, 'weekday')
  const weekCount = sequence.length / DAYS_PER_WEEK
  if (weekCount === 1) return formatEveryWeekday(dayIndex)
  if (weekCount === 2) return t('schedule.handovers.everyOtherWeek', { weekday, date: formatDate(date, 'short') })
  return t('schedule.handovers.everyFewWeeks', { weekCount, date: formatDate(date, 'weekdayShort') })
}

/** "Week 2, Friday", or "Friday" in a sequence of one week. */
export function formatCycleDay(sequence: string, dayIndex: number): string {
  const weekday = formatDate(getWeekdayDate(dayIndex), 'weekday')
  if (sequence.length === DAYS_PER_WEEK) return weekday
  return t('schedule.pattern.day', { week: Math.floor(dayIndex / DAYS_PER_WEEK) + 1, weekday })
}
