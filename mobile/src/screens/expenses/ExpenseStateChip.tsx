import { useTranslation } from 'react-i18next'

import type { Expense } from '@/api/expenses'
import { Chip } from '@/components/Chip'
import { SyncChip } from '@/components/SyncChip'
import type { SyncStatus } from '@/sync/types'

type ExpenseState = SyncStatus | 'question' | 'settled' | 'guardian'

/** The states that apply to an expense, most important first. */
export function listExpenseStates({ syncStatus, question, settled, paidByGuardian }: Expense): ExpenseState[] {
  const states: ExpenseState[] = syncStatus ? [syncStatus] : []
  if (question?.answer === null) states.push('question')
  if (settled) states.push('settled')
  if (paidByGuardian) states.push('guardian')
  return states
}

export function ExpenseStateChip({ state }: { state: ExpenseState }) {
  const { t } = useTranslation()
  switch (state) {
    case 'question':
      return <Chip icon="help-circle" label={t('expenses.question.chip')} />
    case 'settled':
      return <Chip tone="success" icon="check" label={t('expenses.settled')} />
    case 'guardian':
      return <Chip icon="shield" label={t('expenses.guardian')} />
    default:
      return <SyncChip status={state} />
  }
}
