import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'

/** One step of signing in or joining: a title, one sentence, then the step's fields and buttons. */
export function StepScreen({ title, message, children }: PropsWithChildren<{ title: string; message: string }>) {
  const { t } = useTranslation()
  return (
    <Screen offlineMessage={t('sync.offlineWithoutQueue')} header={<ScreenHeader />}>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text>{message}</Text>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
})
