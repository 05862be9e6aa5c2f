import { FamilyFormScreen } from './FamilyFormScreen'
import { FamilySettingsScreen } from './FamilySettingsScreen'
import { MemberScreen } from './MemberScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'
import { JoinFamilyScreen } from '@/screens/start/JoinFamilyScreen'

export type FamilySettingsRoutes = {
  FamilySettings: undefined
  FamilyForm: undefined
  Member: { userId: string }
}

export const familySettingsScreens: ScreenDefinition[] = [
  { name: 'FamilySettings', component: FamilySettingsScreen },
  { name: 'FamilyForm', component: FamilyFormScreen, requires: 'owner', isModal: true },
  { name: 'Member', component: MemberScreen },
  { name: 'JoinFamily', component: JoinFamilyScreen },
]
