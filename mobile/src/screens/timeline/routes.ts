import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type TimelineRoutes = {
  Timeline: { childId?: string } | undefined
}

export const timelineScreens: ScreenDefinition[] = []
