import { t } from 'i18next'
import { z } from 'zod/v3'

import type { ContactRead } from '@/api/schema'
import { toDialableNumber } from '@/utils/phone'
import { createOptionalTextSchema, createRequiredTextSchema, MAX_PHONE_LENGTH, TEXT_LIMITS } from '@/utils/validation'

const MAX_EMAIL_LENGTH = 254
/** Enough to tell numbers apart, and few enough to ignore a country code or trunk prefix. */
const COMPARED_DIGIT_COUNT = 9

/** Address books wrap numbers in invisible direction marks such as U+202A and U+202C. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
}

export const contactFormSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, t('contacts.nameRequired')),
  role: createOptionalTextSchema(TEXT_LIMITS.name).transform((text) => text ?? ''),
  phone: z
    .string()
    .transform(removeInvisibleCharacters)
    .pipe(createOptionalTextSchema(MAX_PHONE_LENGTH))
    .refine((phone) => !phone || /\d/.test(phone), t('contacts.phoneInvalid')),
  email: createOptionalTextSchema(MAX_EMAIL_LENGTH).pipe(z.string().email(t('contacts.emailInvalid')).nullable()),
  childIds: z.array(z.string()),
  notes: createOptionalTextSchema(TEXT_LIMITS.longText),
})

export type ContactFormValues = z.input<typeof contactFormSchema>

export function getContactFormDefaults(contact: Partial<ContactRead>): ContactFormValues {
  return {
    name: contact.name ?? '',
    role: contact.role ?? '',
    phone: contact.phone ?? '',
    email: contact.email ?? '',
    childIds: contact.childIds ?? [],
    notes: contact.notes ?? '',
  }
}

type ContactIdentity = Pick<ContactRead, 'name' | 'phone' | 'email'>

function getIdentifiers({ name, phone, email }: ContactIdentity): string[] {
  const digits = toDialableNumber(phone ?? '').slice(-COMPARED_DIGIT_COUNT)
  return [name, digits, email ?? ''].map((text) => text.trim().toLowerCase()).filter(Boolean)
}

/** Returns a contact with the same name, phone number or email address. */
export function findDuplicate(contacts: ContactRead[], candidate: ContactIdentity): ContactRead | undefined {
  const identifiers = getIdentifiers(candidate)
  return contacts.find((contact) => getIdentifiers(contact).some((identifier) => identifiers.includes(identifier)))
}
