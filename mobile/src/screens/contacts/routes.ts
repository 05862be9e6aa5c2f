import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type ContactRoutes = {
  Contacts: undefined
}

export const contactScreens: ScreenDefinition[] = []
