import { PackingItemFormScreen } from './PackingItemFormScreen'
import { PackingListScreen } from './PackingListScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type PackingRoutes = {
  PackingList: undefined
  PackingItemForm: { itemId: string }
}

export const packingScreens: ScreenDefinition[] = [
  { name: 'PackingList', component: PackingListScreen, area: 'calendar' },
  { name: 'PackingItemForm', component: PackingItemFormScreen, area: 'calendar', requires: 'edit', isModal: true },
]
