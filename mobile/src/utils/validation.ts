import { t } from 'i18next'
import { z } from 'zod'

/** The lengths of the server's text types. A test compares them with openapi.json. */
export const TEXT_LIMITS = { name: 80, title: 200, shortText: 500, longText: 5000 }

export const MAX_PHONE_LENGTH = 40

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .max(maxLength, { error: () => t('validation.tooLong', { count: maxLength }) })
}

export function createRequiredTextSchema(maxLength: number, getMessage: () => string): z.ZodString {
  return createTextSchema(maxLength).min(1, { error: getMessage })
}

/** An empty input becomes null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null)
}
