import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useScheduleReminders } from './useScheduleReminders'

/** Keeps the phone's reminders in step with the calendar. `sync/localData` clears them when access ends. */
export function ReminderEffects() {
  const scheduleReminders = useScheduleReminders()

  useEffect(() => {
    const updateReminders = () => void scheduleReminders().catch(console.warn)
    updateReminders()
    // The notification permission may have been granted, and earlier reminders may have made room for later ones.
    const subscription = AppState.addEventListener('change', updateReminders)
    return () => subscription.remove()
  }, [scheduleReminders])

  return null
}
