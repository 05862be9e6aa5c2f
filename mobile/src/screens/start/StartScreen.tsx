import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useProfile } from '@/api/family'
import { Card, RowCard } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { Mark } from '@/components/Mark'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import type { ScreenProps } from '@/navigation/routes'
import { StoredExports } from '@/screens/privacy/StoredExports'

export function StartScreen({ navigation }: ScreenProps<'Start'>) {
  const { t } = useTranslation()
  const name = useProfile().data?.displayName

  const header = (
    <TabHeader
      title={name ? t('start.greeting', { name }) : t('common.appName')}
      actions={<IconButton icon="user" label={t('modules.account')} onPress={() => navigation.navigate('Account')} />}
    />
  )

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <StoredExports />
        <Card style={styles.introduction}>
          <Mark width={260} />
          <Text variant="heading" isCentered>
            {t('start.title')}
          </Text>
          <Text isCentered>{t('start.message')}</Text>
        </Card>
        <RowCard>
          <ListRow
            icon="home"
            title={t('start.create')}
            subtitle={t('start.createDetail')}
            onPress={() => navigation.navigate('CreateFamily')}
          />
          <ListRow
            icon="key"
            title={t('start.join')}
            subtitle={t('start.joinDetail')}
            onPress={() => navigation.navigate('JoinFamily')}
          />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.xl, gap: spacing.sm },
})
