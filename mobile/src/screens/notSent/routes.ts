import { NotSentScreen } from './NotSentScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type NotSentRoutes = {
  NotSent: undefined
}

export const notSentScreens: ScreenDefinition[] = [{ name: 'NotSent', component: NotSentScreen }]
