import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Mark } from '@/components/Mark'
import { Text } from '@/components/Text'

export function WelcomeCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Card>
      <Mark width={256} />
      <Text variant="heading" isCentered>
        {t('today.setupTitle')}
      </Text>
      <Text isCentered>{t('today.setupMessage')}</Text>
      <Button label={t('children.addFirst')} icon="plus" onPress={() => navigation.navigate('ChildForm')} />
    </Card>
  )
}
