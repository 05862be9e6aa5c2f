import type { AxiosInstance } from 'axios'

import { planReminders, type ReminderSource } from './planReminders'
import { readReminderSettings } from './reminderSettings'
import { fetchFamily } from '@/api/family'
import type { CalendarRead } from '@/api/schema'
import type { Services } from '@/services/types'
import { getQueueKeyPrefix } from '@/sync/localData'
import { applyEventWrites } from '@/sync/occurrenceOverlay'
import { WriteQueue } from '@/sync/WriteQueue'
import { addDaysToDate, getToday } from '@/utils/dates'

export const REMINDER_DAY_COUNT = 45

export async function scheduleReminders(services: Services, source: ReminderSource): Promise<void> {
  if ((await services.notifications.getPermission()) !== 'granted') return
  const settings = await readReminderSettings(services.keyValueStorage)
  await services.reminders.replaceReminders(planReminders(source, settings, Date.now()))
}

/** For the background task, which has no query cache. It follows changes made while the app is closed. */
export async function refreshReminders(services: Services, api: AxiosInstance, userId: string): Promise<void> {
  const family = await fetchFamily(api)
  if (!family || family.permissions.calendar === 'none') return services.reminders.clearReminders()

  const params = { startDate: getToday(), endDate: addDaysToDate(getToday(), REMINDER_DAY_COUNT) }
  const { data: calendar } = await api.get<CalendarRead>('/calendar', { params })
  const keyPrefix = getQueueKeyPrefix(userId, family.membershipId)
  const queue = new WriteQueue({ storage: services.keyValueStorage, keyPrefix, userId })
  await queue.load()
  const writes = queue.getWrites().filter((write) => write.recordType === 'event')
  const occurrences = applyEventWrites(calendar.occurrences, writes, params.endDate)
  await scheduleReminders(services, { calendar: { ...calendar, occurrences }, family })
}
