import { useTranslation } from 'react-i18next'

import type { Expense } from '@/api/expenses'
import { Chip } from '@/components/Chip'
import { SyncChip } from '@/components/SyncChip'

/** The states of an expense. The parent lays the chips out. */
export function ExpenseChips({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  return (
    <>
      <SyncChip status={expense.syncStatus} />
      {expense.settled && <Chip tone="success" icon="check" label={t('expenses.settled')} />}
      {expense.paidByGuardian && <Chip icon="shield" label={t('expenses.guardian')} />}
      {expense.question?.answer === null && <Chip icon="help-circle" label={t('expenses.question.chip')} />}
      {expense.seriesId && <Chip icon="repeat" label={t('expenses.repeat.chip')} />}
    </>
  )
}
