import { isSameDay } from 'date-fns/isSameDay'
import { setHours } from 'date-fns/setHours'
import { subDays } from 'date-fns/subDays'
import { subMinutes } from 'date-fns/subMinutes'
import { t } from 'i18next'

import type { ReminderSettings } from './reminderSettings'
import type { Calendar } from '@/api/calendar'
import type { FamilyRead, HandoverRead, OccurrenceRead } from '@/api/schema'
import type { Reminder } from '@/services/types'
import { getStartTime } from '@/utils/eventTiming'
import { formatTime } from '@/utils/formatDates'
import { joinDetails, joinNames } from '@/utils/text'

/** iOS keeps 64 pending notifications. The remainder is for alerts, which pass through the same queue. */
const MAX_REMINDER_COUNT = 60
const ALL_DAY_REMINDER_HOUR = 18

export interface ReminderSource {
  calendar: Pick<Calendar, 'occurrences' | 'handovers'>
  family: Pick<FamilyRead, 'children' | 'homeALabel' | 'homeBLabel'>
}

interface PlanOptions {
  family: ReminderSource['family']
  leadMinutes: number
  showsDetails: boolean
}

function formatChildNames({ children }: ReminderSource['family'], childIds: string[]): string {
  return joinNames(children.filter((child) => childIds.includes(child.id)).map((child) => child.name))
}

/** The day is relative to the moment at which the reminder appears. */
function formatStart(start: Date, trigger: Date): string {
  return t(isSameDay(start, trigger) ? 'reminders.todayAt' : 'reminders.tomorrowAt', { time: formatTime(start) })
}

function planHandoverReminder(handover: HandoverRead, { family, leadMinutes, showsDetails }: PlanOptions): Reminder {
  const start = new Date(handover.handoverAt)
  const trigger = subMinutes(start, leadMinutes)
  const details = showsDetails ? [formatChildNames(family, handover.childIds), handover.location] : []
  return {
    triggerTime: trigger.getTime(),
    title: showsDetails
      ? t('calendar.handoverTo', { home: family[`home${handover.toHome}Label`] })
      : t('reminders.neutralHandover'),
    body: joinDetails(formatStart(start, trigger), ...details),
  }
}

function planEventReminder(occurrence: OccurrenceRead, { family, leadMinutes, showsDetails }: PlanOptions): Reminder {
  const start = new Date(getStartTime(occurrence))
  const trigger = occurrence.allDay
    ? setHours(subDays(start, 1), ALL_DAY_REMINDER_HOUR)
    : subMinutes(start, leadMinutes)
  const startText = occurrence.allDay ? t('dates.tomorrow') : formatStart(start, trigger)
  return {
    triggerTime: trigger.getTime(),
    title: showsDetails ? occurrence.title : t('reminders.neutralEvent'),
    body: joinDetails(startText, showsDetails && formatChildNames(family, occurrence.childIds)),
    target: { recordType: 'event', recordId: occurrence.eventId, action: 'updated' },
  }
}

/** Returns the earliest reminders after `now`, in order. */
export function planReminders(
  { calendar, family }: ReminderSource,
  settings: ReminderSettings,
  now: number
): Reminder[] {
  const { handovers, events, showsDetails } = settings
  const getOptions = (leadMinutes: number) => ({ family, leadMinutes, showsDetails })
  return [
    ...(handovers === null ? [] : calendar.handovers.map((item) => planHandoverReminder(item, getOptions(handovers)))),
    ...(events === null ? [] : calendar.occurrences.map((item) => planEventReminder(item, getOptions(events)))),
  ]
    .filter((reminder) => reminder.triggerTime > now)
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .slice(0, MAX_REMINDER_COUNT)
}
