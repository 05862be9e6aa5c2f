import { PatternFormScreen } from './PatternFormScreen'
import type { PatternDraft } from './patternFormValues'
import { ScheduleScreen } from './ScheduleScreen'
import { SwapFormScreen } from './SwapFormScreen'
import type { SwapFormDraft } from './swapFormValues'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type ScheduleRoutes = {
  Schedule: undefined
  PatternForm: { draft?: PatternDraft; childIds?: string[] } | undefined
  SwapForm: { date?: string; restoredHolidayId?: string; draft?: SwapFormDraft } | undefined
}

export const scheduleScreens: ScreenDefinition[] = [
  { name: 'Schedule', component: ScheduleScreen, area: 'calendar' },
  { name: 'PatternForm', component: PatternFormScreen, area: 'calendar', requires: 'parent', isModal: true },
  { name: 'SwapForm', component: SwapFormScreen, area: 'calendar', requires: 'parent', isModal: true },
]
