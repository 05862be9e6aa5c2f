import { NotificationSettingsScreen } from './NotificationSettingsScreen'
import { NotificationsScreen } from './NotificationsScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type NotificationRoutes = {
  Notifications: undefined
  NotificationSettings: undefined
}

export const notificationScreens: ScreenDefinition[] = [
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
]
