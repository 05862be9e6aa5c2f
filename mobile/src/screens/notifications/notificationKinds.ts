import type { NotificationKind } from '@/api/schema'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/constants/colors'
import type { Permissions } from '@/hooks/usePermissions'

interface KindDefinition {
  icon: IconName
  tone: Tone
  /** Whether the member can receive this kind at all. */
  isAvailable(permissions: Permissions): boolean
}

export const definitionsByKind: Record<NotificationKind, KindDefinition> = {
  messages: { icon: 'message-circle', tone: 'primary', isAvailable: ({ canView }) => canView('messages') },
  requests: { icon: 'send', tone: 'warning', isAvailable: ({ isParent }) => isParent },
  calendar: { icon: 'calendar', tone: 'primary', isAvailable: ({ canView }) => canView('calendar') },
  timeline: { icon: 'image', tone: 'success', isAvailable: ({ canView }) => canView('timeline') },
  expenses: { icon: 'credit-card', tone: 'primary', isAvailable: ({ canView }) => canView('expenses') },
  health: { icon: 'heart', tone: 'danger', isAvailable: ({ canView }) => canView('children') },
  deletions: { icon: 'trash-2', tone: 'neutral', isAvailable: () => true },
  members: { icon: 'users', tone: 'neutral', isAvailable: () => true },
}

export const NOTIFICATION_KINDS = Object.keys(definitionsByKind) as NotificationKind[]
