import { t } from 'i18next'
import { z } from 'zod'

import { createRequiredTextSchema, TEXT_LIMITS } from '@/utils/validation'

export const packingItemFormSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, () => t('packing.nameRequired')),
  isRegular: z.boolean(),
})
