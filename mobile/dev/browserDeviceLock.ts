import type { DeviceLock } from '@/services/types'

/** The browser's confirmation dialog replaces the system's prompt. */
export const browserDeviceLock: DeviceLock = {
  isAvailable: async () => true,
  authenticate: async (promptMessage) => window.confirm(promptMessage),
  setPreviewHidden: async () => {},
}
