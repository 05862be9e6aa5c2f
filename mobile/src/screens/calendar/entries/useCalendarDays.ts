import { useMemo } from 'react'

import { filterByChild, groupByDay, type CalendarDay } from './dayEntries'
import { useCalendar } from '@/api/calendar'
import type { Loadable } from '@/sync/useOverlaidList'
import type { DateString } from '@/utils/dates'

export function useCalendarDays(
  startDate: DateString,
  endDate: DateString,
  childId: string | undefined
): Loadable<CalendarDay[]> {
  const { data: calendar, error, refetch } = useCalendar(startDate, endDate)
  const data = useMemo(
    () => calendar && groupByDay(filterByChild(calendar, childId), startDate, endDate),
    [calendar, childId, startDate, endDate]
  )
  return { data, error, refetch }
}
