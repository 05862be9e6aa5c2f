import { EventDetailScreen } from './events/EventDetailScreen'
import { EventFormScreen } from './events/EventFormScreen'
import { CalendarFeedScreen } from './feed/CalendarFeedScreen'
import { ReminderSettingsScreen } from './reminders/ReminderSettingsScreen'
import type { OccurrenceLocator } from '@/api/events'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type CalendarRoutes = {
  EventDetail: OccurrenceLocator
  EventForm: OccurrenceLocator | { date?: string } | undefined
  CalendarFeed: undefined
  ReminderSettings: undefined
}

export const calendarScreens: ScreenDefinition[] = [
  { name: 'EventDetail', component: EventDetailScreen, area: 'calendar' },
  { name: 'EventForm', component: EventFormScreen, area: 'calendar', requires: 'edit', isModal: true },
  { name: 'CalendarFeed', component: CalendarFeedScreen, area: 'calendar' },
  { name: 'ReminderSettings', component: ReminderSettingsScreen, area: 'calendar' },
]
