import type { CountryRead } from '@/api/schema'
import type { Option } from '@/components/SegmentedControl'

/**
 * The currencies of `countries` and `extraCodes`, ordered by label. The names come from the server, because Hermes
 * has no `Intl.DisplayNames`. A currency that no country uses is labelled with its code alone.
 */
export function buildCurrencyOptions(
  countries: Pick<CountryRead, 'currency' | 'currencyName'>[],
  extraCodes: string[]
): Option<string>[] {
  const namesByCode = new Map(countries.map(({ currency, currencyName }) => [currency, currencyName]))
  return [...new Set([...namesByCode.keys(), ...extraCodes.filter(Boolean)])]
    .map((code) => ({ value: code, label: namesByCode.get(code) ? `${namesByCode.get(code)} (${code})` : code }))
    .sort((first, second) => (first.label < second.label ? -1 : 1))
}
