import type { PropsWithChildren } from 'react'
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { LockGuard } from './LockGuard'
import { Text } from './Text'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

const ANIMATION_DURATION_MS = 200
/** `onModalHide` fires before iOS has dismissed the view controller, and Android never fires `onDismiss`. */
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide'

interface SheetProps {
  isVisible: boolean
  title: string
  /** The user tapped the backdrop or pressed Android's back button. */
  onClose(): void
  /** The sheet has left the screen. iOS cannot present or dismiss another modal before that. */
  onHidden?(): void
}

/** A bottom sheet. This is the only importer of react-native-modal. */
export function Sheet({ isVisible, title, onClose, onHidden, children }: PropsWithChildren<SheetProps>) {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const isMotionReduced = useReducedMotion()

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...{ [HIDDEN_EVENT]: () => onHidden?.() }}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.45}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      avoidKeyboard
      style={styles.modal}
    >
      <LockGuard style={styles.guard}>
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </LockGuard>
    </Modal>
  )
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  guard: { justifyContent: 'flex-end' },
  sheet: { maxHeight: '88%', borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { padding: spacing.xl, gap: spacing.md },
})
