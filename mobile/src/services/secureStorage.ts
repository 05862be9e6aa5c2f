import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import type { TextStorage } from './types'

// Background tasks read the token while the phone is locked. It never moves to another device through a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/**
 * The iOS keychain outlives an uninstall and AsyncStorage does not, so an item counts only with its marker there.
 * Otherwise a reinstall would open the previous account, without its app lock.
 */
const getMarkerKey = (key: string) => `secureStorage/${key}`

export const secureStorage: TextStorage = {
  async getItem(key) {
    return (await AsyncStorage.getItem(getMarkerKey(key))) ? SecureStore.getItemAsync(key, options) : null
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, options)
    await AsyncStorage.setItem(getMarkerKey(key), 'true')
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
}
