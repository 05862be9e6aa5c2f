import { t } from 'i18next'
import { z } from 'zod'

export const exportFormSchema = z
  .object({ startDate: z.string(), endDate: z.string() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: () => t('expenses.export.order'),
  })
