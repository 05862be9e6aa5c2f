import type { Balance } from '@/api/schema'
import { useMembers } from '@/hooks/useMembers'
import { formatMoney } from '@/utils/money'

/** Returns the function that gives the values of a balance's sentences, such as "Sam owes Alex £30.00". */
export function useBalanceText(): (balance: Balance) => { debtor: string; creditor: string; amount: string } {
  const { getMemberName } = useMembers()
  return ({ debtorId, creditorId, amount, currency }) => ({
    debtor: getMemberName(debtorId),
    creditor: getMemberName(creditorId),
    amount: formatMoney(amount, currency),
  })
}
