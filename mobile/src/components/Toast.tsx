import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { Text } from './Text'
import { Touchable } from './Touchable'
import { getErrorMessage } from '@/api/errors'
import { elevation, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = 144

interface ToastAction {
  label: string
  onPress(): void
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message)
  Toast.show({ type: 'message', text1: message, props: { action }, visibilityTime: action ? 6000 : 3500 })
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error))
}

function MessageToast({ text1, props: { action }, isVisible, hide }: ToastConfigParams<{ action?: ToastAction }>) {
  const colors = useColors()
  if (!isVisible) return null

  function runAction(): void {
    hide()
    action?.onPress()
  }

  return (
    <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
      <Text variant="label" color="background" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="button" color="primaryTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const toastConfig: ToastConfig = { message: (params) => <MessageToast {...params} /> }

export function ToastHost() {
  return <Toast config={toastConfig} position="bottom" bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET} />
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    ...elevation.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
