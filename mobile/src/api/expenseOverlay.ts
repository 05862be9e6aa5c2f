/** What queued writes will do to expenses. The balance is never predicted: it comes from the server alone. */
import type { ExpenseRead, MemberRead, QuestionRead } from './schema'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { QueuedWrite, Synced } from '@/sync/types'
import { splitAmount } from '@/utils/money'

function deriveParties(members: MemberRead[], payerId: string): Pick<ExpenseRead, 'paidByGuardian' | 'counterpartyId'> {
  const parents = members.filter((member) => member.status === 'active' && member.role !== 'guardian')
  const paidByGuardian = !parents.some((parent) => parent.userId === payerId)
  const counterparty = paidByGuardian ? undefined : parents.find((parent) => parent.userId !== payerId)
  return { paidByGuardian, counterpartyId: counterparty?.userId ?? null }
}

function deriveShare(expense: ExpenseRead): ExpenseRead {
  const { owedAmount } = splitAmount(expense.amount, expense.currency, expense.payerSharePct)
  return { ...expense, owedAmount: expense.paidByGuardian ? '0.00' : owedAmount, runningBalance: null }
}

function applyQuestionWrite(question: QuestionRead | null, write: QueuedWrite): QuestionRead | null {
  const { id, text } = (write.body ?? {}) as Pick<QuestionRead, 'id' | 'text'>
  if (write.action === 'ask') {
    const noAnswer = { answer: null, answeredBy: null, answeredAt: null }
    return { id, text, askedBy: write.userId, askedAt: write.queuedAt, ...noAnswer }
  }
  if (write.action === 'withdraw' || !question) return null
  return { ...question, answer: text, answeredBy: write.userId, answeredAt: write.queuedAt }
}

export function createExpenseOverlayRules(members: MemberRead[]): OverlayRules<ExpenseRead> {
  return {
    buildRecord(write) {
      const expense = buildQueuedRecord<ExpenseRead>(write)
      return deriveShare({
        ...expense,
        ...deriveParties(members, expense.payerId),
        settled: false,
        settledAt: null,
        settlementId: null,
        seriesId: write.body?.repeat === 'monthly' ? expense.id : null,
        nextRepeatDate: null,
        question: null,
      })
    },

    applyAction(expense, write) {
      if (write.action === 'stopRepeat') return { ...expense, nextRepeatDate: null }
      if (write.action !== 'update') return { ...expense, question: applyQuestionWrite(expense.question, write) }
      const edited = { ...expense, ...write.body }
      return deriveShare(write.body?.payerId ? { ...edited, ...deriveParties(members, edited.payerId) } : edited)
    },
  }
}

/** A settlement is one write that changes many expenses, so it is applied after each expense's own writes. */
export function applySettlementWrites(expense: Synced<ExpenseRead>, writes: QueuedWrite[]): Synced<ExpenseRead> {
  return writes.reduce((current, write) => {
    const settled = write.action === 'create'
    const isAffected = settled ? write.referencedIds.includes(current.id) : current.settlementId === write.recordId
    if (!isAffected || write.status === 'failed') return current
    return {
      ...current,
      settled,
      settlementId: settled ? write.recordId : null,
      settledAt: settled ? write.queuedAt : null,
      runningBalance: null,
      syncStatus: write.status === 'pending' ? 'pending' : current.syncStatus,
    }
  }, expense)
}
