import { randomUUID } from 'expo-crypto'
import { t } from 'i18next'

import type { ExpenseFilter } from './expenses'
import { definePagedQuery, defineQuery } from './queries'
import type { SettlementCreate, SettlementPreview, SettlementRead } from './schema'
import { usePagedList } from '@/hooks/usePagedList'
import { useMembership } from '@/sync/contexts'
import type { OverlayRules } from '@/sync/overlay'
import { useOverlaidList, type ListResult } from '@/sync/useOverlaidList'

// An undo and a new settlement of the same expenses must arrive in order.
const SETTLEMENT_WRITE = {
  channel: 'record',
  scope: 'expenses',
  recordType: 'settlement',
  orderingKey: 'settlements',
} as const

export const settlementsQuery = definePagedQuery<SettlementRead>('expenses', '/settlements')

/** What "Settle up" would settle under `filter`, including expenses on pages that are not loaded. Parents only. */
export function defineSettlementPreviewQuery(filter: ExpenseFilter) {
  return defineQuery<SettlementPreview>('expenses', '/settlements/preview', filter)
}

const settlementOverlayRules: OverlayRules<SettlementRead> = {
  buildRecord({ body, userId, queuedAt }) {
    const { id, expenseIds, expectedBalances } = body as SettlementCreate
    const history = { createdBy: userId, createdAt: queuedAt, undoneBy: null, undoneAt: null }
    return { id, expenseIds, balances: expectedBalances, ...history }
  },
  applyAction: (settlement, write) => ({ ...settlement, undoneBy: write.userId, undoneAt: write.queuedAt }),
}

export function useSettlements(): ListResult<SettlementRead> & { loadMore(): void } {
  const query = usePagedList(settlementsQuery)
  const list = useOverlaidList(query, SETTLEMENT_WRITE.recordType, settlementOverlayRules)
  return {
    ...list,
    data:
      list.data && [...list.data].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    loadMore: query.loadMore,
  }
}

export function useSettlementWriter() {
  const { queue } = useMembership()
  const description = { ...SETTLEMENT_WRITE, label: t('expenses.settlement.label') }

  return {
    /** Returns the new settlement's id. The server refuses it if the net amounts are no longer `balances`. */
    async createSettlement({ expenseIds, balances }: SettlementPreview): Promise<string> {
      const id = randomUUID()
      await queue.enqueue({
        ...description,
        recordId: id,
        referencedIds: expenseIds,
        action: 'create',
        method: 'POST',
        path: '/settlements',
        body: { id, expenseIds, expectedBalances: balances },
      })
      return id
    },

    undoSettlement: (settlementId: string) =>
      queue.enqueue({
        ...description,
        recordId: settlementId,
        referencedIds: [],
        action: 'undo',
        method: 'DELETE',
        path: `/settlements/${settlementId}`,
      }),
  }
}
