import { AccountScreen } from './AccountScreen'
import { DevicesScreen } from './DevicesScreen'
import { PasswordFormScreen } from './PasswordFormScreen'
import { ProfileFormScreen } from './ProfileFormScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type AccountRoutes = {
  Account: undefined
  ProfileForm: undefined
  PasswordForm: undefined
  Devices: undefined
}

/** These screens also work without a family. */
export const accountScreens: ScreenDefinition[] = [
  { name: 'Account', component: AccountScreen },
  { name: 'ProfileForm', component: ProfileFormScreen, isModal: true },
  { name: 'PasswordForm', component: PasswordFormScreen, isModal: true },
  { name: 'Devices', component: DevicesScreen },
]
