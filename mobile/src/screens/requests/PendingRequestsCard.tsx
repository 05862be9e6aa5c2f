import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RequestSyncChip } from './RequestSyncChip'
import { usePendingRequests } from '@/api/requests'
import { RowCard } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ListRow } from '@/components/ListRow'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'
import { formatRequestDates, getDestination, getRequestSubject } from '@/utils/requestText'
import { joinDetails } from '@/utils/text'

const MAX_ROW_COUNT = 3

/** Today's pending requests, those that wait for the user first. Without any it renders nothing. */
export function PendingRequestsCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { userId } = useAccount()
  const { getMemberName } = useMembers()
  const requests = usePendingRequests().sort(
    (first, second) => Number(first.requesterId === userId) - Number(second.requesterId === userId)
  )

  return (
    <RowCard>
      {requests.slice(0, MAX_ROW_COUNT).map((request) => {
        const isRequester = request.requesterId === userId
        const tone = isRequester ? 'neutral' : 'warning'
        const titleKey = `requests.${isRequester ? 'youAskedFor' : 'askedFor'}.${getRequestSubject(request)}` as const
        return (
          <ListRow
            key={request.id}
            icon="send"
            tone={tone}
            title={t(titleKey, { name: getMemberName(request.requesterId) })}
            subtitle={joinDetails(formatRequestDates(request, 'short'), getDestination(request))}
            trailing={
              !request.syncStatus && (
                <Chip tone={tone} label={isRequester ? t('requests.waiting') : t('requests.reply')} />
              )
            }
            footer={<RequestSyncChip status={request.syncStatus} />}
            onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
          />
        )
      })}
      {requests.length > MAX_ROW_COUNT && (
        <ListRow
          title={t('requests.seeAllPending', { count: requests.length })}
          onPress={() => navigation.navigate('Requests')}
        />
      )}
    </RowCard>
  )
}
