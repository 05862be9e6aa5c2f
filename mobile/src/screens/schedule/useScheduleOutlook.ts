import { DAYS_PER_WEEK, MAX_WEEK_COUNT } from './homeSequence'
import { listUpcomingHandovers } from './whereabouts'
import { useCalendar } from '@/api/calendar'
import type { HandoverRead, NightRead } from '@/api/schema'
import { useCurrentMinute, useToday } from '@/hooks/useToday'
import { addDaysToDate } from '@/utils/dates'

interface ScheduleOutlook {
  nights: NightRead[]
  upcomingHandovers: HandoverRead[]
  isLoading: boolean
}

/** The schedule from now until the longest cycle has repeated. Both lists are empty until it has loaded. */
export function useScheduleOutlook(): ScheduleOutlook {
  const today = useToday()
  const currentTime = useCurrentMinute()
  const { data, error } = useCalendar(today, addDaysToDate(today, MAX_WEEK_COUNT * DAYS_PER_WEEK))
  const { nights = [], handovers = [] } = data ?? {}
  return { nights, upcomingHandovers: listUpcomingHandovers(handovers, currentTime), isLoading: !data && !error }
}
