import { t } from 'i18next'

import type { DateString } from '@/utils/dates'
import { getFirstDate, getLastDate, type EventTiming } from '@/utils/eventTiming'
import { formatDate, formatDateRange, formatTime } from '@/utils/formatDates'

/** The part of the event that falls on `date`: "16:00–16:45", "From 18:00", "Until 09:00" or "All day". */
export function formatTimeOnDate(timing: EventTiming, date: DateString): string {
  const start = !timing.allDay && getFirstDate(timing) === date && formatTime(timing.startAt!)
  const end = !timing.allDay && getLastDate(timing) === date && formatTime(timing.endAt!)
  if (start && end) return `${start}–${end}`
  if (start) return t('calendar.fromTime', { time: start })
  return end ? t('calendar.untilTime', { time: end }) : t('calendar.allDay')
}

/** The start alone, if the event begins at a time on `date`. */
export function formatStartOnDate(timing: EventTiming, date: DateString): string {
  return !timing.allDay && getFirstDate(timing) === date ? formatTime(timing.startAt!) : formatTimeOnDate(timing, date)
}

export function formatEventDates(timing: EventTiming): string {
  const [firstDate, lastDate] = [getFirstDate(timing), getLastDate(timing)]
  return formatDateRange(firstDate, lastDate, firstDate === lastDate ? 'weekdayLong' : 'weekdayShort')
}

export function formatEventTimes(timing: EventTiming): string {
  return timing.allDay ? t('calendar.allDay') : `${formatTime(timing.startAt!)}–${formatTime(timing.endAt!)}`
}

/** "Every Tuesday at 16:00". */
export function formatWeeklyRule(timing: EventTiming): string {
  const weekday = formatDate(getFirstDate(timing), 'weekday')
  if (timing.allDay) return t('events.everyWeekday', { weekday })
  return t('events.everyWeekdayAt', { weekday, time: formatTime(timing.startAt!) })
}
