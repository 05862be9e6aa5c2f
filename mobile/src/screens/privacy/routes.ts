import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type PrivacyRoutes = {
  ExportData: undefined
  DeleteAccount: undefined
  DeleteFamily: undefined
}

export const privacyScreens: ScreenDefinition[] = []
