import { t } from 'i18next'
import { z } from 'zod/v3'

import { DEFAULT_HANDOVER_TIME, handoverOverridesSchema, type HandoverOverrideInput } from './handoverOverrides'
import type { SwapValues } from '@/api/requests'
import type { HandoverRead, SwapDraft, SwapRequestRead } from '@/api/schema'
import { MAX_REQUEST_DAYS, requestFormSchema } from '@/screens/requests/requestForms'
import { countDaysBetween, type DateString } from '@/utils/dates'

export type SwapFormDraft = SwapDraft & Partial<Pick<SwapRequestRead, 'handoverOverrides'>>

export const swapFormSchema = requestFormSchema
  .extend({
    nights: z.array(z.object({ date: z.string(), home: z.enum(['A', 'B']) })),
    handoverOverrides: handoverOverridesSchema,
  })
  .superRefine(({ nights, handoverOverrides }, context) => {
    const dates = [...nights.map(({ date }) => date), ...handoverOverrides.map(({ day }) => day)].sort()
    const addIssue = (message: string) => context.addIssue({ code: 'custom', path: ['nights'], message })
    if (dates.length === 0) addIssue(t('schedule.swap.changeRequired'))
    else if (countDaysBetween(dates[0]!, dates.at(-1)!) >= MAX_REQUEST_DAYS) {
      addIssue(t('schedule.swap.tooLong', { count: MAX_REQUEST_DAYS - 1 }))
    }
  })

/** Returns the present time and location of the children's handover on `date`. */
export function describeHandover(
  handovers: HandoverRead[],
  childIds: string[],
  date: DateString
): HandoverOverrideInput {
  const handover = handovers.find((item) => item.date === date && item.childIds.some((id) => childIds.includes(id)))
  return { day: date, time: handover?.time ?? DEFAULT_HANDOVER_TIME, location: handover?.location ?? '' }
}

export function getSwapFormDefaults(draft: SwapFormDraft, handovers: HandoverRead[]): z.input<typeof swapFormSchema> {
  const { childIds, nights } = draft
  const handoverOverrides = (draft.handoverOverrides ?? []).map(({ date, time, location }) => {
    const handover = describeHandover(handovers, childIds, date)
    return { day: date, time: time ?? handover.time, location: location ?? handover.location }
  })
  return { childIds, nights, handoverOverrides, note: '' }
}

export function buildSwapRequest(values: z.output<typeof swapFormSchema>): SwapValues {
  // A null location would keep the present one, which the user has cleared.
  const handoverOverrides = values.handoverOverrides
    .map(({ day, time, location }) => ({ date: day, time, location: location ?? '' }))
    .sort((first, second) => first.date.localeCompare(second.date))
  return { ...values, kind: 'swap', handoverOverrides }
}
