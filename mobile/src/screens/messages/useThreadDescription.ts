import { useTranslation } from 'react-i18next'

import type { ThreadRead } from '@/api/schema'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'
import { joinNames } from '@/utils/text'

interface ThreadDescription {
  title: string
  /** Who can read the thread. */
  audience: string
  /** Undefined for the family thread. */
  otherUserId?: string
}

export function useThreadDescription(thread: ThreadRead): ThreadDescription {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { getMemberName } = useMembers()
  const otherReaderNames = thread.readerIds.filter((readerId) => readerId !== userId).map(getMemberName)
  const hasOtherReaders = otherReaderNames.length > 0

  if (thread.kind === 'family') {
    const names = joinNames([t('common.you'), ...otherReaderNames])
    const audience = hasOtherReaders ? t('messages.readers.family', { names }) : t('messages.readers.onlyYou')
    return { title: t('messages.familyThread'), audience }
  }

  const otherUserId = thread.memberIds.find((memberId) => memberId !== userId)!
  const name = getMemberName(otherUserId)
  const openAudience = hasOtherReaders ? t('messages.readers.pair') : t('messages.readers.pairWithoutAccess', { name })
  return { title: name, audience: thread.isClosed ? t('messages.readers.closed') : openAudience, otherUserId }
}
