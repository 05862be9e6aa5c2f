import { parse } from 'date-fns'
import { TextInput } from 'react-native'

import { createFakeDeviceLock } from './fakeDeviceLock'
import { createFakeFileServices } from './fakeFileServices'
import { createFakeNotifications } from './fakeNotifications'
import { createFakeReminders } from './fakeReminders'
import { createFakeStore } from './fakeStore'
import { openSocket } from '@/services/socket'
import type { DatePickerProps, KeyValueStorage, NetworkMonitor } from '@/services/types'

export function createMemoryStorage() {
  const entries = new Map<string, string>()
  const storage: KeyValueStorage = {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  }
  return { ...storage, entries }
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>()
  let isOnline = true
  const monitor: NetworkMonitor = {
    subscribe(listener) {
      listeners.add(listener)
      listener(isOnline)
      return () => listeners.delete(listener)
    },
  }
  return {
    ...monitor,
    setOnline(value: boolean) {
      isOnline = value
      listeners.forEach((listener) => listener(value))
    },
  }
}

function FakeDatePicker({ mode, value, onConfirm }: DatePickerProps) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'
  return <TextInput testID="date-picker" onChangeText={(text) => onConfirm(parse(text, pattern, value))} />
}

/** One phone. Its storage survives `restartApp`. */
export function createFakeServices() {
  return {
    apiBaseUrl: process.env.TEST_API_URL!,
    secureStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    network: createFakeNetwork(),
    deviceLock: createFakeDeviceLock(),
    openSocket,
    notifications: createFakeNotifications(),
    reminders: createFakeReminders(),
    billing: createFakeStore(),
    DatePicker: FakeDatePicker,
    ...createFakeFileServices(),
  }
}

export type FakeServices = ReturnType<typeof createFakeServices>
