import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ICON_BY_KIND, TONE_BY_STATUS } from './requestAppearance'
import { RequestSyncChip } from './RequestSyncChip'
import type { ParentRequest } from '@/api/requests'
import { Chip } from '@/components/Chip'
import { ListRow } from '@/components/ListRow'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'
import type { Synced } from '@/sync/types'
import { formatRequestDates, formatRequestTitle, getDestination } from '@/utils/requestText'
import { joinDetails } from '@/utils/text'

export function RequestRow({ request }: { request: Synced<ParentRequest> }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { getMemberName } = useMembers()
  const isRequester = request.requesterId === useAccount().userId
  const requester = isRequester
    ? t('requests.youAsked')
    : t('requests.memberAsked', { name: getMemberName(request.requesterId) })
  const tone = TONE_BY_STATUS[request.status]

  return (
    <ListRow
      icon={ICON_BY_KIND[request.kind]}
      tone={tone}
      title={getDestination(request) || formatRequestTitle(request)}
      subtitle={joinDetails(formatRequestDates(request, 'short'), requester)}
      trailing={!request.syncStatus && <Chip tone={tone} label={t(`requests.statuses.${request.status}`)} />}
      footer={<RequestSyncChip status={request.syncStatus} />}
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    />
  )
}
