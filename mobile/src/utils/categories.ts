import { t } from 'i18next'

import type { DocumentCategory, TimelineCategory } from '@/api/schema'

/** The options of a category field or filter, in the key order of `appearances`. */
export function buildCategoryOptions<Category extends DocumentCategory | TimelineCategory, Icon>(
  appearances: Record<Category, { icon: Icon }>
): { value: Category; label: string; icon: Icon }[] {
  return (Object.keys(appearances) as Category[]).map((value) => ({
    value,
    label: t(`fieldValues.${value as DocumentCategory | TimelineCategory}`),
    icon: appearances[value].icon,
  }))
}
