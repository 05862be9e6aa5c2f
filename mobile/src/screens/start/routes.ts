import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type StartRoutes = {
  Start: undefined
}

export const startScreens: ScreenDefinition[] = []
