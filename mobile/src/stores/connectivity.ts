import { createStore, type StoreApi } from 'zustand'

export interface Connectivity {
  isDeviceOnline: boolean
  /** False from a request without a response until the next response. */
  isServerReachable: boolean
}

export type ConnectivityStore = StoreApi<Connectivity>

export function createConnectivityStore(): ConnectivityStore {
  return createStore<Connectivity>(() => ({ isDeviceOnline: true, isServerReachable: true }))
}

export function selectIsOnline(state: Connectivity): boolean {
  return state.isDeviceOnline && state.isServerReachable
}

/** Calls `listener` each time the state changes from offline to online. Returns the unsubscribe function. */
export function subscribeToReconnect(connectivity: ConnectivityStore, listener: () => void): () => void {
  return connectivity.subscribe((state, previousState) => {
    if (selectIsOnline(state) && !selectIsOnline(previousState)) listener()
  })
}
