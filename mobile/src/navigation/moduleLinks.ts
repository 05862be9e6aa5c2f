import type { Destination } from './routes'
import type { Area } from '@/api/areas'
import type { IconName } from '@/components/Icon'

interface ModuleLink {
  icon: IconName
  destination: Destination
}

export const linksByArea: Record<Area, ModuleLink> = {
  calendar: { icon: 'calendar', destination: { name: 'Tabs', params: { screen: 'Calendar' } } },
  children: { icon: 'smile', destination: { name: 'Tabs', params: { screen: 'Family' } } },
  timeline: { icon: 'image', destination: { name: 'Timeline', params: undefined } },
  messages: { icon: 'message-circle', destination: { name: 'Tabs', params: { screen: 'Messages' } } },
  contacts: { icon: 'phone', destination: { name: 'Contacts', params: undefined } },
  documents: { icon: 'file-text', destination: { name: 'Documents', params: undefined } },
  wishlist: { icon: 'gift', destination: { name: 'Wishlist', params: undefined } },
  expenses: { icon: 'credit-card', destination: { name: 'Tabs', params: { screen: 'Expenses' } } },
}

export const AREAS = Object.keys(linksByArea) as Area[]
