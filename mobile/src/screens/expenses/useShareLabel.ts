import { useTranslation } from 'react-i18next'

import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'

/** Returns the function that gives "Your share" or "Sam's share" for `userId`. */
export function useShareLabel(): (userId: string | null) => string {
  const { t } = useTranslation()
  const ownUserId = useAccount().userId
  const { getMemberName } = useMembers()
  return (userId) =>
    userId === ownUserId ? t('expenses.yourShare') : t('expenses.shareOf', { name: getMemberName(userId) })
}
