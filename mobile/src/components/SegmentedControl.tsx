import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Text } from './Text'
import { Touchable } from './Touchable'
import { elevation, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

/** The segments share one row. */
const MAX_SEGMENT_FONT_SCALE = 1.4

export interface Option<Value> {
  value: Value
  label: string
}

interface SegmentedControlProps<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange(value: Value): void
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value>({ label, options, value, onChange, style }: SegmentedControlProps<Value>) {
  const colors = useColors()
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.neutralTint }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surface, ...elevation.card }]}>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textTertiary'}
                isCentered
                maxFontSizeMultiplier={MAX_SEGMENT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radii.pill },
})
