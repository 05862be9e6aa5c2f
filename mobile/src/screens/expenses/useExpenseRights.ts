import type { ExpenseRead } from '@/api/schema'
import { usePermissions } from '@/hooks/usePermissions'
import { useAccount } from '@/sync/contexts'

/** Mirrors the server's rules, so that a screen offers only what will be accepted. */
export function useExpenseRights(expense: ExpenseRead) {
  const { userId } = useAccount()
  const { isParent, canEdit } = usePermissions()
  const { createdBy, payerId, counterpartyId, paidByGuardian, settled, question } = expense
  const isResponsible = canEdit('expenses') && [createdBy, payerId].includes(userId) && (isParent || paidByGuardian)
  const isQuestionOpen = question !== null && question.answer === null

  return {
    canChange: isResponsible && !settled,
    canSettle: isParent && !settled && !paidByGuardian && [payerId, counterpartyId].includes(userId),
    canAsk: isParent && createdBy !== userId && !isQuestionOpen,
    canAnswer: isResponsible && isQuestionOpen && question.askedBy !== userId,
    canWithdraw: isParent && isQuestionOpen && question.askedBy === userId,
    canStopRepeat: isParent && expense.nextRepeatDate !== null,
  }
}
