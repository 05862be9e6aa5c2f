import { HolidayRequestFormScreen } from './HolidayRequestFormScreen'
import { RequestDetailScreen } from './RequestDetailScreen'
import { RequestsScreen } from './RequestsScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type RequestRoutes = {
  Requests: undefined
  RequestDetail: { requestId: string }
  HolidayRequestForm: { startDate?: string } | undefined
}

export const requestScreens: ScreenDefinition[] = [
  { name: 'Requests', component: RequestsScreen, area: 'calendar', requires: 'parent' },
  { name: 'RequestDetail', component: RequestDetailScreen, area: 'calendar', requires: 'parent' },
  {
    name: 'HolidayRequestForm',
    component: HolidayRequestFormScreen,
    area: 'calendar',
    requires: 'parent',
    isModal: true,
  },
]
