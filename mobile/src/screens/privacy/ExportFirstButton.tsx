import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'

export function ExportFirstButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      label={t('deletion.exportFirst')}
      icon="download"
      variant="secondary"
      onPress={() => navigation.navigate('ExportData')}
    />
  )
}
