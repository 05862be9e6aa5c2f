import * as BackgroundTask from 'expo-background-task'
import * as Notifications from 'expo-notifications'
import * as TaskManager from 'expo-task-manager'
import { t } from 'i18next'
import { Platform } from 'react-native'

import type { NotificationPermission, NotificationService } from './types'
import type { NotificationTarget } from '@/api/schema'

const TASK_NAME = 'collect-alerts'
const TASK_INTERVAL_MINUTES = 15
const CHANNEL_ID = 'updates'
/** Tells these notifications from scheduled reminders. */
const IDENTIFIER_PREFIX = 'alert:'

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

/** Android needs a channel before it shows a notification or the permission prompt. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  const channel = { name: t('notifications.channelName'), importance: Notifications.AndroidImportance.HIGH }
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel)
}

export const notifications: NotificationService = {
  initialize(runBackgroundTask) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    })
    TaskManager.defineTask(TASK_NAME, () =>
      runBackgroundTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed
      )
    )
  },

  scheduleBackgroundTask: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES }),

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel()
    return toPermission(await Notifications.requestPermissionsAsync())
  },

  // Android issues a token only to an app that includes Firebase.
  getDeviceToken: async () => (Platform.OS === 'ios' ? (await Notifications.getDevicePushTokenAsync()).data : null),

  async showAlert({ title, body, target }) {
    await createChannel()
    await Notifications.scheduleNotificationAsync({
      identifier: IDENTIFIER_PREFIX + target.recordId,
      content: { title, body, data: { target }, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    })
  },

  async dismissAlertsExcept(recordIds) {
    const keptIdentifiers = recordIds.map((recordId) => IDENTIFIER_PREFIX + recordId)
    const identifiers = (await Notifications.getPresentedNotificationsAsync())
      .map(({ request }) => request.identifier)
      .filter((identifier) => identifier.startsWith(IDENTIFIER_PREFIX) && !keptIdentifiers.includes(identifier))
    await Promise.all(identifiers.map((identifier) => Notifications.dismissNotificationAsync(identifier)))
  },

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count)
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const target = response?.notification.request.content.data?.target as NotificationTarget | undefined
      if (!target) return
      Notifications.clearLastNotificationResponse()
      listener(target)
    }

    handleResponse(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
  },
}
