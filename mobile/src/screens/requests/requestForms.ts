import { t } from 'i18next'
import { z } from 'zod/v3'

import type { ParentRequest } from '@/api/requests'
import { countDaysBetween, type DateString } from '@/utils/dates'
import { createOptionalTextSchema, TEXT_LIMITS } from '@/utils/validation'

export const MAX_REQUEST_DAYS = 366

export const noteSchema = createOptionalTextSchema(TEXT_LIMITS.longText)

/** The fields of every kind of request. */
export const requestFormSchema = z.object({
  childIds: z.array(z.string()).min(1, t('requests.childrenRequired')),
  note: noteSchema,
})

export const holidayFormSchema = requestFormSchema
  .extend({ startDate: z.string(), endDate: z.string(), destination: createOptionalTextSchema(TEXT_LIMITS.title) })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: t('requests.holiday.endBeforeStart'),
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_REQUEST_DAYS, {
    path: ['endDate'],
    message: t('requests.holiday.tooLong', { count: MAX_REQUEST_DAYS }),
  })

/** Returns the first date from `startDate` to `endDate` that an approved holiday covers. */
export function findFirstOverlapDate(
  requests: ParentRequest[],
  startDate: DateString,
  endDate: DateString
): DateString | undefined {
  return requests
    .filter((request) => request.kind === 'holiday')
    .filter((holiday) => holiday.status === 'approved' && holiday.startDate <= endDate && holiday.endDate >= startDate)
    .map((holiday) => (holiday.startDate > startDate ? holiday.startDate : startDate))
    .sort()[0]
}
