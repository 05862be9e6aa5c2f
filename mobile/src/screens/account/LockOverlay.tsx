import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

import { Button } from '@/components/Button'
import { Mark } from '@/components/Mark'
import { ErrorNotice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'
import { useColors } from '@/hooks/useColors'

interface LockOverlayProps {
  /** False while the app is only covered in the background. */
  isLocked: boolean
  onUnlock(): Promise<void>
}

export function LockOverlay({ isLocked, onUnlock }: LockOverlayProps) {
  const { t } = useTranslation()
  const backgroundColor = useColors().background
  const unlock = useAction(onUnlock)

  const promptUser = useEffectEvent(() => {
    Keyboard.dismiss()
    void unlock.run()
  })
  useEffect(() => {
    if (isLocked) promptUser()
  }, [isLocked])

  const content = (
    <View style={[StyleSheet.absoluteFill, styles.content, { backgroundColor }]}>
      <Mark width={280} />
      {isLocked && (
        <>
          <Text variant="heading" role="heading" isCentered>
            {t('account.appLock.lockedTitle')}
          </Text>
          <ErrorNotice error={unlock.error} />
          <Button label={t('account.appLock.unlock')} icon="unlock" onPress={unlock.run} />
        </>
      )}
    </View>
  )

  // iOS cannot present a Modal while a form or a sheet is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>
  return (
    <Modal
      aria-label={t('account.appLock.lockedTitle')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {content}
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', padding: spacing.xl, gap: spacing.xl },
})
