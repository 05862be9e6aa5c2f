import { useQueries, type QueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'

import { defineQuery } from './queries'
import type { CalendarRead } from './schema'
import { useToday } from '@/hooks/useToday'
import { applyEventWrites, type Occurrence } from '@/sync/occurrenceOverlay'
import type { Loadable } from '@/sync/useOverlaidList'
import { useWrites } from '@/sync/useWrites'
import { addDaysToDate, getToday, parseDate, type DateString } from '@/utils/dates'
import { getEndTime, getStartTime } from '@/utils/eventTiming'
import { getMonthEnd, getMonthIndex, getMonthStart, type MonthIndex } from '@/utils/months'

/** The calendar is fetched in fixed blocks of months, so all screens share a few cached responses. */
const BLOCK_MONTH_COUNT = 6
const OFFLINE_MONTHS = { before: 1, after: 12 }

export type Calendar = Omit<CalendarRead, 'occurrences'> & { occurrences: Occurrence[] }

function listBlocks(firstMonth: MonthIndex, lastMonth: MonthIndex): number[] {
  const firstBlock = Math.floor(firstMonth / BLOCK_MONTH_COUNT)
  const blockCount = Math.floor(lastMonth / BLOCK_MONTH_COUNT) - firstBlock + 1
  return Array.from({ length: blockCount }, (_, index) => firstBlock + index)
}

function listOfflineBlocks(today: DateString): number[] {
  return listBlocks(getMonthIndex(today) - OFFLINE_MONTHS.before, getMonthIndex(today) + OFFLINE_MONTHS.after)
}

const getBlockEnd = (block: number) => getMonthEnd((block + 1) * BLOCK_MONTH_COUNT - 1)

function defineBlockQuery(block: number) {
  const startDate = getMonthStart(block * BLOCK_MONTH_COUNT)
  return defineQuery<CalendarRead>('calendar', '/calendar', { startDate, endDate: getBlockEnd(block) })
}

export function fetchOfflineCalendar(queryClient: QueryClient): Promise<unknown> {
  return Promise.all(listOfflineBlocks(getToday()).map((block) => queryClient.fetchQuery(defineBlockQuery(block))))
}

export function getOccurrenceKey({ eventId, weekIndex }: Occurrence): string {
  return `${eventId}/${weekIndex}`
}

function combineResults(results: UseQueryResult<CalendarRead>[]) {
  return {
    responses: results.map((result) => result.data),
    errors: results.map((result) => result.error),
    refetchFunctions: results.map((result) => result.refetch),
  }
}

function mergeResponses(responses: CalendarRead[]): CalendarRead {
  // An occurrence that crosses a block boundary is in both responses.
  const occurrences = new Map(
    responses.flatMap((response) => response.occurrences).map((item) => [getOccurrenceKey(item), item])
  )
  return {
    occurrences: [...occurrences.values()],
    nights: responses.flatMap((response) => response.nights),
    handovers: responses.flatMap((response) => response.handovers),
    birthdays: responses.flatMap((response) => response.birthdays),
    publicHolidays: responses.flatMap((response) => response.publicHolidays),
  }
}

interface CachedCalendar extends Omit<Loadable<unknown>, 'data'> {
  calendar: Calendar
  /** Whether `calendar` covers the requested dates. */
  isLoaded: boolean
}

/**
 * The blocks around the given dates and the offline blocks, with queued writes applied. The latter are included
 * because a queued edit can move an event from any of them into the requested dates.
 */
export function useCachedCalendar(startDate: DateString, endDate: DateString): CachedCalendar {
  // The device's date of an event can differ by one day from its date in the family's time zone.
  const requiredBlocks = listBlocks(
    getMonthIndex(addDaysToDate(startDate, -1)),
    getMonthIndex(addDaysToDate(endDate, 1))
  )
  const blocks = [...new Set([...requiredBlocks, ...listOfflineBlocks(useToday())])]
  const { responses, errors, refetchFunctions } = useQueries({
    queries: blocks.map(defineBlockQuery),
    combine: combineResults,
  })
  const writes = useWrites('event')
  const horizon = getBlockEnd(Math.max(...blocks))

  const calendar = useMemo(() => {
    const stored = mergeResponses(responses.filter((response) => response !== undefined))
    return { ...stored, occurrences: applyEventWrites(stored.occurrences, writes, horizon) }
  }, [responses, writes, horizon])

  return {
    calendar,
    isLoaded: responses.slice(0, requiredBlocks.length).every(Boolean),
    error: errors.slice(0, requiredBlocks.length).find(Boolean) ?? null,
    refetch: () => Promise.all(refetchFunctions.map((refetch) => refetch())),
  }
}

function selectRange(calendar: Calendar, startDate: DateString, endDate: DateString): Calendar {
  const isInRange = ({ date }: { date: DateString }) => date >= startDate && date <= endDate
  const startTime = parseDate(startDate).getTime()
  const endTime = parseDate(addDaysToDate(endDate, 1)).getTime()
  return {
    occurrences: calendar.occurrences
      .filter((occurrence) => getStartTime(occurrence) < endTime && getEndTime(occurrence) > startTime)
      .sort((first, second) => getStartTime(first) - getStartTime(second)),
    nights: calendar.nights.filter(isInRange),
    handovers: calendar.handovers.filter(isInRange),
    birthdays: calendar.birthdays.filter(isInRange),
    publicHolidays: calendar.publicHolidays.filter(isInRange),
  }
}

/** Everything between two dates, both inclusive and in order, with queued event writes applied. */
export function useCalendar(startDate: DateString, endDate: DateString): Loadable<Calendar> {
  const { calendar, isLoaded, error, refetch } = useCachedCalendar(startDate, endDate)
  const data = useMemo(
    () => (isLoaded ? selectRange(calendar, startDate, endDate) : undefined),
    [calendar, isLoaded, startDate, endDate]
  )
  return { data, error, refetch }
}
