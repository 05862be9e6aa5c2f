import AsyncStorage from '@react-native-async-storage/async-storage'

import { BrowserDatePicker } from './BrowserDatePicker'
import { browserDeviceLock } from './browserDeviceLock'
import { browserFileServices } from './browserFileServices'
import { browserNotifications } from './browserNotifications'
import { browserReminders } from './browserReminders'
import { openSocket } from '@/services/socket'
import type { NetworkMonitor, Services } from '@/services/types'
import { createFakeStore, type FakeOutcome } from '@test/fakeStore'

const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const report = () => listener(navigator.onLine)
    const controller = new AbortController()
    window.addEventListener('online', report, { signal: controller.signal })
    window.addEventListener('offline', report, { signal: controller.signal })
    report()
    return () => controller.abort()
  },
}

/** Stand-ins for the browser preview. End-to-end tests select their server through `apiBaseUrl` in localStorage. */
export function createBrowserServices(apiPort: number): Services {
  return {
    apiBaseUrl: localStorage.getItem('apiBaseUrl') ?? `http://${location.hostname}:${apiPort}`,
    secureStorage: AsyncStorage,
    cacheStorage: AsyncStorage,
    keyValueStorage: AsyncStorage,
    network: browserNetwork,
    deviceLock: browserDeviceLock,
    openSocket,
    notifications: browserNotifications,
    reminders: browserReminders,
    billing: createFakeStore((new URLSearchParams(location.search).get('store') ?? 'paid') as FakeOutcome),
    DatePicker: BrowserDatePicker,
    ...browserFileServices,
  }
}
