import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import type { Home } from '@/api/schema'
import { useColors } from '@/hooks/useColors'

/** The background of a night's cell: one horizontal band for each of `homes`. */
export function HomeTints({ homes, style }: { homes: Home[]; style: StyleProp<ViewStyle> }) {
  const colors = useColors()
  return (
    <View style={[styles.tints, style]}>
      {homes.map((home) => (
        <View key={home} style={[styles.tint, { backgroundColor: colors[`home${home}Tint`] }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tints: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, overflow: 'hidden' },
  tint: { flex: 1 },
})
