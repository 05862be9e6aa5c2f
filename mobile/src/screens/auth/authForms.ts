import { t } from 'i18next'
import { z } from 'zod/v3'

import { createRequiredTextSchema, TEXT_LIMITS } from '@/utils/validation'

const PASSWORD_LENGTH = { min: 8, max: 128 }

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, t('auth.emailInvalid'))

export const codeSchema = z
  .string()
  .transform((text) => text.replace(/\D/g, ''))
  .pipe(z.string().length(6, t('auth.codeInvalid')))

export const enteredPasswordSchema = z.string().min(1, t('auth.passwordRequired'))

// The server counts code points, not UTF-16 units.
export const newPasswordSchema = z
  .string()
  .refine((text) => [...text].length >= PASSWORD_LENGTH.min, t('auth.passwordTooShort', { count: PASSWORD_LENGTH.min }))
  .refine((text) => [...text].length <= PASSWORD_LENGTH.max, t('validation.tooLong', { count: PASSWORD_LENGTH.max }))

export const displayNameSchema = createRequiredTextSchema(TEXT_LIMITS.name, t('auth.displayNameRequired'))

export const emailFormSchema = z.object({ email: emailSchema })
export const codeFormSchema = z.object({ code: codeSchema })
export const passwordSignInFormSchema = z.object({ email: emailSchema, password: enteredPasswordSchema })
export const resetPasswordFormSchema = z.object({ code: codeSchema, password: newPasswordSchema })
export const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  password: z
    .string()
    .transform((text) => text || undefined)
    .pipe(newPasswordSchema.optional()),
})
