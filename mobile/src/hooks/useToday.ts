import { startOfMinute } from 'date-fns/startOfMinute'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { getToday, type DateString } from '@/utils/dates'

const POLL_INTERVAL_MS = 60_000

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS)
  const subscription = AppState.addEventListener('change', onChange)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

/** The device's date. The component renders again after midnight. */
export function useToday(): DateString {
  return useSyncExternalStore(subscribeToClock, getToday)
}

/** The start of the current minute, in milliseconds since the epoch. The component renders again every minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfMinute(new Date()).getTime())
}
