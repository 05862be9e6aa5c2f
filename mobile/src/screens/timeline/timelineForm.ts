import { t } from 'i18next'
import { z } from 'zod/v3'

import type { TimelineCategory } from '@/api/schema'
import { createOptionalTextSchema, TEXT_LIMITS } from '@/utils/validation'

export const MAX_PHOTO_COUNT = 4

export const timelineFormSchema = z
  .object({
    childId: z.string().min(1, t('timeline.childRequired')),
    category: z.custom<TimelineCategory>(),
    body: createOptionalTextSchema(TEXT_LIMITS.longText).transform((text) => text ?? ''),
    photoUrls: z.array(z.string()).max(MAX_PHOTO_COUNT),
  })
  .refine(({ body, photoUrls }) => body || photoUrls.length > 0, {
    path: ['body'],
    message: t('timeline.contentRequired'),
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
