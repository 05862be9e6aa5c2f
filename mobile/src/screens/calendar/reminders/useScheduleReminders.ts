import { useCallback } from 'react'

import { useCalendar } from '@/api/calendar'
import { useFamily } from '@/hooks/useFamily'
import { useToday } from '@/hooks/useToday'
import { useServices } from '@/services/context'
import { REMINDER_DAY_COUNT, scheduleReminders } from '@/sync/reminders/scheduleReminders'
import { addDaysToDate } from '@/utils/dates'

/** Returns the function that schedules reminders from the cached calendar. Its identity changes with the plans. */
export function useScheduleReminders(): () => Promise<void> {
  const services = useServices()
  const family = useFamily()
  const today = useToday()
  const { data: calendar } = useCalendar(today, addDaysToDate(today, REMINDER_DAY_COUNT))

  return useCallback(async () => {
    if (calendar) await scheduleReminders(services, { calendar, family })
  }, [services, calendar, family])
}
