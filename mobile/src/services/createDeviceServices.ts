import AsyncStorage from '@react-native-async-storage/async-storage'

import { cacheStorage } from './cacheStorage'
import { DatePicker } from './DatePicker'
import { network } from './network'
import { secureStorage } from './secureStorage'
import { storeBilling } from './storeBilling'
import type { Services } from './types'

export function createDeviceServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    secureStorage,
    cacheStorage,
    keyValueStorage: AsyncStorage,
    network,
    billing: storeBilling,
    DatePicker,
  }
}
