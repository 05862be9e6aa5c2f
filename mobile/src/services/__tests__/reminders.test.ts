import * as Notifications from 'expo-notifications'

import { reminders } from '../reminders'

const mockScheduled = new Map<string, object>()

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  scheduleNotificationAsync: jest.fn(async (request) => mockScheduled.set(request.identifier, request)),
  cancelScheduledNotificationAsync: async (identifier: string) => mockScheduled.delete(identifier),
  getPresentedNotificationsAsync: async () =>
    ['reminder:1', 'alert:1'].map((identifier) => ({ request: { identifier } })),
  dismissNotificationAsync: jest.fn(),
}))

const swimming = { title: 'Swimming', body: 'Today at 16:00', triggerTime: 2_000_000_000_000 }
const dentist = { ...swimming, title: 'Dentist' }

beforeEach(() => {
  mockScheduled.clear()
  jest.clearAllMocks()
})

it('keeps only the reminders of the latest of two concurrent calls', async () => {
  await Promise.all([reminders.replaceReminders([swimming]), reminders.replaceReminders([dentist])])

  expect([...mockScheduled.values()]).toMatchObject([
    { content: { title: 'Dentist' }, trigger: { type: 'date', date: dentist.triggerTime } },
  ])
})

it('does not schedule an unchanged reminder again', async () => {
  await reminders.replaceReminders([swimming])

  await reminders.replaceReminders([swimming, dentist])

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2)
})

it('clears scheduled and shown reminders, and no other notification', async () => {
  await reminders.replaceReminders([swimming])

  await reminders.clearReminders()

  expect(mockScheduled.size).toBe(0)
  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([['reminder:1']])
})
