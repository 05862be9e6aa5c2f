import { useTranslation } from 'react-i18next'

import { CATEGORY_APPEARANCES } from './categories'
import { getExpenseLabel, useRunningSeries } from '@/api/expenses'
import { RowCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { SyncChip } from '@/components/SyncChip'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { formatDate } from '@/utils/formatDates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

export function RepeatsScreen({ navigation }: ScreenProps<'ExpenseRepeats'>) {
  const { t } = useTranslation()
  const { isParent } = usePermissions()
  const query = useRunningSeries()
  const addAction = {
    icon: 'plus',
    label: t('expenses.repeat.add'),
    onPress: () => navigation.navigate('ExpenseForm', { isMonthly: true }),
  } as const
  const addButton = isParent && Boolean(query.data?.length) && <IconButton {...addAction} />

  return (
    <Screen header={<ScreenHeader title={t('expenses.repeat.title')} actions={addButton} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(expenses) =>
            expenses.length === 0 ? (
              <EmptyState
                icon="repeat"
                title={t('expenses.repeat.emptyTitle')}
                message={t('expenses.repeat.emptyMessage')}
                action={isParent ? addAction : undefined}
              />
            ) : (
              <RowCard>
                {expenses.map((expense) => (
                  <ListRow
                    key={expense.id}
                    {...CATEGORY_APPEARANCES[expense.category]}
                    title={getExpenseLabel(expense)}
                    subtitle={joinDetails(
                      formatMoney(expense.amount, expense.currency),
                      expense.nextRepeatDate &&
                        t('expenses.repeat.nextOn', { date: formatDate(expense.nextRepeatDate, 'short') })
                    )}
                    footer={<SyncChip status={expense.syncStatus} />}
                    onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
                  />
                ))}
              </RowCard>
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}
