import { AppState } from 'react-native'

import type { Membership } from './membership'
import { receiveMessage, receiveReceipt } from './messageSync'
import type { ServerFrame } from '@/api/socketFrames'
import { subscribeToReconnect } from '@/stores/connectivity'

/** How long a refresh waits for the socket. A later `ready` frame causes a second refresh. */
const SOCKET_TIMEOUT_MS = 2000

async function handleFrame(membership: Membership, frame: ServerFrame): Promise<void> {
  const { refresher } = membership
  switch (frame.type) {
    case 'message':
      return receiveMessage(membership, frame.message)
    case 'read':
      return receiveReceipt(membership, frame)
    case 'change':
      if (frame.area) {
        await Promise.all([refresher.refreshScope(frame.area), refresher.refreshScope('notifications')])
        return
      }
      // The permissions come first, because they decide which areas are fetched.
      await refresher.refreshScope('account')
      return refresher.refreshAll()
    case 'error':
      // The family request meets the same refusal, and its handling signs out or purges.
      if (frame.status === 401 || frame.status === 403) await refresher.refreshScope('account')
      // A thread in the cache is no longer readable.
      if (frame.status === 404) await refresher.refreshScope('messages')
  }
}

/**
 * Keeps the socket connected and applies its frames. At launch, on reconnect and on return to the foreground it
 * refreshes every scope once the socket responds, because from then on each change arrives as a frame.
 * Returns the stop function.
 */
export function startLiveUpdates(membership: Membership): () => void {
  const { socket, account, refresher } = membership
  let refreshTimer: ReturnType<typeof setTimeout> | undefined

  function cancelScheduledRefresh(): void {
    clearTimeout(refreshTimer)
    account.isRefreshScheduled = false
  }

  function refreshAll(): void {
    cancelScheduledRefresh()
    void refresher.refreshAll()
  }

  function connectAndRefresh(): void {
    if (!account.connectivity.getState().isDeviceOnline) return
    if (!account.isRefreshScheduled) refreshTimer = setTimeout(refreshAll, SOCKET_TIMEOUT_MS)
    account.isRefreshScheduled = true
    socket.connect()
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') connectAndRefresh()
  })
  const stopFunctions = [
    () => appStateSubscription.remove(),
    socket.subscribe((frame) => {
      if (frame.type === 'ready' || (frame.type === 'pong' && account.isRefreshScheduled)) refreshAll()
      else void handleFrame(membership, frame)
    }),
    subscribeToReconnect(account.connectivity, connectAndRefresh),
    account.connectivity.subscribe(({ isDeviceOnline }) => {
      if (!isDeviceOnline) socket.disconnect()
    }),
    () => socket.disconnect(),
    cancelScheduledRefresh,
  ]
  connectAndRefresh()
  return () => stopFunctions.forEach((stop) => stop())
}
