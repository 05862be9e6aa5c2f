import { addWeeks } from 'date-fns/addWeeks'

import { addDaysToDate, parseDate, toDateString, type DateString } from './dates'
import type { EventRead } from '@/api/schema'

export const TIMING_FIELDS = ['allDay', 'startAt', 'endAt', 'startDate', 'endDate'] as const

/** A timed event has the two instants; an all-day event has the two dates, both inclusive. */
export type EventTiming = Pick<EventRead, (typeof TIMING_FIELDS)[number]>

/** Milliseconds since the epoch. An all-day event starts at the device's midnight. */
export function getStartTime(timing: EventTiming): number {
  return timing.allDay ? parseDate(timing.startDate!).getTime() : Date.parse(timing.startAt!)
}

/** Exclusive. */
export function getEndTime(timing: EventTiming): number {
  return timing.allDay ? parseDate(addDaysToDate(timing.endDate!, 1)).getTime() : Date.parse(timing.endAt!)
}

export function getFirstDate(timing: EventTiming): DateString {
  return toDateString(new Date(getStartTime(timing)))
}

/** An event that ends at midnight does not reach the following day. */
export function getLastDate(timing: EventTiming): DateString {
  return toDateString(new Date(getEndTime(timing) - 1))
}

/** Keeps the times on the device's clock. */
export function shiftTiming(timing: EventTiming, weekCount: number): EventTiming {
  const { allDay } = timing
  const shiftInstant = (instant: string | null) => (allDay ? null : addWeeks(instant!, weekCount).toISOString())
  const shiftDate = (date: DateString | null) => (allDay ? addDaysToDate(date!, weekCount * 7) : null)
  return {
    allDay,
    startAt: shiftInstant(timing.startAt),
    endAt: shiftInstant(timing.endAt),
    startDate: shiftDate(timing.startDate),
    endDate: shiftDate(timing.endDate),
  }
}
