import { t } from 'i18next'
import { z } from 'zod/v3'

export const exportFormSchema = z
  .object({ startDate: z.string(), endDate: z.string() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: t('expenses.export.order'),
  })
