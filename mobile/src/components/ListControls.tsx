import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/layout'

/** Search and filters that stay in place above a ScreenList. */
export function ListControls({ children }: PropsWithChildren) {
  return <View style={styles.controls}>{children}</View>
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
})
