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

export interface StoreTransaction {
  /** The `providerRef` of the purchase that the server records for it. */
  id: string
  platform: 'ios' | 'android'
  receipt: string
}

/** The store's billing for the Family Setup Unlock. A call rejects if the store fails. */
export interface StoreBilling {
  getPrice(): Promise<string>
  /** `pending` is a purchase that has no receipt yet. `subscribe` reports its completion. */
  buy(): Promise<StoreTransaction | 'pending' | 'cancelled'>
  /** Can ask the user to authenticate, so call it only on a tap. */
  restore(): Promise<StoreTransaction[]>
  listUnfinishedTransactions(): Promise<StoreTransaction[]>
  finishTransaction(transaction: StoreTransaction): Promise<void>
  /** Calls `listener` when a transaction changes outside `buy`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void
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
  billing: StoreBilling
  DatePicker: ComponentType<DatePickerProps>
}
