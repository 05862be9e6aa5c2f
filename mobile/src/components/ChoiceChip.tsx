import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

interface ChoiceChipProps {
  label: string
  isSelected: boolean
  onPress(): void
  /** `button` is for a chip that opens a sheet. */
  role?: 'radio' | 'checkbox' | 'button'
  icon?: IconName
}

export function ChoiceChip({ label, isSelected, onPress, role = 'radio', icon }: ChoiceChipProps) {
  const colors = useColors()
  const foreground = isSelected ? 'onPrimary' : 'textSecondary'
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, fill]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

/** A row of filter chips that scrolls to the screen's edges. */
export function ChoiceChipBar({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.sheet,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1, fontSize: 15 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
