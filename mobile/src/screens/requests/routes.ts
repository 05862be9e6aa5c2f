import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type RequestRoutes = {
  Requests: undefined
  HolidayRequestForm: { startDate?: string } | undefined
}

export const requestScreens: ScreenDefinition[] = []
