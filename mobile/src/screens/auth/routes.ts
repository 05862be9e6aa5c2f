import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type AuthRoutes = {
  SignIn: undefined
}

export const authScreens: ScreenDefinition[] = []
