import type { ReactElement } from 'react'

import { ExpenseRow } from './ExpenseRow'
import type { useExpenses } from '@/api/expenses'
import { RowCardSegment } from '@/components/Card'
import { QueryContent } from '@/components/QueryContent'
import { ScreenList } from '@/components/ScreenList'
import { useMembership } from '@/sync/contexts'

interface ExpenseListProps {
  query: ReturnType<typeof useExpenses>
  emptyState: ReactElement
  header?: ReactElement
  skeleton?: ReactElement
  showsRunningBalance?: boolean
  hidesSettledChip?: boolean
  hasFloatingButton?: boolean
}

export function ExpenseList(props: ExpenseListProps) {
  const { query, emptyState, header, skeleton, hasFloatingButton, ...rowProps } = props
  const { refresher } = useMembership()
  const expenses = query.data ?? []
  return (
    <ScreenList
      data={expenses}
      keyExtractor={(expense) => expense.id}
      renderItem={({ item, index }) => (
        <RowCardSegment isFirst={index === 0} isLast={index === expenses.length - 1}>
          <ExpenseRow expense={item} {...rowProps} />
        </RowCardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      onEndReached={query.loadMore}
      onRefresh={() => refresher.refreshScope('expenses')}
      hasFloatingButton={hasFloatingButton}
    />
  )
}
