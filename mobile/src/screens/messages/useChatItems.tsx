import { useMemo, useState, type ReactElement, type ReactNode } from 'react'

import { buildChatItems, type ChatItem } from './chatItems'
import { DaySeparator, SenderLabel, StatusLine } from './ChatLabels'
import { describeStatus } from './describeStatus'
import { MessageBubble } from './MessageBubble'
import { MessageDetailsSheet } from './MessageDetailsSheet'
import type { MessageRead, ThreadRead } from '@/api/schema'
import { useMembers } from '@/hooks/useMembers'
import { useToday } from '@/hooks/useToday'
import { useAccount } from '@/sync/contexts'
import type { Synced } from '@/sync/types'
import { formatRelativeDate } from '@/utils/formatDates'

interface ChatItems {
  /** Oldest first, like `messages`. */
  items: ChatItem[]
  renderItem(item: ChatItem): ReactElement
  /** The sheet that a bubble opens. The caller renders it beside its list. */
  detailsSheet: ReactNode
}

/** The rows are memoized and take primitive props, so a new message renders no existing row again. */
export function useChatItems(thread: ThreadRead, messages: Synced<MessageRead>[]): ChatItems {
  const { userId } = useAccount()
  const { getMemberName, getMemberTone } = useMembers()
  const [detailsMessageId, setDetailsMessageId] = useState<string>()
  // "Today" becomes "Yesterday" at midnight.
  useToday()

  const items = useMemo(
    () => buildChatItems(messages, (message) => thread.kind === 'family' && message.senderId !== userId),
    [messages, thread.kind, userId]
  )

  function renderItem(item: ChatItem): ReactElement {
    if (item.type === 'day') return <DaySeparator label={formatRelativeDate(item.date, 'weekdayLong')} />
    const { id, senderId, text, attachmentUrl } = item.message
    const isOwn = senderId === userId
    const senderName = getMemberName(senderId)
    switch (item.type) {
      case 'sender':
        return <SenderLabel name={senderName} tone={getMemberTone(senderId)} />
      case 'bubble':
        return <MessageBubble {...{ id, text, attachmentUrl, isOwn, senderName }} onShowDetails={setDetailsMessageId} />
      case 'status':
        return (
          <StatusLine
            {...describeStatus(item.message, { isOwn, kind: thread.kind, getMemberName })}
            messageId={id}
            isOwn={isOwn}
            // A press on a photo opens the viewer, so without a caption only this line can open the details.
            onShowDetails={text ? undefined : setDetailsMessageId}
          />
        )
    }
  }

  const detailsMessage = messages.find((message) => message.id === detailsMessageId)
  const detailsSheet = detailsMessage && (
    <MessageDetailsSheet message={detailsMessage} thread={thread} onHidden={() => setDetailsMessageId(undefined)} />
  )

  return { items, renderItem, detailsSheet }
}
