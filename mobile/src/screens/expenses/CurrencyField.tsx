import { useQuery } from '@tanstack/react-query'
import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { ExpenseFormInput } from './expenseForm'
import { countriesQuery } from '@/api/countries'
import { SelectField } from '@/components/form/SelectField'
import { useFamily } from '@/hooks/useFamily'
import { buildCurrencyOptions } from '@/utils/currencies'

export function CurrencyField({ control }: { control: Control<ExpenseFormInput, unknown, unknown> }) {
  const { t } = useTranslation()
  const familyCurrency = useFamily().currency
  const selectedCurrency = useWatch({ control, name: 'currency' })
  const countries = useQuery({ ...countriesQuery, staleTime: Infinity }).data ?? []

  return (
    <SelectField
      control={control}
      name="currency"
      label={t('fields.currency')}
      hint={selectedCurrency === familyCurrency ? undefined : t('expenses.form.currencyHint')}
      icon="globe"
      options={buildCurrencyOptions(countries, [familyCurrency, selectedCurrency])}
    />
  )
}
