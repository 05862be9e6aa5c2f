import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, Modal, Platform } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

import { LockCover } from '@/components/LockCover'
import { useAppLock } from '@/hooks/useAppLock'

/** Covers everything that is already presented, and prompts for authentication. */
export function LockOverlay() {
  const { t } = useTranslation()
  const { isLocked, unlock } = useAppLock()

  const promptUser = useEffectEvent(() => {
    Keyboard.dismiss()
    void unlock.run()
  })
  useEffect(() => {
    if (isLocked) promptUser()
  }, [isLocked])

  // iOS cannot present a Modal while a form or a sheet is presented.
  if (Platform.OS === 'ios')
    return (
      <FullWindowOverlay>
        <LockCover />
      </FullWindowOverlay>
    )
  return (
    <Modal
      aria-label={t('account.appLock.lockedTitle')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      <LockCover />
    </Modal>
  )
}
