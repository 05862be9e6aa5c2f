import { t } from 'i18next'
import { z } from 'zod'

import { CATEGORIES } from './categories'
import { createOptionalTextSchema, TEXT_LIMITS } from '@/utils/validation'

export const MAX_PHOTO_COUNT = 4

export const timelineFormSchema = z
  .object({
    childId: z.string().min(1, { error: () => t('timeline.childRequired') }),
    category: z.enum(CATEGORIES),
    body: createOptionalTextSchema(TEXT_LIMITS.longText).transform((text) => text ?? ''),
    photoUrls: z.array(z.string()).max(MAX_PHOTO_COUNT),
  })
  .refine(({ body, photoUrls }) => body || photoUrls.length > 0, {
    path: ['body'],
    error: () => t('timeline.contentRequired'),
  })

type TimelineFormValues = z.input<typeof timelineFormSchema>

export function getTimelineFormDefaults(values: Partial<TimelineFormValues>, childIds: string[]): TimelineFormValues {
  return {
    childId: values.childId ?? (childIds.length === 1 ? childIds[0]! : ''),
    category: values.category ?? 'general',
    body: values.body ?? '',
    photoUrls: values.photoUrls ?? [],
  }
}
