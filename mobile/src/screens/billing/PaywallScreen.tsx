import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { PurchaseActions } from './PurchaseActions'
import { Button } from '@/components/Button'
import { RowCard } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { Mark } from '@/components/Mark'
import { Screen } from '@/components/Screen'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useFamily } from '@/hooks/useFamily'
import { useFontScale } from '@/hooks/useFontScale'

const BENEFITS = [
  { name: 'coparent', icon: 'user-plus' },
  { name: 'guardians', icon: 'shield' },
  { name: 'noSubscription', icon: 'check-circle' },
] as const

/** Below this window height, divided by the font scale, the mark is omitted, which keeps the price in view. */
const MIN_HEIGHT_WITH_MARK = 700

export function PaywallScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { height } = useWindowDimensions()
  const { fontScale, isLargeText } = useFontScale()
  const { unlocked: isUnlocked } = useFamily()
  const state = isUnlocked ? 'unlocked' : 'locked'

  const header = (
    <View style={styles.header}>
      <IconButton icon="x" label={t('common.close')} onPress={navigation.goBack} />
    </View>
  )
  const benefits = (
    <RowCard>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={isUnlocked ? 'success' : 'primary'}
          title={t(`billing.benefits.${name}.title`)}
          subtitle={t(`billing.benefits.${name}.detail`)}
        />
      ))}
    </RowCard>
  )

  return (
    <Screen header={header} offlineMessage={t('billing.offline')}>
      <ScreenScrollView>
        {height / fontScale >= MIN_HEIGHT_WITH_MARK && <Mark width={260} />}
        <View style={styles.introduction}>
          <Text variant="title" role="heading" isCentered>
            {t(`billing.${state}.title`)}
          </Text>
          <Text isCentered style={styles.message}>
            {t(`billing.${state}.message`)}
          </Text>
        </View>
        {/* With large text the benefits fill the screen, and would push the price out of view. */}
        {!isLargeText && benefits}
        <View style={styles.actions}>
          {isUnlocked ? <Button label={t('billing.continue')} onPress={navigation.goBack} /> : <PurchaseActions />}
        </View>
        {isLargeText && benefits}
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
  message: { maxWidth: 320, alignSelf: 'center' },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
})
