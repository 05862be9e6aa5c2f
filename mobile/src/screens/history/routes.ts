import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type HistoryRoutes = {
  Activity: undefined
  RecentlyDeleted: undefined
}

export const historyScreens: ScreenDefinition[] = []
