import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

export function isAppActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive'
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive)
}
