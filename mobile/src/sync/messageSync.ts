/** Puts sent and received messages into the cache. */
import type { Membership } from './membership'
import { sendJsonWrite } from './sendJsonWrite'
import type { QueuedWrite } from './types'
import { hasErrorCode } from '@/api/errors'
import { addMessage, addReceipt, listMessages, type MessageHistory } from '@/api/messageHistory'
import { defineMessagesQuery, threadsQuery } from '@/api/messages'
import type { MessageRead } from '@/api/schema'
import type { OutgoingMessage, ReadReceipt } from '@/api/socketFrames'

function getHistory({ account }: Membership, threadId: string): MessageHistory | undefined {
  return account.queryClient.getQueryData(defineMessagesQuery(threadId).queryKey)
}

/** Returns false, and changes nothing, if the thread is not cached or `update` returns undefined. */
function updateHistory(
  membership: Membership,
  threadId: string,
  update: (history: MessageHistory) => MessageHistory | undefined
): boolean {
  const { queryClient } = membership.account
  const { queryKey } = defineMessagesQuery(threadId)
  const history = getHistory(membership, threadId)
  const updatedHistory = history && update(history)
  if (!updatedHistory) return false
  const wasInvalidated = queryClient.getQueryState(queryKey)?.isInvalidated
  queryClient.setQueryData<MessageHistory>(queryKey, updatedHistory)
  // setQueryData marks the query as current, but receipts that it missed earlier are still missing.
  if (wasInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' })
  return true
}

export function refreshUnreadCounts({ account, refresher }: Membership): void {
  void account.queryClient.invalidateQueries({ queryKey: threadsQuery.queryKey })
  void refresher.refreshScope('notifications')
}

export function receiveMessage(membership: Membership, message: MessageRead): void {
  const isAdded = updateHistory(membership, message.threadId, (history) => addMessage(history, message))
  refreshUnreadCounts(membership)
  if (!isAdded) void membership.refresher.refreshScope('messages')
}

export function receiveReceipt(membership: Membership, receipt: ReadReceipt): void {
  updateHistory(membership, receipt.threadId, (history) => addReceipt(history, receipt))
  if (receipt.userId === membership.account.userId) refreshUnreadCounts(membership)
}

/** Sends over the socket if it is open, and otherwise over REST. The message's id makes a second attempt harmless. */
export async function sendMessageWrite(membership: Membership, write: QueuedWrite): Promise<unknown> {
  if (membership.socket.isReady) {
    try {
      return await membership.socket.sendMessage(write.body as OutgoingMessage)
    } catch (error) {
      if (!hasErrorCode(error, 'network_error')) throw error
    }
  }
  return sendJsonWrite(membership, write)
}

export async function settleMessageWrite(membership: Membership, write: QueuedWrite): Promise<void> {
  const { threadId } = write.body as OutgoingMessage
  const isCached = () => listMessages(getHistory(membership, threadId)).some((message) => message.id === write.recordId)
  if (!isCached()) await membership.refresher.refreshScope('messages')
  if (!isCached()) return
  await membership.account.cache.save()
  await membership.queue.remove([write]).catch(console.warn)
}
