import { useTranslation } from 'react-i18next'

import { describeEntry, type EntryDescription } from './describeEntry'
import type { ActivityEntryRead } from '@/api/schema'
import { useFieldFormatter } from '@/hooks/useFieldFormatter'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'
import { formatMoney } from '@/utils/money'

export function useEntryDescription(entry: ActivityEntryRead): EntryDescription {
  const { t } = useTranslation()
  const { userId: ownUserId } = useAccount()
  const { activeMembers } = useMembers()
  const findName = (userId: string) => activeMembers.find((member) => member.userId === userId)?.displayName

  return describeEntry(entry, {
    ...useFieldFormatter(),
    getActorName: (userId) =>
      userId === ownUserId ? t('common.you') : (findName(userId) ?? t('history.formerMember')),
    getObjectName: (userId) =>
      userId === ownUserId ? t('common.youInSentence') : (findName(userId) ?? t('history.formerMemberInSentence')),
    formatBalance: ({ amount, currency }) => formatMoney(amount, currency),
  })
}
