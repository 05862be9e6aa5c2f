import type { ListRenderItem } from 'react-native'

import type { ChatItem } from './chatItems'
import { DaySeparator, SenderLabel, StatusLine } from './ChatLabels'
import { describeStatus } from './describeStatus'
import { MessageBubble } from './MessageBubble'
import type { ThreadRead } from '@/api/schema'
import { useMembers } from '@/hooks/useMembers'
import { useToday } from '@/hooks/useToday'
import { useAccount } from '@/sync/contexts'
import { formatRelativeDate } from '@/utils/formatDates'

/** The rows are memoized and take primitive props, so `onShowDetails` must keep its identity. */
export function useChatItemRenderer(
  thread: ThreadRead,
  onShowDetails: (messageId: string) => void
): ListRenderItem<ChatItem> {
  const { userId } = useAccount()
  const { getMemberName, getMemberTone } = useMembers()
  // "Today" becomes "Yesterday" at midnight.
  useToday()

  return function renderChatItem({ item }) {
    if (item.type === 'day') return <DaySeparator label={formatRelativeDate(item.date, 'weekdayLong')} />
    const { id, senderId, text, attachmentUrl } = item.message
    const isOwn = senderId === userId
    const senderName = getMemberName(senderId)
    switch (item.type) {
      case 'sender':
        return <SenderLabel name={senderName} tone={getMemberTone(senderId)} />
      case 'bubble':
        return <MessageBubble {...{ id, text, attachmentUrl, isOwn, senderName, onShowDetails }} />
      case 'status':
        return (
          <StatusLine isOwn={isOwn} {...describeStatus(item.message, { isOwn, kind: thread.kind, getMemberName })} />
        )
    }
  }
}
