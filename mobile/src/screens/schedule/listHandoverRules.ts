import { DAYS_PER_WEEK, formatEveryWeekday, formatRecurrence } from './homeSequence'
import type { PatternDraft } from './patternFormValues'
import type { TimeString } from '@/utils/dates'

interface HandoverRule {
  title: string
  time?: TimeString | null
  location?: string | null
}

/** Titles each override by its recurrence. Equal overrides on one weekday of every week become one rule. */
export function listHandoverRules({ homeSequence, startDate, handoverOverrides }: PatternDraft): HandoverRule[] {
  const weekCount = homeSequence.length / DAYS_PER_WEEK
  return handoverOverrides.flatMap(({ dayIndex, time, location }) => {
    const equalOverrides = handoverOverrides.filter(
      (other) => (other.dayIndex - dayIndex) % DAYS_PER_WEEK === 0 && other.time === time && other.location === location
    )
    if (equalOverrides.length < weekCount) {
      return { title: formatRecurrence(homeSequence, startDate, dayIndex), time, location }
    }
    return dayIndex < DAYS_PER_WEEK ? { title: formatEveryWeekday(dayIndex), time, location } : []
  })
}
