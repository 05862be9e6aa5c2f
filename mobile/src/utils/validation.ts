import { t } from 'i18next'
import { z } from 'zod/v3'

/** The lengths of the server's text types. A test compares them with openapi.json. */
export const TEXT_LIMITS = { name: 80, title: 200, shortText: 500, longText: 5000 }

export const MAX_PHONE_LENGTH = 40

type TextSchema<Output> = z.ZodType<Output, z.ZodTypeDef, string>

function createTextSchema(maxLength: number): TextSchema<string> {
  return z
    .string()
    .transform((text) => text.replaceAll('\0', '').trim())
    .refine((text) => text.length <= maxLength, t('validation.tooLong', { count: maxLength }))
}

export function createRequiredTextSchema(maxLength: number, message: string): TextSchema<string> {
  return createTextSchema(maxLength).refine(Boolean, message)
}

/** An empty input becomes null. */
export function createOptionalTextSchema(maxLength: number): TextSchema<string | null> {
  return createTextSchema(maxLength).transform((text) => text || null)
}
