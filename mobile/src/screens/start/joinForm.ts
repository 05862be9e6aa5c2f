import { t } from 'i18next'
import { z } from 'zod'

import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@/utils/inviteCodes'

export const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, { error: () => t('start.codeInvalid') }),
})
