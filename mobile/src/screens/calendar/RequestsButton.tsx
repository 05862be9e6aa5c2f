import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { usePendingRequests } from '@/api/requests'
import { Button } from '@/components/Button'
import { joinDetails } from '@/utils/text'

export function RequestsButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pendingCount = usePendingRequests().length
  return (
    <Button
      label={joinDetails(t('modules.requests'), pendingCount > 0 && String(pendingCount))}
      variant="surface"
      isCompact
      maxFontScale={1.3}
      onPress={() => navigation.navigate('Requests')}
    />
  )
}
