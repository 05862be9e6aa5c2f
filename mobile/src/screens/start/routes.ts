import { CreateFamilyScreen } from './CreateFamilyScreen'
import { JoinFamilyScreen } from './JoinFamilyScreen'
import { StartScreen } from './StartScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'
import { accountScreens } from '@/screens/account/routes'
import { privacyScreens } from '@/screens/privacy/routes'

export type StartRoutes = {
  Start: undefined
  CreateFamily: undefined
  JoinFamily: { code: string } | undefined
}

export const startScreens: ScreenDefinition[] = [
  { name: 'Start', component: StartScreen },
  { name: 'CreateFamily', component: CreateFamilyScreen },
  { name: 'JoinFamily', component: JoinFamilyScreen },
  ...accountScreens,
  ...privacyScreens.filter((screen) => !screen.requires),
]
