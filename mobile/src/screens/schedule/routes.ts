import { PatternFormScreen } from './PatternFormScreen'
import type { PatternDraft } from './patternFormValues'
import { ScheduleScreen } from './ScheduleScreen'
import { SwapFormScreen } from './SwapFormScreen'
import type { SwapFormDraft } from './swapFormValues'
import { PackingItemFormScreen } from '../packing/PackingItemFormScreen'
import { PackingListScreen } from '../packing/PackingListScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type ScheduleRoutes = {
  Schedule: undefined
  PatternForm: { draft?: PatternDraft; childIds?: string[] } | undefined
  SwapForm: { date?: string; restoredHolidayId?: string; draft?: SwapFormDraft } | undefined
  PackingList: undefined
  PackingItemForm: { itemId: string }
}

export const scheduleScreens: ScreenDefinition[] = [
  { name: 'Schedule', component: ScheduleScreen, area: 'calendar' },
  { name: 'PatternForm', component: PatternFormScreen, area: 'calendar', requires: 'parent', isModal: true },
  { name: 'SwapForm', component: SwapFormScreen, area: 'calendar', requires: 'parent', isModal: true },
  { name: 'PackingList', component: PackingListScreen, area: 'calendar' },
  { name: 'PackingItemForm', component: PackingItemFormScreen, area: 'calendar', requires: 'edit', isModal: true },
]
