import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useMemo } from 'react'

import { listMessages, mergeHistories, type MessageHistory } from './messageHistory'
import { definePagedQuery, defineQuery, type Page } from './queries'
import type { MessageCreate, MessageRead, ThreadRead } from './schema'
import { usePagedList } from '@/hooks/usePagedList'
import { usePermissions } from '@/hooks/usePermissions'
import { useMembership } from '@/sync/contexts'
import type { QueuedWrite, Synced } from '@/sync/types'
import { queueUploads } from '@/sync/uploads'
import type { Loadable } from '@/sync/useOverlaidList'
import { useFilteredWrites } from '@/sync/useWrites'
import { getFileIds } from '@/utils/files'

const MESSAGE_PAGE_SIZE = 40

export const threadsQuery = defineQuery<Page<ThreadRead>>('messages', '/threads')

const getMessagesPath = (threadId: string) => `/threads/${threadId}/messages`

export function defineMessagesQuery(threadId: string) {
  return {
    ...definePagedQuery<MessageRead>('messages', getMessagesPath(threadId), { limit: MESSAGE_PAGE_SIZE }),
    structuralSharing: (cached: unknown, fetched: unknown) =>
      mergeHistories(cached as MessageHistory | undefined, fetched as MessageHistory),
  }
}

/** Fetches the inbox and each thread whose cached messages are behind it. */
export async function fetchOfflineMessages(queryClient: QueryClient): Promise<unknown> {
  const { items: threads } = await queryClient.fetchQuery(threadsQuery)
  const outdatedThreads = threads.filter(({ id, lastMessage }) => {
    const history = queryClient.getQueryData(defineMessagesQuery(id).queryKey)
    return !history || listMessages(history)[0]?.id !== lastMessage?.id
  })
  return Promise.all(outdatedThreads.map(({ id }) => queryClient.fetchInfiniteQuery(defineMessagesQuery(id))))
}

export function useThreads(): UseQueryResult<ThreadRead[]> {
  const enabled = usePermissions().canView('messages')
  return useQuery({ ...threadsQuery, enabled, select: (page) => page.items })
}

/** Undefined until the inbox has loaded. */
export function useUnreadMessageCount(): number | undefined {
  return useThreads().data?.reduce((total, thread) => total + thread.unreadCount, 0)
}

/** The function resolves once the message is stored on the phone. `label` names it on the "Not sent" screen. */
export function useMessageWriter(
  threadId: string
): (content: Omit<MessageCreate, 'id'>, label: string) => Promise<void> {
  const membership = useMembership()
  return async (content, label) => {
    const id = randomUUID()
    await queueUploads(membership, { area: 'messages', fileUrls: [content.attachmentUrl], label })
    await membership.queue.enqueue({
      channel: 'message',
      scope: 'messages',
      recordType: 'message',
      recordId: id,
      action: 'create',
      referencedIds: getFileIds(content.attachmentUrl),
      orderingKey: threadId,
      method: 'POST',
      path: getMessagesPath(threadId),
      body: { ...content, id, threadId },
      label,
    })
  }
}

function buildQueuedMessage({ body, userId, queuedAt, status }: QueuedWrite): Synced<MessageRead> {
  const message = { attachmentUrl: null, ...body, senderId: userId, sentAt: queuedAt, readTimes: {}, readBy: [] }
  return { ...(message as unknown as MessageRead), syncStatus: status === 'acknowledged' ? undefined : status }
}

/** The thread's messages that the cache may not hold yet, oldest first. They have no `sequence`. */
export function useQueuedMessages(threadId: string): Synced<MessageRead>[] {
  const writes = useFilteredWrites((write) => write.recordType === 'message' && write.orderingKey === threadId)
  return useMemo(() => writes.map(buildQueuedMessage), [writes])
}

export interface ThreadMessages extends Loadable<Synced<MessageRead>[]> {
  hasOlderMessages: boolean
  isLoadingOlder: boolean
  loadOlder(): void
}

/** Oldest first, with queued messages last. */
export function useMessages(threadId: string): ThreadMessages {
  const { data: storedMessages, error, refetch, ...paging } = usePagedList(defineMessagesQuery(threadId))
  const queuedMessages = useQueuedMessages(threadId)

  const data = useMemo(() => {
    if (!storedMessages) return queuedMessages.length > 0 ? queuedMessages : undefined
    const unstoredMessages = queuedMessages.filter(({ id }) => !storedMessages.some((message) => message.id === id))
    return [...storedMessages].reverse().concat(unstoredMessages)
  }, [storedMessages, queuedMessages])

  return {
    data,
    error,
    refetch,
    hasOlderMessages: paging.hasMore,
    isLoadingOlder: paging.isLoadingMore,
    loadOlder: paging.loadMore,
  }
}
