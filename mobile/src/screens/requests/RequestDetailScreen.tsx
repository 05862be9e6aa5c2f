import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { RequestCard, RequestCardSkeleton } from './RequestCard'
import { useRequests } from '@/api/requests'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import type { ScreenProps } from '@/navigation/routes'
import { HistorySection } from '@/screens/history/HistorySection'
import { selectRecord } from '@/sync/useOverlaidList'

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  const { t } = useTranslation()
  const requests = useRequests()
  const query = selectRecord(requests, route.params.requestId)

  // A link from the change history can name a request beyond the loaded pages.
  const isOnLaterPage = query.data === null && requests.hasMore
  useEffect(() => {
    if (isOnLaterPage && !requests.error) requests.loadMore()
  }, [isOnLaterPage, requests])

  return (
    <Screen header={<ScreenHeader title={t('requests.detailTitle')} />}>
      <ScreenScrollView onRefresh={requests.refetch}>
        <QueryContent query={isOnLaterPage ? { ...query, data: undefined } : query} skeleton={<RequestCardSkeleton />}>
          {(request) => (
            <>
              <RequestCard request={request} />
              <HistorySection recordId={request.id} />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}
