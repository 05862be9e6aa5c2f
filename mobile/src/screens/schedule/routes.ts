import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type ScheduleRoutes = {
  Schedule: undefined
  SwapForm: { date?: string; restoredHolidayId?: string } | undefined
  PackingList: undefined
}

export const scheduleScreens: ScreenDefinition[] = []
