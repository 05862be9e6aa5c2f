import { useTranslation } from 'react-i18next'

import { CATEGORIES } from './categories'
import { usePayerText } from './usePayerText'
import { NO_FILTER, type ExpenseFilter } from '@/api/expenses'
import { Button } from '@/components/Button'
import { ChoiceChip, ChoiceChipBar } from '@/components/ChoiceChip'
import { ChoiceGroup } from '@/components/form/ChoiceField'
import { Field } from '@/components/form/Field'
import type { Option } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { useChildNames } from '@/hooks/useChildNames'
import { useMembers } from '@/hooks/useMembers'

interface FilterProps {
  filter: ExpenseFilter
  onChange(filter: ExpenseFilter): void
}

interface FilterGroup {
  field: keyof ExpenseFilter
  label: string
  options: Option<string>[]
}

export function isFilterActive(filter: ExpenseFilter): boolean {
  return Object.values(filter).some(Boolean)
}

function useFilterGroups(): FilterGroup[] {
  const { t } = useTranslation()
  const { children } = useChildNames()
  const { activeMembers } = useMembers()
  const getPayerText = usePayerText()
  const groups: FilterGroup[] = [
    {
      field: 'status',
      label: t('expenses.filter.status'),
      options: (['unsettled', 'settled'] as const).map((value) => ({ value, label: t(`expenses.${value}`) })),
    },
    {
      field: 'childId',
      label: t('fields.childId'),
      options: children.map(({ id, name }) => ({ value: id, label: name })),
    },
    {
      field: 'category',
      label: t('fields.category'),
      options: CATEGORIES.map((value) => ({ value, label: t(`fieldValues.${value}`) })),
    },
    {
      field: 'payerId',
      label: t('expenses.filter.payer'),
      options: activeMembers.map(({ userId }) => ({ value: userId, label: getPayerText(userId) })),
    },
  ]
  return groups.filter((group) => group.options.length > 0)
}

function FilterChip({
  field,
  option,
  filter,
  onChange,
}: FilterProps & { field: FilterGroup['field']; option: Option<string> }) {
  const isSelected = filter[field] === option.value
  return (
    <ChoiceChip
      role="checkbox"
      label={option.label}
      isSelected={isSelected}
      onPress={() => onChange({ ...filter, [field]: isSelected ? undefined : option.value })}
    />
  )
}

/** The common filters, and any other that is active. */
export function ExpenseFilterBar(props: FilterProps) {
  const { t } = useTranslation()
  const { filter, onChange } = props
  const groups = useFilterGroups()
  return (
    <ChoiceChipBar>
      <ChoiceChip
        role="checkbox"
        label={t('expenses.filter.all')}
        isSelected={!isFilterActive(filter)}
        onPress={() => onChange(NO_FILTER)}
      />
      {groups.flatMap(({ field, options }) =>
        options
          .filter(({ value }) => field === 'childId' || value === 'unsettled' || value === filter[field])
          .map((option) => <FilterChip key={option.value} field={field} option={option} {...props} />)
      )}
    </ChoiceChipBar>
  )
}

export function ExpenseFilterSheet({
  isVisible,
  onClose,
  ...props
}: FilterProps & { isVisible: boolean; onClose(): void }) {
  const { t } = useTranslation()
  const groups = useFilterGroups()
  return (
    <Sheet isVisible={isVisible} title={t('expenses.filter.title')} onClose={onClose}>
      {groups.map(({ field, label, options }) => (
        <Field key={field} label={label}>
          <ChoiceGroup role="group" label={label}>
            {options.map((option) => (
              <FilterChip key={option.value} field={field} option={option} {...props} />
            ))}
          </ChoiceGroup>
        </Field>
      ))}
      <Button label={t('common.done')} onPress={onClose} />
      <Button label={t('expenses.filter.clear')} variant="plain" isCompact onPress={() => props.onChange(NO_FILTER)} />
    </Sheet>
  )
}
