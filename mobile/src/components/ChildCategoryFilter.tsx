import { useTranslation } from 'react-i18next'

import { ChildFilterChips } from './ChildFilterChips'
import { ChoiceChip, ChoiceChipBar } from './ChoiceChip'
import { useDialogs } from './Dialog'
import type { IconName } from './Icon'

export interface RecordFilter<Category> {
  childId?: string
  category?: Category
}

interface ChildCategoryFilterProps<Category> {
  filter: RecordFilter<Category>
  categories: { value: Category; label: string; icon: IconName }[]
  onChange(filter: RecordFilter<Category>): void
}

/** A chip for each child, and one that chooses a category. */
export function ChildCategoryFilter<Category>({ filter, categories, onChange }: ChildCategoryFilterProps<Category>) {
  const { t } = useTranslation()
  const { chooseOption } = useDialogs()
  const selectedCategory = categories.find(({ value }) => value === filter.category)

  async function chooseCategory(): Promise<void> {
    const options = [{ value: null, label: t('files.allCategories') }, ...categories]
    const category = await chooseOption<Category | null>({ title: t('fields.category'), options })
    if (category !== undefined) onChange({ ...filter, category: category ?? undefined })
  }

  return (
    <ChoiceChipBar>
      <ChildFilterChips childId={filter.childId} onChange={(childId) => onChange({ ...filter, childId })} />
      <ChoiceChip
        role="button"
        icon={selectedCategory?.icon ?? 'filter'}
        label={selectedCategory?.label ?? t('fields.category')}
        isSelected={Boolean(selectedCategory)}
        onPress={chooseCategory}
      />
    </ChoiceChipBar>
  )
}
