import { t } from 'i18next'
import { z } from 'zod/v3'

import { createRequiredTextSchema } from '@/utils/validation'

const MAX_QUESTION_LENGTH = 280

export const questionFormSchema = z.object({
  text: createRequiredTextSchema(MAX_QUESTION_LENGTH, t('expenses.question.required')),
})
