import { ActivityScreen } from './ActivityScreen'
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type HistoryRoutes = {
  /** With `recordId`, the whole history of that record. */
  Activity: { recordId: string } | undefined
  RecentlyDeleted: undefined
}

export const historyScreens: ScreenDefinition[] = [
  { name: 'Activity', component: ActivityScreen },
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
]
