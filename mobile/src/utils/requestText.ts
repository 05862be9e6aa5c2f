import { t } from 'i18next'

import type { DateString } from './dates'
import { formatDate, formatDateRange, type DateStyle } from './formatDates'
import { joinDetails } from './text'
import type { RequestValues } from '@/api/requests'

/** A pattern has no end date. */
export function getRequestDates(request: RequestValues): { startDate: DateString; endDate?: DateString } {
  if (request.kind === 'holiday') return { startDate: request.startDate, endDate: request.endDate }
  if (request.kind === 'pattern') return { startDate: request.startDate }
  const dates = [...request.nights, ...request.handoverOverrides].map(({ date }) => date).sort()
  return { startDate: dates[0]!, endDate: dates.at(-1) }
}

/** A swap without nights changes only handovers. */
export function getRequestSubject(request: RequestValues): RequestValues['kind'] | 'handover' {
  return request.kind === 'swap' && request.nights.length === 0 ? 'handover' : request.kind
}

export function getDestination(request: RequestValues): string | null | undefined {
  return request.kind === 'holiday' ? request.destination : null
}

/** "Holiday · Lake District", "Swap". */
export function formatRequestTitle(request: RequestValues): string {
  return joinDetails(t(`requests.subjects.${getRequestSubject(request)}`), getDestination(request))
}

export function formatRequestDates(request: RequestValues, style: DateStyle): string {
  const { startDate, endDate } = getRequestDates(request)
  return endDate
    ? formatDateRange(startDate, endDate, style)
    : t('requests.fromDate', { date: formatDate(startDate, style) })
}

export function formatRequestLabel(request: RequestValues): string {
  return joinDetails(formatRequestTitle(request), formatRequestDates(request, 'short'))
}
