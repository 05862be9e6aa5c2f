import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useBalanceText } from './useBalanceText'
import { useConfirmedSettlement } from './useConfirmedSettlement'
import { useExpenseRights } from './useExpenseRights'
import { usePayerText } from './usePayerText'
import { useShareLabel } from './useShareLabel'
import type { Expense } from '@/api/expenses'
import type { Balance } from '@/api/schema'
import { Button } from '@/components/Button'
import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Notice } from '@/components/Notice'
import { useFamily } from '@/hooks/useFamily'
import { formatDateOfInstant } from '@/utils/formatDates'
import { formatMoney, splitAmount, toHundredths, type Amount } from '@/utils/money'
import { joinDetails } from '@/utils/text'

function getExpenseBalances({ counterpartyId, payerId, owedAmount, currency }: Expense): Balance[] {
  if (!counterpartyId || toHundredths(owedAmount) === 0) return []
  return [{ debtorId: counterpartyId, creditorId: payerId, amount: owedAmount, currency }]
}

/** Each parent's share of an expense, what it does to the balance, and the way to settle it. */
export function ExpenseShares({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const getShareLabel = useShareLabel()
  const getPayerText = usePayerText()
  const { canSettle } = useExpenseRights(expense)
  const confirmSettlement = useConfirmedSettlement()
  const { amount, currency, payerId, payerSharePct, counterpartyId, runningBalance, settledAt } = expense
  const { payerAmount, owedAmount } = splitAmount(amount, currency, payerSharePct)

  const renderShare = (userId: string, share: Amount, sharePct: number) => (
    <ListRow
      leading={<MemberAvatar userId={userId} />}
      title={formatMoney(share, currency)}
      subtitle={joinDetails(getShareLabel(userId), `${sharePct}%`, userId === payerId && t('expenses.paidInFull'))}
    />
  )

  return (
    <>
      <RowCard>
        {counterpartyId ? (
          renderShare(payerId, payerAmount, payerSharePct)
        ) : (
          <ListRow leading={<MemberAvatar userId={payerId} />} title={getPayerText(payerId)} />
        )}
        {counterpartyId && renderShare(counterpartyId, owedAmount, 100 - payerSharePct)}
        {runningBalance && <RunningBalanceRow balance={runningBalance} />}
        {settledAt && (
          <ListRow
            icon="check-circle"
            tone="success"
            title={t('expenses.settlement.settledOn', {
              date: formatDateOfInstant(settledAt, 'medium'),
            })}
            subtitle={t('expenses.settlement.viewHistory')}
            onPress={() => navigation.navigate('Settlements')}
          />
        )}
      </RowCard>
      {!counterpartyId && !expense.settled && <OutsideBalanceNotice expense={expense} />}
      {canSettle && (
        <Button
          icon="check"
          label={t('expenses.settlement.settleOne')}
          onPress={() => confirmSettlement({ expenseIds: [expense.id], balances: getExpenseBalances(expense) })}
        />
      )}
    </>
  )
}

function RunningBalanceRow({ balance }: { balance: Balance }) {
  const { t } = useTranslation()
  const text = useBalanceText()(balance)
  const isOwed = toHundredths(balance.amount) > 0
  return (
    <ListRow
      icon="trending-up"
      title={isOwed ? text.amount : t('expenses.balance.allSquare')}
      subtitle={joinDetails(t('expenses.balance.afterThis'), isOwed && t('expenses.balance.owes', text))}
    />
  )
}

function OutsideBalanceNotice({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const hasHadCoparent = useFamily().members.some((member) => member.role === 'coparent')
  const parentNote = hasHadCoparent ? t('expenses.noCoparentNote') : t('expenses.firstCoparentNote')
  return <Notice tone="neutral" message={expense.paidByGuardian ? t('expenses.guardianNote') : parentNote} />
}
