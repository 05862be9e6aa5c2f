import { t } from 'i18next'

import { calculateAgeInMonths, type DateString } from '@/utils/dates'

/** Months until the second birthday, then years. */
export function formatAge(birthDate: DateString, today: DateString): string {
  const monthCount = Math.max(0, calculateAgeInMonths(birthDate, today))
  if (monthCount < 24) return t('children.ageInMonths', { count: monthCount })
  return t('children.ageInYears', { count: Math.floor(monthCount / 12) })
}
