import type { NotificationPermission, NotificationService } from '@/services/types'

const PERMISSION_KEY = 'notificationPermission'

const getPermission = async () => (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission

/** The preview has no lock screen, icon or background task. It grants the permission and logs each alert. */
export const browserNotifications: NotificationService = {
  initialize() {},
  async scheduleBackgroundTask() {},
  getPermission,
  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted')
    return getPermission()
  },
  getDeviceToken: async () => null,
  showAlert: async ({ title, body }) => console.info(`${title}: ${body}`),
  async dismissAlertsExcept() {},
  async setBadgeCount() {},
  subscribeToTaps: () => () => {},
}
