import { useTranslation } from 'react-i18next'

import type { TimelineEntryRead } from '@/api/schema'
import { useMembers } from '@/hooks/useMembers'
import { formatElapsedTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

/** "Sam · 2 h ago · edited" */
export function useByline({ authorId, createdAt, editedAt }: TimelineEntryRead): string {
  const { t } = useTranslation()
  const author = useMembers().getNameOrYou(authorId)
  return joinDetails(author, formatElapsedTime(createdAt), editedAt && t('timeline.edited'))
}
