import type { ParentRequest } from '@/api/requests'
import type { RequestStatus } from '@/api/schema'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/constants/colors'

export const ICON_BY_KIND: Record<ParentRequest['kind'], IconName> = { holiday: 'sun', swap: 'repeat', pattern: 'home' }

export const TONE_BY_STATUS: Record<RequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
}
