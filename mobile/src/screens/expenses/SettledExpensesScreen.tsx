import { useTranslation } from 'react-i18next'

import { ExpenseList } from './ExpenseList'
import { useExpenses } from '@/api/expenses'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import type { ScreenProps } from '@/navigation/routes'
import { formatDateOfInstant } from '@/utils/formatDates'

export function SettledExpensesScreen({ route }: ScreenProps<'SettledExpenses'>) {
  const { t } = useTranslation()
  const query = useExpenses(route.params)
  const settledAt = query.data?.[0]?.settledAt
  const subtitle = settledAt ? formatDateOfInstant(settledAt, 'medium') : undefined
  const emptyState = (
    <EmptyState
      icon="rotate-ccw"
      title={t('expenses.settlement.reopenedTitle')}
      message={t('expenses.settlement.reopenedMessage')}
    />
  )

  return (
    <Screen header={<ScreenHeader title={t('expenses.settlement.expensesTitle')} subtitle={subtitle} />}>
      <ExpenseList query={query} emptyState={emptyState} hidesSettledChip />
    </Screen>
  )
}
