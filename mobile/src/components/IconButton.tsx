import { StyleSheet } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'
import type { ColorName } from '@/constants/colors'
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

const VARIANTS = {
  surface: { foreground: 'textPrimary', background: 'surface' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  plain: { foreground: 'textTertiary', background: undefined },
} satisfies Record<string, { foreground: ColorName; background: ColorName | undefined }>

interface IconButtonProps {
  icon: IconName
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  isDisabled?: boolean
}

export function IconButton({ icon, label, onPress, variant = 'surface', isDisabled }: IconButtonProps) {
  const colors = useColors()
  const { foreground, background } = VARIANTS[variant]
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, background && { backgroundColor: colors[background] }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
})
