import { useState, type ReactNode, type Ref } from 'react'
import {
  StyleSheet,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native'

import { Icon, type IconName } from '../Icon'
import { MAX_FONT_SCALE } from '../Text'
import { useInputBoxStyle } from './Field'
import { spacing } from '@/constants/layout'
import { typography } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'

export interface TextInputProps extends NativeTextInputProps {
  /** Read by screen readers. TextField also shows it. */
  label: string
  icon?: IconName
  trailing?: ReactNode
  hasError?: boolean
  ref?: Ref<NativeTextInput>
}

export function TextInput({ label, icon, trailing, hasError, style, onFocus, onBlur, ...inputProps }: TextInputProps) {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={useInputBoxStyle({ isFocused, hasError })}>
      {icon && <Icon name={icon} color="textTertiary" />}
      <NativeTextInput
        aria-label={label}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.textPrimary }, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
})
