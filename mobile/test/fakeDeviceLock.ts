export function createFakeDeviceLock() {
  const state = { hasScreenLock: true, acceptsUser: true, isPreviewHidden: false }
  return {
    state,
    isAvailable: async () => state.hasScreenLock,
    authenticate: async () => state.acceptsUser,
    setPreviewHidden: async (isHidden: boolean) => void (state.isPreviewHidden = isHidden),
  }
}
