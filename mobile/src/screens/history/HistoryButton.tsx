import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/IconButton'

/** Opens a record's history from a screen or row without a HistorySection. */
export function HistoryButton({ recordId }: { recordId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <IconButton
      icon="clock"
      variant="plain"
      label={t('history.title')}
      onPress={() => navigation.navigate('Activity', { recordId })}
    />
  )
}
