import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

export function ChipRow({ isCentered, children }: PropsWithChildren<{ isCentered?: boolean }>) {
  return <View style={[styles.row, isCentered && styles.centered]}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  centered: { justifyContent: 'center' },
})
