import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from './Button'
import { Mark } from './Mark'
import { ErrorNotice } from './Notice'
import { Text } from './Text'
import { spacing } from '@/constants/layout'
import { useAppLock } from '@/hooks/useAppLock'
import { useColors } from '@/hooks/useColors'

/** The app lock's opaque screen. It fills its parent. */
export function LockCover() {
  const { t } = useTranslation()
  const { isLocked, unlock } = useAppLock()
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: useColors().background }]}>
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
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', padding: spacing.xl, gap: spacing.xl },
})
