import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { elevation, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useFontScale } from '@/hooks/useFontScale'

export function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, { backgroundColor: useColors().surface }]}>
      <Icon name={icon} size={22} color="primary" />
      <Text variant="label" color="primary" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

/** A figure with its caption, such as "Messages / 2 unread". */
export function SummaryTile({ caption, value, onPress }: { caption: string; value: string; onPress(): void }) {
  const backgroundColor = useColors().surface
  const flexBasis = useFontScale().isLargeText ? '100%' : '48%'
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.summary, { backgroundColor, flexBasis }]}>
      <Text variant="caption">{caption}</Text>
      <Text variant="heading">{value}</Text>
    </Touchable>
  )
}

export function TileGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    ...elevation.card,
  },
  // Tiles are equally wide until large text makes a label exceed this. The grid then has fewer columns.
  label: { minWidth: 82 },
  summary: { paddingHorizontal: spacing.lg, gap: 0, alignItems: 'flex-start' },
})
