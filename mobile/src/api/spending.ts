import { defineQuery } from './queries'
import type { SpendingSummary } from './schema'
import type { DateString } from '@/utils/dates'
import { getMonthEnd, getMonthIndex, getMonthStart } from '@/utils/months'

const PERIOD_MONTH_COUNT = 6

interface SpendingPeriod {
  /** `YYYY-MM`, oldest first. */
  months: string[]
  startDate: DateString
  endDate: DateString
}

/** Period 0 ends with the month of `today`, and period -1 is the one before it. */
export function getSpendingPeriod(today: DateString, periodIndex: number): SpendingPeriod {
  const lastMonth = getMonthIndex(today) + periodIndex * PERIOD_MONTH_COUNT
  const firstMonth = lastMonth + 1 - PERIOD_MONTH_COUNT
  const months = Array.from({ length: PERIOD_MONTH_COUNT }, (_, index) => getMonthStart(firstMonth + index).slice(0, 7))
  return { months, startDate: getMonthStart(firstMonth), endDate: getMonthEnd(lastMonth) }
}

export function defineSpendingQuery({ startDate, endDate }: SpendingPeriod) {
  return defineQuery<SpendingSummary>('expenses', '/expenses/summary', { startDate, endDate })
}
