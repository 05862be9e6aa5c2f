import type { PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { useScrollProps, type ScrollOptions } from './useScrollProps'
import { spacing } from '@/constants/layout'

/** Leaves room below the focused field for its error and the next control. */
const KEYBOARD_CLEARANCE = 96

export function ScreenScrollView({ children, ...options }: PropsWithChildren<ScrollOptions>) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(options)
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
})
