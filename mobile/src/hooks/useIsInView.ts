import { useIsFocused } from '@react-navigation/native'

import { useIsAppActive } from './useIsAppActive'
import { useAppLock } from '@/screens/account/AppLock'

/** Whether the user can see this screen: it is on top, and the app is in the foreground and not locked. */
export function useIsInView(): boolean {
  return [useIsFocused(), useIsAppActive(), !useAppLock().isHidden].every(Boolean)
}
