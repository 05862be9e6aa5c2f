import type { Reminder, ReminderScheduler } from '@/services/types'

export function createFakeReminders(): ReminderScheduler & { scheduled: Reminder[] } {
  const fake = {
    scheduled: [] as Reminder[],
    replaceReminders: async (reminders: Reminder[]) => void (fake.scheduled = reminders),
    clearReminders: async () => void (fake.scheduled = []),
  }
  return fake
}
