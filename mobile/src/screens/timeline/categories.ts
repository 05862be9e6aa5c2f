import type { TimelineCategory } from '@/api/schema'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/constants/colors'
import { buildCategoryOptions } from '@/utils/categories'

export const CATEGORY_APPEARANCES: Record<TimelineCategory, { icon: IconName; tone: Tone }> = {
  general: { icon: 'sun', tone: 'neutral' },
  health: { icon: 'heart', tone: 'success' },
  school: { icon: 'book-open', tone: 'primary' },
  milestone: { icon: 'star', tone: 'warning' },
}

export const getCategoryOptions = () => buildCategoryOptions(CATEGORY_APPEARANCES)
