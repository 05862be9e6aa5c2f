import type { Alert, NotificationTarget } from '@/api/schema'
import type { NotificationPermission, NotificationService } from '@/services/types'

/** The phone's notification centre. Set `permission` and `promptAnswer` before the app asks. */
export function createFakeNotifications() {
  let tapListener: ((target: NotificationTarget) => void) | undefined
  let launchTarget: NotificationTarget | undefined

  const fake = {
    permission: 'undetermined' as NotificationPermission,
    promptAnswer: 'granted' as NotificationPermission,
    shownAlerts: [] as Alert[],
    badgeCount: 0,
    isBackgroundTaskScheduled: false,

    tapAlert({ target }: Alert) {
      if (tapListener) tapListener(target)
      else launchTarget = target
    },
  }

  const service: NotificationService = {
    initialize() {},
    scheduleBackgroundTask: async () => void (fake.isBackgroundTaskScheduled = true),
    getPermission: async () => fake.permission,
    requestPermission: async () => (fake.permission = fake.promptAnswer),
    getDeviceToken: async () => 'fake-device-token',
    showAlert: async (alert) => void fake.shownAlerts.push(alert),
    async dismissAlertsExcept(recordIds) {
      fake.shownAlerts = fake.shownAlerts.filter((alert) => recordIds.includes(alert.target.recordId))
    },
    setBadgeCount: async (count) => void (fake.badgeCount = count),
    subscribeToTaps(listener) {
      tapListener = listener
      if (launchTarget) listener(launchTarget)
      launchTarget = undefined
      return () => (tapListener = undefined)
    },
  }
  return Object.assign(fake, service)
}
