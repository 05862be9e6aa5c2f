import AsyncStorage from '@react-native-async-storage/async-storage'

import { addressBook } from './addressBook'
import { cacheStorage } from './cacheStorage'
import { DatePicker } from './DatePicker'
import { deviceLock } from './deviceLock'
import { filePicker } from './filePicker'
import { fileStore } from './fileStore'
import { network } from './network'
import { notifications } from './notifications'
import { PdfViewer } from './PdfViewer'
import { reminders } from './reminders'
import { secureStorage } from './secureStorage'
import { sharing } from './sharing'
import { openSocket } from './socket'
import { storeBilling } from './storeBilling'
import type { Services } from './types'

export function createDeviceServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    secureStorage,
    cacheStorage,
    keyValueStorage: AsyncStorage,
    network,
    deviceLock,
    openSocket,
    notifications,
    reminders,
    billing: storeBilling,
    DatePicker,
    fileStore,
    filePicker,
    sharing,
    addressBook,
    PdfViewer,
  }
}
