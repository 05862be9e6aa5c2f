/**
 * A thread's cached messages: pages from newest to oldest, with consecutive sequences.
 * Messages and receipts are only ever added, so frames and responses can be merged in any order.
 */
import type { InfiniteData } from '@tanstack/react-query'

import type { Page } from './queries'
import type { MessageRead } from './schema'
import type { ReadReceipt } from './socketFrames'

export type MessageHistory = InfiniteData<Page<MessageRead>>

export function listMessages(history: MessageHistory | undefined): MessageRead[] {
  return history?.pages.flatMap((page) => page.items) ?? []
}

function getLatestSequence(history: MessageHistory): number {
  return history.pages[0]?.items[0]?.sequence ?? 0
}

function prependMessages(history: MessageHistory, messages: MessageRead[]): MessageHistory {
  const pages = history.pages.map((page, index) =>
    index === 0 ? { ...page, items: [...messages, ...page.items] } : page
  )
  return { ...history, pages }
}

function mapMessages(history: MessageHistory, transform: (message: MessageRead) => MessageRead): MessageHistory {
  return { ...history, pages: history.pages.map((page) => ({ ...page, items: page.items.map(transform) })) }
}

/** The message's own read times take precedence. */
function addReadTimes(message: MessageRead, otherReadTimes: MessageRead['readTimes'] = {}): MessageRead {
  const readTimes = { ...otherReadTimes, ...message.readTimes }
  const readBy = Object.keys(readTimes)
  return readBy.length === message.readBy.length ? message : { ...message, readTimes, readBy }
}

/** Returns undefined if `message` would leave a gap, which only a request can fill. */
export function addMessage(history: MessageHistory, message: MessageRead): MessageHistory | undefined {
  const expectedSequence = getLatestSequence(history) + 1
  if (message.sequence > expectedSequence) return undefined
  return message.sequence === expectedSequence ? prependMessages(history, [message]) : history
}

export function addReceipt(history: MessageHistory, { sequence, userId, readAt }: ReadReceipt): MessageHistory {
  return mapMessages(history, (message) =>
    message.sequence <= sequence && message.senderId !== userId ? addReadTimes(message, { [userId]: readAt }) : message
  )
}

/** Keeps what frames added to `cached` while `fetched` was in transit. */
export function mergeHistories(cached: MessageHistory | undefined, fetched: MessageHistory): MessageHistory {
  const cachedMessages = listMessages(cached)
  const readTimesById = new Map(cachedMessages.map((message) => [message.id, message.readTimes]))
  return prependMessages(
    mapMessages(fetched, (message) => addReadTimes(message, readTimesById.get(message.id))),
    cachedMessages.filter((message) => message.sequence > getLatestSequence(fetched))
  )
}
