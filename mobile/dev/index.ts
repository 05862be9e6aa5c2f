import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { registerApp } from '../registerApp'
import { stubBrowserBackHandler } from './browserBackHandler'
import { reportBrowserFontScale } from './browserFontScale'
import { createBrowserServices } from './browserServices'
import { applyBrowserStyles } from './browserStyles'
import { createDeviceServices } from '@/services/createDeviceServices'
import type { Services } from '@/services/types'
import { createFakeStore } from '@test/fakeStore'

const API_PORT = 8000

function createPhoneServices(): Services {
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`)
  return { ...createDeviceServices(`http://${hostname}:${API_PORT}`), billing: createFakeStore() }
}

if (Platform.OS === 'web') {
  applyBrowserStyles()
  reportBrowserFontScale()
  stubBrowserBackHandler()
}
registerApp(Platform.OS === 'web' ? createBrowserServices(API_PORT) : createPhoneServices())
