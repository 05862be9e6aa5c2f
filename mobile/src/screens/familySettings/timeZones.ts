import { t } from 'i18next'

import type { Option } from '@/components/SegmentedControl'

/** "America/New_York" becomes "New York time". Hermes has no `Intl.DisplayNames`. */
export function formatTimeZone(timeZone: string): string {
  if (timeZone === 'UTC') return t('familySettings.form.universalTime')
  return t('familySettings.form.cityTime', { city: timeZone.split('/').at(-1)!.replaceAll('_', ' ') })
}

/** One option for each distinct IANA name, ordered by label. */
export function buildTimeZoneOptions(timeZones: (string | null | undefined)[]): Option<string>[] {
  return [...new Set(timeZones)]
    .flatMap((timeZone) => (timeZone ? [{ value: timeZone, label: formatTimeZone(timeZone) }] : []))
    .sort((first, second) => (first.label < second.label ? -1 : 1))
}
