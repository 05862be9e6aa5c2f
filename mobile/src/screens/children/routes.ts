import { ChildFormScreen } from './ChildFormScreen'
import { ChildProfileScreen } from './ChildProfileScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type ChildRoutes = {
  ChildProfile: { childId: string }
  ChildForm: { childId: string } | undefined
}

export const childScreens: ScreenDefinition[] = [
  { name: 'ChildProfile', component: ChildProfileScreen, area: 'children' },
  { name: 'ChildForm', component: ChildFormScreen, area: 'children', requires: 'parent', isModal: true },
]
