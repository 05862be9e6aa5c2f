import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { t } from 'i18next'

import { countDaysBetween, getToday, toDateString, type DateString } from './dates'
import { deviceCalendar, deviceLocale } from './locale'

const DATE_STYLES = {
  /** 10 Dec */
  short: { day: 'numeric', month: 'short' },
  /** 10 December */
  medium: { day: 'numeric', month: 'long' },
  /** Fri 10 Dec */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday 10 December */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 10 December 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
  /** December */
  month: { month: 'long' },
  /** Dec */
  monthShort: { month: 'short' },
  /** December 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Dec 2027 */
  monthShortYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

// Months are laid out in this calendar, also in locales whose default is the Persian, Islamic or Buddhist one.
const CALENDAR = 'gregory'

// Constructing an Intl formatter takes milliseconds on Hermes, so each one is reused.
const formatters = new Map<string, Intl.DateTimeFormat>()

function getFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options)
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(deviceLocale, { ...options, calendar: CALENDAR })
  formatters.set(key, formatter)
  return formatter
}

/** A style that shows the day of the month also shows the year if it is not the current one. */
export function formatDate(date: DateString, style: DateStyle): string {
  const options: Intl.DateTimeFormatOptions = DATE_STYLES[style]
  const needsYear = options.day !== undefined && date.slice(0, 4) !== getToday().slice(0, 4)
  const text = formatWithOptions(date, options)
  if (!needsYear) return text
  const textWithYear = formatWithOptions(date, { ...options, year: 'numeric' })
  // en-GB puts a comma after the weekday only in a date with a year: "Sun 20 Dec", but "Sun, 20 Dec 2026".
  return textWithYear.includes(text) ? textWithYear : textWithYear.replace(',', '')
}

function formatWithOptions(date: DateString, options: Intl.DateTimeFormatOptions): string {
  // A formatter keeps the time zone in which it was created, so both sides use UTC and travel cannot shift the day.
  return getFormatter({ ...options, timeZone: 'UTC' }).format(new Date(`${date}T12:00:00Z`))
}

/** Formats the date on the device's clock at `instant`. */
export function formatDateOfInstant(instant: string, style: DateStyle): string {
  return formatDate(toDateString(new Date(instant)), style)
}

/**
 * A range within one year names that year only at its end, and likewise the month if the day precedes it: "1–5 Feb",
 * "Mon 1 – Fri 5 Feb".
 */
export function formatDateRange(startDate: DateString, endDate: DateString, style: DateStyle): string {
  if (startDate === endDate) return formatDate(startDate, style)
  const end = formatDate(endDate, style)
  const isWithinOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7)
  const startDay = String(Number(startDate.slice(8)))
  const startWithoutMonth = new RegExp(`^\\D*${startDay}(?= )`).exec(formatDate(startDate, style))?.[0]
  if (isWithinOneMonth && startWithoutMonth) {
    return startWithoutMonth === startDay ? `${startDay}–${end}` : `${startWithoutMonth} – ${end}`
  }
  const isWithinOneYear = startDate.slice(0, 4) === endDate.slice(0, 4)
  const start = isWithinOneYear
    ? formatWithOptions(startDate, { ...DATE_STYLES[style], year: undefined })
    : formatDate(startDate, style)
  return `${start} – ${end}`
}

/** The device's setting. Where it reports none, the locale decides. */
const uses24HourClock =
  deviceCalendar.uses24hourClock ?? !new Intl.DateTimeFormat(deviceLocale, { hour: 'numeric' }).resolvedOptions().hour12

/** Formats the time on the device's clock at `instant`. */
export function formatTime(instant: Date | string): string {
  const date = new Date(instant)
  const hourOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hour12: true }
  return getFormatter({ ...hourOptions, minute: '2-digit', timeZone: 'UTC' }).format(
    Date.UTC(2000, 0, 1, date.getHours(), date.getMinutes())
  )
}

/** "Today", "Tomorrow" or "Yesterday"; any other date in `style`. */
export function formatRelativeDate(date: DateString, style: DateStyle): string {
  const dayOffset = countDaysBetween(getToday(), date)
  if (dayOffset === 0) return t('dates.today')
  if (dayOffset === 1) return t('dates.tomorrow')
  if (dayOffset === -1) return t('dates.yesterday')
  return formatDate(date, style)
}

/** "just now", "5 min ago", "2 h ago", "yesterday", "Tuesday" or "10 Dec". */
export function formatElapsedTime(instant: string): string {
  const date = toDateString(new Date(instant))
  const minuteCount = differenceInMinutes(new Date(), instant)
  const dayCount = countDaysBetween(date, getToday())
  if (minuteCount < 1) return t('dates.justNow')
  if (minuteCount < 60) return t('dates.minutesAgo', { count: minuteCount })
  if (dayCount === 0) return t('dates.hoursAgo', { count: Math.floor(minuteCount / 60) })
  if (dayCount === 1) return t('dates.yesterdayInSentence')
  return formatDate(date, dayCount < 7 ? 'weekday' : 'short')
}
