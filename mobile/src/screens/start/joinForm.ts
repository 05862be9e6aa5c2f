import { t } from 'i18next'
import { z } from 'zod/v3'

import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@/utils/inviteCodes'

export const joinFormSchema = z.object({
  code: z
    .string()
    .transform(normalizeInviteCode)
    .pipe(z.string().length(INVITE_CODE_LENGTH, t('start.codeInvalid'))),
})
