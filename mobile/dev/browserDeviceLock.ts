import type { DeviceLock } from '@/services/types'

/** The browser's confirmation dialog stands in for the system's prompt. */
export const browserDeviceLock: DeviceLock = {
  isAvailable: async () => true,
  authenticate: async (promptMessage) => window.confirm(promptMessage),
  setPreviewHidden: async () => {},
}
