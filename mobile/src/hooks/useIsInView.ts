import { useIsFocused } from '@react-navigation/native'

import { useAppLock } from './useAppLock'
import { useIsAppActive } from './useIsAppActive'

/** Whether the user can see this screen: it is on top, and the app is in the foreground and not locked. */
export function useIsInView(): boolean {
  return [useIsFocused(), useIsAppActive(), !useAppLock().isHidden].every(Boolean)
}
