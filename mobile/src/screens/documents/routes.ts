import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type DocumentRoutes = {
  Documents: { childId?: string } | undefined
}

export const documentScreens: ScreenDefinition[] = []
