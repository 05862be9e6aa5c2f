import { t } from 'i18next'

import type { MessageRead, ThreadKind } from '@/api/schema'
import type { IconName } from '@/components/Icon'
import type { Synced } from '@/sync/types'
import { toDateString } from '@/utils/dates'
import { formatDate, formatTime } from '@/utils/formatDates'
import { joinDetails, joinNames } from '@/utils/text'

export interface MessageStatus {
  label: string
  icon?: IconName
  isWarning?: boolean
}

interface StatusOptions {
  isOwn: boolean
  kind: ThreadKind
  getMemberName(userId: string): string
}

/** Includes the date if it is not that of `sentAt`. */
function formatReadTime(readAt: string, sentAt: string): string {
  const readDate = toDateString(new Date(readAt))
  const time = formatTime(readAt)
  return readDate === toDateString(new Date(sentAt)) ? time : `${formatDate(readDate, 'short')}, ${time}`
}

export function describeStatus(
  message: Synced<MessageRead>,
  { isOwn, kind, getMemberName }: StatusOptions
): MessageStatus {
  if (message.syncStatus === 'pending') return { label: t('sync.status.pending'), icon: 'clock' }
  if (message.syncStatus === 'failed') return { label: t('sync.status.failed'), icon: 'alert-circle', isWarning: true }

  const sentTime = formatTime(message.sentAt)
  const [readAt] = Object.values(message.readTimes)
  if (!isOwn) return { label: sentTime }
  if (!readAt) return { label: joinDetails(sentTime, t('messages.sent')) }
  const receipt =
    kind === 'pair'
      ? t('messages.readAt', { time: formatReadTime(readAt, message.sentAt) })
      : t('messages.readBy', { names: joinNames(message.readBy.map(getMemberName).sort()) })
  return { label: joinDetails(sentTime, receipt), icon: 'check' }
}
