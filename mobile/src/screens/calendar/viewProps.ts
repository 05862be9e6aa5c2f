import type { DateString } from '@/utils/dates'

export interface CalendarViewProps {
  selectedDate: DateString
  /** Undefined shows every child. */
  childId: string | undefined
  onSelectDate(date: DateString): void
  /** Absent for a member who may only view. */
  onAddEvent?(): void
}
