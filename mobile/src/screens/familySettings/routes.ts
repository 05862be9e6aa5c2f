import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type FamilySettingsRoutes = {
  FamilySettings: undefined
}

export const familySettingsScreens: ScreenDefinition[] = []
