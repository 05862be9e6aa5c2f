import { useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { t } from 'i18next'
import { useMemo } from 'react'

import { applySettlementWrites, createExpenseOverlayRules } from './expenseOverlay'
import { defineFullListQuery, definePagedQuery, defineQuery } from './queries'
import type { BalanceList, ExpenseCategory, ExpenseCreate, ExpenseRead, ExpenseStatus } from './schema'
import { useFamily } from '@/hooks/useFamily'
import { usePagedList } from '@/hooks/usePagedList'
import { useMembership } from '@/sync/contexts'
import type { OverlayRules } from '@/sync/overlay'
import type { RecordResource, RecordWriter } from '@/sync/recordWriter'
import type { Synced, WriteRequest } from '@/sync/types'
import { useOverlaidList, type ListResult, type Loadable } from '@/sync/useOverlaidList'
import { useOverlaidRecord } from '@/sync/useOverlaidRecord'
import { useRecordWriter } from '@/sync/useRecordWriter'
import { useWrites } from '@/sync/useWrites'
import { getFileIds } from '@/utils/files'

export type Expense = Synced<ExpenseRead>
export type ExpenseValues = Omit<ExpenseCreate, 'id'>

export type ExpenseFilter = {
  childId?: string
  category?: ExpenseCategory
  payerId?: string
  status?: ExpenseStatus
  settlementId?: string
}

export const NO_FILTER: ExpenseFilter = {}

export const balanceQuery = defineQuery<BalanceList>('expenses', '/expenses/balance')
export const runningSeriesQuery = defineFullListQuery<ExpenseRead>('expenses', '/expenses/series')

export function defineExpensesQuery(filter: ExpenseFilter) {
  return definePagedQuery<ExpenseRead>('expenses', '/expenses', filter)
}

export function getExpenseLabel({ title, category = 'other' }: Pick<ExpenseValues, 'title' | 'category'>): string {
  return title || (category === 'other' ? t('expenses.untitled') : t(`fieldValues.${category}`))
}

const expenseResource: RecordResource<ExpenseValues> = {
  scope: 'expenses',
  recordType: 'expense',
  path: '/expenses',
  getLabel: getExpenseLabel,
  getReferencedIds: ({ childIds = [], receiptUrl }) => [...childIds, ...getFileIds(receiptUrl)],
}

function useOverlayRules(): OverlayRules<ExpenseRead> {
  const { members } = useFamily()
  return useMemo(() => createExpenseOverlayRules(members), [members])
}

function matchesFilter(expense: ExpenseRead, { childId, category, payerId, status, settlementId }: ExpenseFilter) {
  return (
    (!childId || expense.childIds.includes(childId)) &&
    (!category || expense.category === category) &&
    (!payerId || expense.payerId === payerId) &&
    (!settlementId || expense.settlementId === settlementId) &&
    (!status || (status === 'settled' ? expense.settled : !expense.settled && !expense.paidByGuardian))
  )
}

function compareNewestFirst(first: ExpenseRead, second: ExpenseRead): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1
  return Date.parse(second.createdAt) - Date.parse(first.createdAt)
}

/** Until the filter's own pages load, for example offline, it returns the matches among the cached expenses. */
export function useExpenses(filter: ExpenseFilter): ListResult<ExpenseRead> & { loadMore(): void } {
  const query = usePagedList(defineExpensesQuery(filter))
  const unfilteredQuery = usePagedList(defineExpensesQuery(NO_FILTER))
  const source = { data: query.data ?? unfilteredQuery.data, error: query.error, refetch: query.refetch }
  const list = useOverlaidList(source, expenseResource.recordType, useOverlayRules())
  const settlementWrites = useWrites('settlement')

  const expenses = useMemo(
    () =>
      list.data
        ?.map((expense) => applySettlementWrites(expense, settlementWrites))
        .filter((expense) => matchesFilter(expense, filter))
        .sort(compareNewestFirst),
    [list.data, settlementWrites, filter]
  )

  return {
    ...list,
    data: query.data || expenses?.length ? expenses : undefined,
    loadMore: query.loadMore,
  }
}

export function useExpense(expenseId: string): Loadable<Expense | null> {
  const query = useOverlaidRecord(expenseResource, expenseId, useOverlayRules())
  const settlementWrites = useWrites('settlement')
  return { ...query, data: query.data && applySettlementWrites(query.data, settlementWrites) }
}

/** The latest expense of each monthly repeat that is running. */
export function useRunningSeries(): ListResult<ExpenseRead> {
  const list = useOverlaidList(useQuery(runningSeriesQuery), expenseResource.recordType, useOverlayRules())
  return { ...list, data: list.data?.filter((expense) => expense.nextRepeatDate) }
}

export function useExpenseWriter(): RecordWriter<ExpenseValues> {
  return useRecordWriter(expenseResource)
}

/** The queued writes of an expense other than create, update and delete. */
export function useExpenseActions(expense: ExpenseRead) {
  const { queue } = useMembership()
  const questionsPath = `/expenses/${expense.id}/questions`
  const questionPath = `${questionsPath}/${expense.question?.id}`

  function enqueueAction(request: Pick<WriteRequest, 'action' | 'method' | 'path' | 'body'>): Promise<void> {
    const { scope, recordType } = expenseResource
    const label = getExpenseLabel(expense)
    return queue.enqueue({
      ...request,
      channel: 'record',
      scope,
      recordType,
      recordId: expense.id,
      referencedIds: [],
      label,
    })
  }

  return {
    askQuestion: (text: string) =>
      enqueueAction({ action: 'ask', method: 'POST', path: questionsPath, body: { id: randomUUID(), text } }),
    answerQuestion: (text: string) =>
      enqueueAction({ action: 'answer', method: 'POST', path: `${questionPath}/answer`, body: { text } }),
    withdrawQuestion: () => enqueueAction({ action: 'withdraw', method: 'POST', path: `${questionPath}/withdraw` }),
    stopRepeat: () =>
      enqueueAction({ action: 'stopRepeat', method: 'DELETE', path: `/expenses/series/${expense.seriesId}` }),
  }
}
