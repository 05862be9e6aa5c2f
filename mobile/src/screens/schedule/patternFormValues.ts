import { z } from 'zod/v3'

import { DEFAULT_HANDOVER_TIME, handoverOverridesSchema } from './handoverOverrides'
import { getMonday, listHandoverIndexes, rotateSequence, SEQUENCE_BY_TEMPLATE } from './homeSequence'
import type { PatternValues } from '@/api/requests'
import type { PatternRequestRead } from '@/api/schema'
import { requestFormSchema } from '@/screens/requests/requestForms'
import { countDaysBetween, type DateString } from '@/utils/dates'

export type PatternDraft = Pick<
  PatternRequestRead,
  'childIds' | 'homeSequence' | 'startDate' | 'handoverTime' | 'handoverOverrides'
>

export const patternFormSchema = requestFormSchema.extend({
  homeSequence: z.string(),
  startDate: z.string(),
  handoverTime: z.string(),
  handoverOverrides: handoverOverridesSchema,
})

export function createPatternDraft(childIds: string[], startDate: DateString): PatternDraft {
  const homeSequence = SEQUENCE_BY_TEMPLATE.weekOnWeekOff
  return { childIds, startDate, homeSequence, handoverTime: DEFAULT_HANDOVER_TIME, handoverOverrides: [] }
}

/** Returns the same nights and handovers as `pattern`, described from the week of `startDate`. */
export function restartPattern(pattern: PatternDraft, startDate: DateString): PatternDraft {
  const { length } = pattern.homeSequence
  const wrapIndex = (index: number) => ((index % length) + length) % length
  const offset = wrapIndex(countDaysBetween(getMonday(pattern.startDate), getMonday(startDate)))
  return {
    ...pattern,
    startDate,
    homeSequence: rotateSequence(pattern.homeSequence, offset),
    handoverOverrides: pattern.handoverOverrides
      .map((override) => ({ ...override, dayIndex: wrapIndex(override.dayIndex - offset) }))
      .sort((first, second) => first.dayIndex - second.dayIndex),
  }
}

export function getPatternFormDefaults(draft: PatternDraft): z.input<typeof patternFormSchema> {
  const { childIds, homeSequence, startDate, handoverTime } = draft
  const handoverOverrides = draft.handoverOverrides.map(({ dayIndex, time, location }) => ({
    day: String(dayIndex),
    time: time ?? handoverTime,
    location: location ?? '',
  }))
  return { childIds, homeSequence, startDate, handoverTime, handoverOverrides, note: '' }
}

export function buildPatternRequest(values: z.output<typeof patternFormSchema>): PatternValues {
  const handoverIndexes = listHandoverIndexes(values.homeSequence)
  const handoverOverrides = values.handoverOverrides
    .map(({ day, ...override }) => ({ ...override, dayIndex: Number(day) }))
    .filter(({ dayIndex }) => handoverIndexes.includes(dayIndex))
    .sort((first, second) => first.dayIndex - second.dayIndex)
  return { ...values, kind: 'pattern', handoverOverrides }
}
