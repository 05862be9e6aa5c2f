import type { TextStorage } from '@/services/types'

const STORAGE_KEY = 'reminderSettings'

export interface ReminderSettings {
  /** Minutes of notice, at most one day. Null turns that kind of reminder off. */
  handovers: number | null
  events: number | null
  /** Without it, a reminder holds no title, name or location. */
  showsDetails: boolean
}

const DEFAULT_SETTINGS: ReminderSettings = { handovers: 60, events: 30, showsDetails: false }

export async function readReminderSettings(storage: TextStorage): Promise<ReminderSettings> {
  return { ...DEFAULT_SETTINGS, ...JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') }
}

export function saveReminderSettings(storage: TextStorage, settings: ReminderSettings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings))
}
