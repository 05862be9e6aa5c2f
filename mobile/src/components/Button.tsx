import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { ColorName } from '@/constants/colors'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  surface: { foreground: 'primary', background: 'surface' },
  plain: { foreground: 'primary', background: undefined },
  danger: { foreground: 'danger', background: 'dangerTint' },
  plainDanger: { foreground: 'danger', background: undefined },
} satisfies Record<string, { foreground: ColorName; background: ColorName | undefined }>

interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isCompact?: boolean
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  accessibilityLabel?: string
  /** For a button in a row that cannot wrap. */
  maxFontScale?: number
  style?: StyleProp<ViewStyle>
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, isBusy, accessibilityLabel, style } = props
  const colors = useColors()
  const { foreground, background } = VARIANTS[variant]

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text
        variant="button"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={props.maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
})
