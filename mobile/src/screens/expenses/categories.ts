import type { ExpenseCategory } from '@/api/schema'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/constants/colors'

export const CATEGORY_APPEARANCES: Record<ExpenseCategory, { icon: IconName; tone: Tone }> = {
  school: { icon: 'book-open', tone: 'primary' },
  clothing: { icon: 'shopping-bag', tone: 'warning' },
  health: { icon: 'heart', tone: 'success' },
  activities: { icon: 'activity', tone: 'neutral' },
  other: { icon: 'tag', tone: 'neutral' },
}

export const CATEGORIES = Object.keys(CATEGORY_APPEARANCES) as ExpenseCategory[]
