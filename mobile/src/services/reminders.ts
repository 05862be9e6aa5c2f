import * as Notifications from 'expo-notifications'
import { t } from 'i18next'
import { Platform } from 'react-native'

import type { Reminder, ReminderScheduler } from './types'
import { createMutex } from '@/utils/mutex'

const CHANNEL_ID = 'reminders'
const IDENTIFIER_PREFIX = 'reminder:'

/** Each operation reads the scheduled notifications and then changes them, so two must not interleave. */
const runExclusively = createMutex()

/** It holds the whole content, so a reminder that is already scheduled needs no call. */
function getIdentifier(reminder: Reminder): string {
  return IDENTIFIER_PREFIX + JSON.stringify(reminder)
}

function listReminderIdentifiers(requests: Notifications.NotificationRequest[]): string[] {
  return requests.map((request) => request.identifier).filter((identifier) => identifier.startsWith(IDENTIFIER_PREFIX))
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { title, body, target, triggerTime } = reminder
  await Notifications.scheduleNotificationAsync({
    identifier: getIdentifier(reminder),
    content: { title, body, data: target ? { target } : {}, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerTime, channelId: CHANNEL_ID },
  })
}

async function replaceScheduledReminders(newReminders: Reminder[]): Promise<void> {
  const scheduledIdentifiers = listReminderIdentifiers(await Notifications.getAllScheduledNotificationsAsync())
  const newIdentifiers = newReminders.map(getIdentifier)
  // Cancelling first keeps the total within iOS's limit.
  for (const identifier of scheduledIdentifiers) {
    if (!newIdentifiers.includes(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier)
  }

  const addedReminders = newReminders.filter((reminder) => !scheduledIdentifiers.includes(getIdentifier(reminder)))
  if (Platform.OS === 'android' && addedReminders.length > 0) {
    const channel = { name: t('reminders.title'), importance: Notifications.AndroidImportance.HIGH }
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel)
  }
  for (const reminder of addedReminders) await scheduleReminder(reminder)
}

export const reminders: ReminderScheduler = {
  replaceReminders: (newReminders) => runExclusively(() => replaceScheduledReminders(newReminders)),

  clearReminders: () =>
    runExclusively(async () => {
      await replaceScheduledReminders([])
      const presented = await Notifications.getPresentedNotificationsAsync()
      const identifiers = listReminderIdentifiers(presented.map((notification) => notification.request))
      await Promise.all(identifiers.map((identifier) => Notifications.dismissNotificationAsync(identifier)))
    }),
}
