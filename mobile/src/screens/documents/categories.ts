import type { DocumentCategory } from '@/api/schema'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/constants/colors'
import { buildCategoryOptions } from '@/utils/categories'

export const CATEGORY_APPEARANCES: Record<DocumentCategory, { icon: IconName; tone: Tone }> = {
  medical: { icon: 'heart', tone: 'success' },
  school: { icon: 'book-open', tone: 'primary' },
  id: { icon: 'user', tone: 'warning' },
  other: { icon: 'file-text', tone: 'neutral' },
}

export const getCategoryOptions = () => buildCategoryOptions(CATEGORY_APPEARANCES)
