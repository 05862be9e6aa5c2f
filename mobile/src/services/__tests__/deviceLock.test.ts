import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

import { deviceLock } from '../deviceLock'

jest.mock('expo-local-authentication')
jest.mock('expo-screen-capture')

it.each([
  [SecurityLevel.NONE, false],
  [SecurityLevel.SECRET, true],
])('reports security level %d as available: %s', async (level, isAvailable) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level)

  expect(await deviceLock.isAvailable()).toBe(isAvailable)
})

it('does not authenticate a user who cancels', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' })

  expect(await deviceLock.authenticate('Unlock')).toBe(false)
})

it("hides the preview with the platform's mechanism", async () => {
  await deviceLock.setPreviewHidden(true)

  expect(Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled()
})
