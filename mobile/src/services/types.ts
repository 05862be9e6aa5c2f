import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import type { ComponentType } from 'react'

export interface TextStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export type KeyValueStorage = TextStorage &
  Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void
}

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string
  mode: 'date' | 'time'
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onConfirm(value: Date): void
  onCancel(): void
}

/** Everything that touches the device. An entry point passes the implementations to `<App>`. */
export interface Services {
  apiBaseUrl: string
  /** Encrypted by the operating system. Holds the session. */
  secureStorage: TextStorage
  /** One file per key. Holds the query cache, which can exceed the row limit of `keyValueStorage`. */
  cacheStorage: TextStorage
  /** Holds the write queue, drafts and preferences. Keys with account data start with `getAccountKeyPrefix`. */
  keyValueStorage: KeyValueStorage
  network: NetworkMonitor
  DatePicker: ComponentType<DatePickerProps>
}
