import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import type { ComponentType } from 'react'

import type { Alert, NotificationTarget } from '@/api/schema'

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

export interface StoredFile {
  path: string
  sizeBytes: number
  modifiedAt: number
}

export interface DownloadOptions {
  /** Aborting it rejects the download. */
  signal?: AbortSignal
  onProgress?(receivedBytes: number): void
}

/** Private files at relative paths. Paths with account data start with `getAccountKeyPrefix`. Writes overwrite. */
export interface FileStore {
  /** A URI that images, viewers and `Sharing` can open. Undefined if there is no file at `path`. */
  findUri(path: string): Promise<string | undefined>
  /** Moves a file that `FilePicker` returned to `path`. Returns its size in bytes. */
  importFile(uri: string, path: string): Promise<number>
  /** Stores the whole response or nothing. Returns its size in bytes. */
  downloadFile(url: string, path: string, headers: Record<string, string>, options?: DownloadOptions): Promise<number>
  writeText(path: string, text: string): Promise<void>
  copyFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Succeeds also if there is no file at `path`. */
  deleteFile(path: string): Promise<void>
  /** Includes subdirectories. `prefix` ends with a slash. */
  listFiles(prefix: string): Promise<StoredFile[]>
  /** The value with which FormData sends the file. */
  createFormPart(path: string): Promise<Blob>
}

export interface PickedDocument {
  uri: string
  name: string
  sizeBytes: number
  /** The file's first bytes. */
  signature: Uint8Array
}

/** A cancelled picker returns nothing. Without the device permission, a function throws PermissionDeniedError. */
export interface FilePicker {
  pickPhotos(source: 'camera' | 'library', maxCount: number): Promise<string[]>
  pickDocument(): Promise<PickedDocument | undefined>
  /** Deletes the copy that `pickDocument` made, which would otherwise outlive a sign-out. */
  discardDocument(uri: string): void
  /** Returns the URI of an upright copy of at most 2048 px without metadata, which replaces the picked file. */
  compressImage(uri: string, mimeType: 'image/jpeg' | 'image/png'): Promise<string>
}

export interface Sharing {
  /** `uri` comes from `FileStore`. The recipient sees the file name in it. */
  shareFile(uri: string, mimeType: string): Promise<void>
  shareText(text: string): Promise<void>
}

export interface AddressBookEntry {
  name: string
  phones: { label?: string; number: string }[]
  email: string
}

export interface AddressBook {
  /** Opens the system's picker, so the app reads no other entry. Throws PermissionDeniedError. */
  pickEntry(): Promise<AddressBookEntry | undefined>
}

export interface PdfViewerProps {
  uri: string
  title: string
}

export type SocketConnection = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>
export type OpenSocket = (url: string) => SocketConnection

/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface NotificationService {
  /** An entry point calls this once, at module level. */
  initialize(runBackgroundTask: () => Promise<void>): void
  scheduleBackgroundTask(): Promise<void>
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  /** Null where the platform issues none. */
  getDeviceToken(): Promise<string | null>
  /** Replaces an earlier alert for the same record. */
  showAlert(alert: Alert): Promise<void>
  dismissAlertsExcept(recordIds: string[]): Promise<void>
  setBadgeCount(count: number): Promise<void>
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void
}

export interface DeviceLock {
  /** Whether the phone has a passcode or biometrics set up. */
  isAvailable(): Promise<boolean>
  /** Shows the system's prompt. Resolves to false if the user cancels or is not recognised. */
  authenticate(promptMessage: string): Promise<boolean>
  /** Hides the app's content in the app switcher. */
  setPreviewHidden(isHidden: boolean): Promise<void>
}

export interface Reminder {
  /** Milliseconds since the epoch. */
  triggerTime: number
  title: string
  body: string
  /** What a tap opens. */
  target?: NotificationTarget
}

export interface ReminderScheduler {
  /** Makes `reminders` the only ones that are scheduled. */
  replaceReminders(reminders: Reminder[]): Promise<void>
  /** Also removes those that are on the lock screen. */
  clearReminders(): Promise<void>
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
  deviceLock: DeviceLock
  openSocket: OpenSocket
  notifications: NotificationService
  reminders: ReminderScheduler
  billing: StoreBilling
  DatePicker: ComponentType<DatePickerProps>
  fileStore: FileStore
  filePicker: FilePicker
  sharing: Sharing
  addressBook: AddressBook
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>
}
