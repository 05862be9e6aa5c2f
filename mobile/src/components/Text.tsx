import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import type { ColorName } from '@/constants/colors'
import { typography, type TextVariant } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'

export const MAX_FONT_SCALE = 2

/** Large type and controls scale less, as in the platforms' own text styles, so that a word still fits on a line. */
const MAX_SCALES_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.6,
  rowTitle: 1.8,
  button: 1.7,
  chip: 1.7,
}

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

export function Text({ variant = 'body', color, isCentered, maxFontSizeMultiplier, style, ...props }: TextProps) {
  const colors = useColors()
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary'
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? MAX_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[colorName] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  )
}
