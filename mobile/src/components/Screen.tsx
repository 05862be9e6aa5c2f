import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SyncBanner } from './SyncBanner'
import { useColors } from '@/hooks/useColors'

interface ScreenProps {
  header?: ReactNode
  /** Replaces the default text of the offline banner. `null` hides that banner. */
  offlineMessage?: string | null
}

/** The frame of every screen. Its children are a ScreenScrollView or a ScreenList, and any floating controls. */
export function Screen({ header, offlineMessage, children }: PropsWithChildren<ScreenProps>) {
  const { top, left, right } = useSafeAreaInsets()
  const backgroundColor = useColors().background
  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      <SyncBanner offlineMessage={offlineMessage} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
