import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import type { ColorName } from '@/constants/colors'
import { typography, type TextVariant } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'

export const MAX_FONT_SCALE = 2

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textSecondary',
  caption: 'textTertiary',
  section: 'textTertiary',
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
}

export function Text({ variant = 'body', color, isCentered, style, ...props }: TextProps) {
  const colors = useColors()
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary'
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[colorName] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  )
}
