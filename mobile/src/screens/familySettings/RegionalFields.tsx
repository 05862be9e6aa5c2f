import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FamilyForm } from './familyForm'
import { buildTimeZoneOptions } from './timeZones'
import { countriesQuery } from '@/api/countries'
import type { CountryRead, RegionRead } from '@/api/schema'
import { SelectField } from '@/components/form/SelectField'
import { useSubmitBlock } from '@/components/form/useSubmitBlock'
import { QueryContent } from '@/components/QueryContent'
import type { Option } from '@/components/SegmentedControl'
import { SkeletonFields } from '@/components/Skeleton'
import { buildCurrencyOptions } from '@/utils/currencies'
import { deviceCalendar } from '@/utils/locale'

const buildNamedOption = ({ code, name }: RegionRead): Option<string> => ({ value: code, label: name })

/** Country, region, currency and time zone. */
export function RegionalFields({ form }: { form: FamilyForm }) {
  const query = useQuery(countriesQuery)
  // LoadedFields supplies a missing currency.
  useSubmitBlock(query.isPending && !form.getValues('currency'))
  return (
    <QueryContent query={query} isSection skeleton={<SkeletonFields fieldCount={3} />}>
      {(countries) => <LoadedFields form={form} countries={countries} />}
    </QueryContent>
  )
}

function LoadedFields({ form, countries }: { form: FamilyForm; countries: CountryRead[] }) {
  const { t } = useTranslation()
  const { control, setValue, formState } = form
  const [countryCode, currency, timeZone] = useWatch({ control, name: ['countryCode', 'currency', 'timeZone'] })
  const findCountry = (code: string) => countries.find((country) => country.code === code)
  const country = findCountry(countryCode)

  // Some devices report a country and no currency.
  useEffect(() => {
    if (!currency && country) setValue('currency', country.currency, { shouldValidate: true })
  }, [currency, country, setValue])

  function applyCountryDefaults(code: string): void {
    setValue('regionCode', '')
    setValue('currency', findCountry(code)?.currency ?? currency, { shouldValidate: true })
  }

  return (
    <>
      <SelectField
        control={control}
        name="countryCode"
        label={t('fields.countryCode')}
        hint={t(
          `familySettings.form.${country?.hasPublicHolidays === false ? 'countryWithoutHolidays' : 'countryHint'}`
        )}
        icon="globe"
        options={countries.map(buildNamedOption)}
        onPick={applyCountryDefaults}
      />
      {country && country.regions.length > 0 && (
        <SelectField
          control={control}
          name="regionCode"
          label={t('fields.regionCode')}
          icon="map-pin"
          options={[
            { value: '', label: t('familySettings.form.wholeCountry') },
            ...country.regions.map(buildNamedOption),
          ]}
        />
      )}
      <SelectField
        control={control}
        name="currency"
        label={t('fields.currency')}
        icon="credit-card"
        options={buildCurrencyOptions(countries, [currency])}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('familySettings.form.timeZoneHint')}
        icon="clock"
        options={buildTimeZoneOptions([
          ...(country?.timeZones ?? []),
          timeZone,
          formState.defaultValues?.timeZone,
          deviceCalendar.timeZone,
        ])}
      />
    </>
  )
}
