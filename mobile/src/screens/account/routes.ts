import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type AccountRoutes = {
  Account: undefined
}

export const accountScreens: ScreenDefinition[] = []
