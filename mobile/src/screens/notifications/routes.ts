import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type NotificationRoutes = {
  Notifications: undefined
  NotificationSettings: undefined
}

export const notificationScreens: ScreenDefinition[] = []
