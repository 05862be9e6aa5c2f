import { t } from 'i18next'
import { z } from 'zod/v3'

import type { ChildRead } from '@/api/schema'
import { createOptionalTextSchema, createRequiredTextSchema, TEXT_LIMITS } from '@/utils/validation'

export const childFormSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, t('children.nameRequired')),
  photoUrl: z.string().nullable(),
  birthDate: z.string().nullable(),
  primaryHome: z.enum(['A', 'B', 'both']),
  allergies: createOptionalTextSchema(TEXT_LIMITS.shortText),
  medication: createOptionalTextSchema(TEXT_LIMITS.shortText),
  school: createOptionalTextSchema(TEXT_LIMITS.shortText),
  clothingSizes: createOptionalTextSchema(TEXT_LIMITS.shortText),
  notes: createOptionalTextSchema(TEXT_LIMITS.longText),
})

export function getChildFormDefaults(child: ChildRead | undefined): z.input<typeof childFormSchema> {
  return {
    name: child?.name ?? '',
    photoUrl: child?.photoUrl ?? null,
    birthDate: child?.birthDate ?? null,
    primaryHome: child?.primaryHome ?? 'both',
    allergies: child?.allergies ?? '',
    medication: child?.medication ?? '',
    school: child?.school ?? '',
    clothingSizes: child?.clothingSizes ?? '',
    notes: child?.notes ?? '',
  }
}
