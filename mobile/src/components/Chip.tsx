import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import type { Tone } from '@/constants/colors'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

interface ChipProps {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  return (
    // The outer row keeps the chip at its own width inside a column.
    <View style={styles.row}>
      <View style={[styles.chip, { backgroundColor: useColors()[`${tone}Tint`] }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="chip" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    // Fully round on one line, and clear of the text on several.
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
})
