import * as BackgroundTask from 'expo-background-task'
import * as Notifications from 'expo-notifications'
import * as TaskManager from 'expo-task-manager'
import { Platform } from 'react-native'

import { notifications } from '../notifications'
import type { NotificationTarget } from '@/api/schema'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const target: NotificationTarget = { recordType: 'thread', recordId: 'thread-id', action: 'created' }

beforeEach(() => jest.clearAllMocks())

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status as never)

  expect(await notifications.getPermission()).toBe(expectedPermission)
})

it('shows an alert at once, under the identifier of its record', async () => {
  await notifications.showAlert({ title: 'Porchlight', body: 'New message', target, createdAt: '' })

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert:thread-id',
    content: { title: 'Porchlight', body: 'New message', data: { target }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
  })
})

it('dismisses neither kept alerts nor reminders', async () => {
  const presented = ['alert:kept', 'alert:seen', 'reminder'].map((identifier) => ({ request: { identifier } }))
  jest.mocked(Notifications.getPresentedNotificationsAsync).mockResolvedValue(presented as never)

  await notifications.dismissAlertsExcept(['kept'])

  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([['alert:seen']])
})

it('reports and clears the tap that launched the app', () => {
  const response = { notification: { request: { content: { data: { target } } } } }
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as never)
  const listener = jest.fn()

  notifications.subscribeToTaps(listener)

  expect(listener.mock.calls).toEqual([[target]])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
})

it('schedules the task that it defines, and reports its failure', async () => {
  notifications.initialize(() => Promise.reject(new Error('offline')))
  await notifications.scheduleBackgroundTask()
  const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0]!

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 })
  expect(await runTask({} as never)).toBe(BackgroundTask.BackgroundTaskResult.Failed)
})
