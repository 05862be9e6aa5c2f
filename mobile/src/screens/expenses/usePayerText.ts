import { useTranslation } from 'react-i18next'

import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'

/** Returns the function that gives "You paid" or "Sam paid" for `payerId`. */
export function usePayerText(): (payerId: string) => string {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { getMemberName } = useMembers()
  return (payerId) =>
    payerId === userId ? t('expenses.paidByYou') : t('expenses.paidBy', { name: getMemberName(payerId) })
}
