import { addHours } from 'date-fns/addHours'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import { startOfHour } from 'date-fns/startOfHour'
import { t } from 'i18next'
import { z } from 'zod/v3'

import type { EventValues } from '@/api/events'
import type { Occurrence } from '@/sync/occurrenceOverlay'
import { addDaysToDate, getToday, toDateString, type DateString, type TimeString } from '@/utils/dates'
import type { EventTiming } from '@/utils/eventTiming'
import { createOptionalTextSchema, createRequiredTextSchema, TEXT_LIMITS } from '@/utils/validation'

const MAX_WEEKLY_DAY_COUNT = 7
const DEFAULT_START_TIME = '09:00'

const fieldsSchema = z.object({
  title: createRequiredTextSchema(TEXT_LIMITS.title, t('events.titleRequired')),
  allDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
  childIds: z.array(z.string()),
  home: z.enum(['A', 'B', 'none']),
  isWeekly: z.boolean(),
  repeatUntil: z.string().nullable(),
  notes: createOptionalTextSchema(TEXT_LIMITS.longText),
})

export type EventFormInput = z.input<typeof fieldsSchema>
export type EventFormValues = EventValues & EventTiming
type ParsedFields = z.output<typeof fieldsSchema>

export function combineDateAndTime(date: DateString, time: TimeString): Date {
  return parseISO(`${date}T${time}`)
}

export function splitDateAndTime(instant: Date): [DateString, TimeString] {
  return [toDateString(instant), lightFormat(instant, 'HH:mm')]
}

function validateTiming(fields: ParsedFields, context: z.RefinementCtx): void {
  const { allDay, startDate, startTime, endDate, endTime, isWeekly, repeatUntil } = fields
  const reportError = (field: keyof ParsedFields, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message })
  const latestWeeklyEnd = addDaysToDate(startDate, MAX_WEEKLY_DAY_COUNT)

  if (endDate < startDate) reportError('endDate', t('events.endBeforeStart'))
  else if (!allDay && combineDateAndTime(endDate, endTime) <= combineDateAndTime(startDate, startTime)) {
    reportError('endTime', t('events.endBeforeStart'))
  }
  if (isWeekly && (endDate > latestWeeklyEnd || (!allDay && endDate === latestWeeklyEnd && endTime > startTime))) {
    reportError('endDate', t('events.weeklyTooLong'))
  }
  if (isWeekly && repeatUntil !== null && repeatUntil < startDate)
    reportError('repeatUntil', t('events.repeatEndsTooEarly'))
}

function toEventValues({
  startDate,
  startTime,
  endDate,
  endTime,
  isWeekly,
  repeatUntil,
  ...fields
}: ParsedFields): EventFormValues {
  const { allDay } = fields
  return {
    ...fields,
    startAt: allDay ? null : combineDateAndTime(startDate, startTime).toISOString(),
    endAt: allDay ? null : combineDateAndTime(endDate, endTime).toISOString(),
    startDate: allDay ? startDate : null,
    endDate: allDay ? endDate : null,
    repeat: isWeekly ? 'weekly' : 'none',
    repeatUntil: isWeekly ? repeatUntil : null,
  }
}

export const eventFormSchema = fieldsSchema.superRefine(validateTiming).transform(toEventValues)

/** One hour, from the next full hour if `date` is today. */
function getDefaultPeriod(date: DateString): [Date, Date] {
  const nextHour = startOfHour(addHours(new Date(), 1))
  const start =
    date === getToday() && toDateString(nextHour) === date ? nextHour : combineDateAndTime(date, DEFAULT_START_TIME)
  return [start, addHours(start, 1)]
}

function toTimingFields([start, end]: [Date, Date]) {
  const [[startDate, startTime], [endDate, endTime]] = [splitDateAndTime(start), splitDateAndTime(end)]
  return { startDate, startTime, endDate, endTime }
}

export function getNewEventDefaults(date: DateString, childIds: string[]): EventFormInput {
  const timing = toTimingFields(getDefaultPeriod(date))
  return { ...timing, title: '', allDay: false, childIds, home: 'none', isWeekly: false, repeatUntil: null, notes: '' }
}

export function getEventFormDefaults(occurrence: Occurrence): EventFormInput {
  const { title, allDay, startAt, endAt, startDate, endDate, childIds, home, repeat, repeatUntil, notes } = occurrence
  const timing = allDay
    ? { ...toTimingFields(getDefaultPeriod(startDate!)), startDate: startDate!, endDate: endDate! }
    : toTimingFields([new Date(startAt!), new Date(endAt!)])
  return { ...timing, title, allDay, childIds, home, isWeekly: repeat === 'weekly', repeatUntil, notes: notes ?? '' }
}

/** What saving the untouched form would submit. Comparing with it ignores differences in format or precision. */
export function getUnchangedValues(occurrence: Occurrence): EventFormValues {
  return toEventValues({ ...getEventFormDefaults(occurrence), notes: occurrence.notes || null })
}
