import { useTranslation } from 'react-i18next'

import { SettlementCard } from './SettlementCard'
import { useSettlements } from '@/api/settlements'
import { EmptyState } from '@/components/EmptyState'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'

export function SettlementsScreen() {
  const { t } = useTranslation()
  const query = useSettlements()
  const emptyState = (
    <EmptyState
      icon="check-circle"
      title={t('expenses.settlement.emptyTitle')}
      message={t('expenses.settlement.emptyMessage')}
    />
  )

  return (
    <Screen header={<ScreenHeader title={t('expenses.settlement.history')} />}>
      <ScreenList
        data={query.data}
        keyExtractor={(settlement) => settlement.id}
        renderItem={({ item }) => <SettlementCard settlement={item} />}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
        onEndReached={query.loadMore}
        onRefresh={query.refetch}
      />
    </Screen>
  )
}
