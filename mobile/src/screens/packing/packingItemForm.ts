import { t } from 'i18next'
import { z } from 'zod/v3'

import { createRequiredTextSchema, TEXT_LIMITS } from '@/utils/validation'

export const packingItemFormSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, t('packing.nameRequired')),
  isRegular: z.boolean(),
})
