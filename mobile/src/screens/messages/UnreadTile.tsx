import { useTranslation } from 'react-i18next'

import { useUnreadMessageCount } from '@/api/messages'
import { SummaryTile } from '@/components/Tile'
import { linksByArea } from '@/navigation/moduleLinks'
import { useOpenDestination } from '@/navigation/useOpenDestination'

export function UnreadTile() {
  const { t } = useTranslation()
  const openDestination = useOpenDestination()
  const count = useUnreadMessageCount()
  if (count === undefined) return null

  return (
    <SummaryTile
      caption={t('modules.messages')}
      value={count > 0 ? t('messages.unreadCount', { count }) : t('messages.allRead')}
      onPress={() => openDestination(linksByArea.messages.destination)}
    />
  )
}
