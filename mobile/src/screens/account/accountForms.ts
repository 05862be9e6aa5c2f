import { t } from 'i18next'
import { z } from 'zod/v3'

import type { IdentityProof } from './IdentityProofField'
import { codeSchema, displayNameSchema, enteredPasswordSchema, newPasswordSchema } from '@/screens/auth/authForms'
import { createOptionalTextSchema, MAX_PHONE_LENGTH } from '@/utils/validation'

/** The value of an IdentityProofField. Its output is the `code` or `currentPassword` of a request body. */
export const identityProofSchema = z.custom<IdentityProof>().transform(({ method, text }, context) => {
  const result = (method === 'password' ? enteredPasswordSchema : codeSchema).safeParse(text)
  if (result.success) return method === 'password' ? { currentPassword: result.data } : { code: result.data }
  const message = method === 'unsentCode' ? t('account.codeRequired') : result.error.issues[0]!.message
  context.addIssue({ code: 'custom', message })
  return z.NEVER
})

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  phone: createOptionalTextSchema(MAX_PHONE_LENGTH),
})

export const passwordFormSchema = z.object({ proof: identityProofSchema, password: newPasswordSchema })
