import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type CalendarRoutes = {
  EventDetail: { eventId: string; occurrenceDate?: string }
  EventForm: { eventId?: string; occurrenceDate?: string; date?: string } | undefined
  CalendarFeed: undefined
  ReminderSettings: undefined
}

export const calendarScreens: ScreenDefinition[] = []
