import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import * as ScreenCapture from 'expo-screen-capture'
import { Platform } from 'react-native'

import type { DeviceLock } from './types'

const MAX_BLUR_INTENSITY = 1

export const deviceLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setPreviewHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync()
    }
    // Android hides the preview through FLAG_SECURE, which also blocks screenshots.
    return isHidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync()
  },
}
