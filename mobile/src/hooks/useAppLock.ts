import { createContext } from 'react'

import type { Action } from './useAction'
import { useRequiredContext } from './useRequiredContext'

interface AppLockState {
  isEnabled: boolean
  /** Whether the lock covers the app now. */
  isHidden: boolean
  /** False while the app is only covered in the background. */
  isLocked: boolean
  unlock: Action<[]>
  /** Asks the user to authenticate first, and changes nothing if they cancel. */
  setEnabled(isEnabled: boolean): Promise<void>
}

/** Null while signed out. */
export const AppLockContext = createContext<AppLockState | null>(null)

export function useAppLock(): AppLockState {
  return useRequiredContext(AppLockContext, 'AppLockContext')
}
