import { DeleteAccountScreen } from './DeleteAccountScreen'
import { DeleteFamilyScreen } from './DeleteFamilyScreen'
import { ExportScreen } from './ExportScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type PrivacyRoutes = {
  ExportData: undefined
  DeleteAccount: undefined
  DeleteFamily: undefined
}

/** Those without `requires` also work without a family. */
export const privacyScreens: ScreenDefinition[] = [
  { name: 'ExportData', component: ExportScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'DeleteFamily', component: DeleteFamilyScreen, requires: 'owner' },
]
