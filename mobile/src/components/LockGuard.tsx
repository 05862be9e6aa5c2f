import { use, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { LockCover } from './LockCover'
import { AppLockContext } from '@/hooks/useAppLock'

interface LockGuardProps {
  cover?: ReactNode
  style?: StyleProp<ViewStyle>
}

/**
 * Shows `cover` in place of `children` while the app lock applies. They stay mounted, so a form keeps its input.
 * Each native modal needs its own guard, because one that opens during the lock is presented above the app's cover.
 */
export function LockGuard({ cover = <LockCover />, style, children }: PropsWithChildren<LockGuardProps>) {
  const isHidden = use(AppLockContext)?.isHidden ?? false
  return (
    <>
      <View aria-hidden={isHidden} collapsable={false} style={[styles.content, style, isHidden && styles.hidden]}>
        {children}
      </View>
      {isHidden && cover}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
})
