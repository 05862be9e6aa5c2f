import { t } from 'i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { Text } from './Text'
import { Touchable } from './Touchable'
import { getErrorMessage } from '@/api/errors'
import { elevation, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = 144
const MESSAGE_DURATION_MS = 3500
const ACTION_DURATION_MS = 6000
/** A screen reader's user has to move the focus to the action, which is the last element on the screen. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000
const NO_ANIMATION = { type: 'timing', duration: 0 } as const

interface ToastAction {
  label: string
  onPress(): void
}

async function getDurationMs(action: ToastAction | undefined): Promise<number> {
  if (!action) return MESSAGE_DURATION_MS
  return (await AccessibilityInfo.isScreenReaderEnabled()) ? SCREEN_READER_ACTION_DURATION_MS : ACTION_DURATION_MS
}

export function showToast(message: string, action?: ToastAction): void {
  const announcement = action ? t('common.toastWithAction', { message, action: action.label }) : message
  AccessibilityInfo.announceForAccessibility(announcement)
  void getDurationMs(action).then((visibilityTime) =>
    Toast.show({ type: 'message', text1: message, props: { action }, visibilityTime })
  )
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
      <View style={styles.message}>
        <Text variant="label" color="background">
          {text1}
        </Text>
      </View>
      {action && (
        // The library's swipe handler would otherwise take over a press that moves by more than 2 points.
        <Touchable cancelable={false} onPress={runAction} style={styles.action}>
          <Text variant="button" color="primaryTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const toastConfig: ToastConfig = { message: (params) => <MessageToast {...params} /> }

/** iOS presents a modal screen above the app's host, so one that stays open for a toast mounts a host of its own. */
export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined
  return <Toast config={toastConfig} position="bottom" bottomOffset={bottomOffset} animationConfig={animationConfig} />
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'box-none',
    maxWidth: '92%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    ...elevation.floating,
  },
  message: { pointerEvents: 'none', flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
