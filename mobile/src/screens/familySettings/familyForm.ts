import { getLocales } from 'expo-localization'
import { t } from 'i18next'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod/v3'

import type { FamilyRead } from '@/api/schema'
import { deviceCalendar } from '@/utils/locale'
import { createRequiredTextSchema, TEXT_LIMITS } from '@/utils/validation'

const homeLabelSchema = createRequiredTextSchema(TEXT_LIMITS.name, t('familySettings.form.homeRequired'))
const choiceMessage = t('familySettings.form.choiceRequired')

export const familyFormSchema = z
  .object({
    name: createRequiredTextSchema(TEXT_LIMITS.name, t('familySettings.form.nameRequired')),
    homeALabel: homeLabelSchema,
    homeBLabel: homeLabelSchema,
    countryCode: z.string().length(2, choiceMessage),
    regionCode: z.string().transform((code) => code || null),
    currency: z.string().length(3, choiceMessage),
    timeZone: z.string().min(1, choiceMessage),
  })
  .refine(({ homeALabel, homeBLabel }) => !homeBLabel || homeALabel.toLowerCase() !== homeBLabel.toLowerCase(), {
    path: ['homeBLabel'],
    message: t('familySettings.form.homesAlike'),
  })

type FamilyFormInput = z.input<typeof familyFormSchema>

export type FamilyForm = UseFormReturn<FamilyFormInput, unknown, z.output<typeof familyFormSchema>>

/** A new family takes its country, currency and time zone from the device. */
export function getFamilyFormDefaults(family?: FamilyRead): FamilyFormInput {
  const [locale] = getLocales()
  return {
    name: family?.name ?? '',
    homeALabel: family?.homeALabel ?? '',
    homeBLabel: family?.homeBLabel ?? '',
    countryCode: family?.countryCode ?? locale.regionCode ?? '',
    regionCode: family?.regionCode ?? '',
    currency: family?.currency ?? locale.currencyCode ?? '',
    timeZone: family?.timeZone ?? deviceCalendar.timeZone ?? '',
  }
}
