import { AppState } from 'react-native'

import type { Membership } from './membership'
import { receiveMessage, receiveReceipt } from './messageSync'
import type { ServerFrame } from '@/api/socketFrames'
import { subscribeToReconnect } from '@/stores/connectivity'

async function handleFrame(membership: Membership, frame: ServerFrame): Promise<void> {
  const { refresher } = membership
  switch (frame.type) {
    case 'ready':
      return refresher.refreshAll()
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
  }
}

/** Keeps the socket connected while the device is online, and applies its frames. Returns the stop function. */
export function startLiveUpdates(membership: Membership): () => void {
  const { socket, account } = membership
  const updateConnection = () =>
    account.connectivity.getState().isDeviceOnline ? socket.connect() : socket.disconnect()

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') updateConnection()
  })
  const stopFunctions = [
    () => appStateSubscription.remove(),
    socket.subscribe((frame) => void handleFrame(membership, frame)),
    subscribeToReconnect(account.connectivity, updateConnection),
    account.connectivity.subscribe((state, previousState) => {
      if (state.isDeviceOnline !== previousState.isDeviceOnline) updateConnection()
    }),
    () => socket.disconnect(),
  ]
  updateConnection()
  return () => stopFunctions.forEach((stop) => stop())
}
