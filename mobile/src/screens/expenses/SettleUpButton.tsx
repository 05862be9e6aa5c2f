import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useConfirmedSettlement } from './useConfirmedSettlement'
import type { ExpenseFilter } from '@/api/expenses'
import { defineSettlementPreviewQuery } from '@/api/settlements'
import { Button } from '@/components/Button'
import { showToast } from '@/components/Toast'
import { useFilteredWrites } from '@/sync/useWrites'

/** Settles every unsettled expense that matches `filter`. It renders nothing if there is none. */
export function SettleUpButton({ filter }: { filter: ExpenseFilter }) {
  const { t } = useTranslation()
  // A preview holds only unsettled expenses, so that status can use the unfiltered query, which is cached offline.
  const status = filter.status === 'unsettled' ? undefined : filter.status
  const { data: preview } = useQuery(defineSettlementPreviewQuery({ ...filter, status }))
  const confirmSettlement = useConfirmedSettlement()
  const writes = useFilteredWrites((write) => write.scope === 'expenses' && write.status !== 'failed')
  if (!preview?.expenseIds.length) return null

  // The preview does not reflect queued writes, so the server would refuse its amount.
  const isOutdated = writes.some(
    ({ recordType, recordId, action }) =>
      recordType === 'settlement' || (['update', 'delete'].includes(action) && preview.expenseIds.includes(recordId))
  )
  const isSubset = Boolean(filter.childId ?? filter.category ?? filter.payerId)

  return (
    <Button
      label={isSubset ? t('expenses.settlement.settleShown') : t('expenses.settlement.settleUp')}
      variant="surface"
      isCompact
      onPress={() => (isOutdated ? showToast(t('expenses.settlement.waiting')) : confirmSettlement(preview))}
    />
  )
}
