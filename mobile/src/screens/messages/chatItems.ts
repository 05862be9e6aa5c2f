import { differenceInMinutes } from 'date-fns/differenceInMinutes'

import type { MessageRead } from '@/api/schema'
import type { Synced } from '@/sync/types'
import { toDateString, type DateString } from '@/utils/dates'

const GROUP_INTERVAL_MINUTES = 5

type Message = Synced<MessageRead>

/**
 * What surrounds a bubble is an item of its own. A bubble then does not depend on its neighbours, and a new
 * message renders no existing one again.
 */
export type ChatItem = { key: string } & (
  { type: 'day'; date: DateString } | { type: 'sender' | 'bubble' | 'status'; message: Message }
)

const getDate = (message: Message) => toDateString(new Date(message.sentAt))

function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return false
  return (
    earlier.senderId === later.senderId &&
    earlier.syncStatus === later.syncStatus &&
    getDate(earlier) === getDate(later) &&
    differenceInMinutes(later.sentAt, earlier.sentAt) < GROUP_INTERVAL_MINUTES
  )
}

/**
 * `messages` is oldest first. Each group ends with the time and status of its last message. A photo without a caption
 * always has its own status, which opens its details.
 */
export function buildChatItems(messages: Message[], showsSender: (message: Message) => boolean): ChatItem[] {
  const items: ChatItem[] = []
  let latestDate = ''
  messages.forEach((message, index) => {
    const date = getDate(message)
    // A queued message carries the time at which it was written, which can precede the stored message above it.
    if (date > latestDate) {
      items.push({ type: 'day', key: `day-${message.id}`, date })
      latestDate = date
    }
    if (showsSender(message) && !isSameGroup(messages[index - 1], message)) {
      items.push({ type: 'sender', key: `sender-${message.id}`, message })
    }
    items.push({ type: 'bubble', key: message.id, message })
    if (!message.text || !isSameGroup(message, messages[index + 1])) {
      items.push({ type: 'status', key: `status-${message.id}`, message })
    }
  })
  return items
}
