import type { ReminderScheduler } from '@/services/types'

const STORAGE_KEY = 'scheduledReminders'

/** A browser cannot schedule notifications, so the plan is only stored for inspection. */
export const browserReminders: ReminderScheduler = {
  replaceReminders: async (reminders) => localStorage.setItem(STORAGE_KEY, JSON.stringify(reminders)),
  clearReminders: async () => localStorage.removeItem(STORAGE_KEY),
}
