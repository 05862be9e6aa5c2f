import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import { toApiError } from '@/api/errors'
import type { MessageRead } from '@/api/schema'
import { useIsInView } from '@/hooks/useIsInView'
import { useIsOnline } from '@/stores/SessionProvider'
import { useMembership } from '@/sync/contexts'

const RETRY_COUNT = 3

/** Marks the thread as read while its latest message is in front of the user. Offline, that waits for the network. */
export function useReadReceipt(messages: MessageRead[], { isLatestVisible }: { isLatestVisible: boolean }): void {
  const { account, socket, refresher } = useMembership()
  const canMarkRead = [isLatestVisible, useIsInView(), useIsOnline()].every(Boolean)
  const latestReceived = messages.findLast((message) => message.senderId !== account.userId)
  const unreadMessageId = latestReceived?.readBy.includes(account.userId) ? undefined : latestReceived?.id

  const { mutate: postReceipt } = useMutation({
    mutationFn: (messageId: string) => account.api.post(`/messages/${messageId}/mark-read`),
    retry: (failureCount, error) => failureCount < RETRY_COUNT && !toApiError(error).isRefusal,
    onSuccess: () => Promise.all([refresher.refreshScope('messages'), refresher.refreshScope('notifications')]),
  })

  useEffect(() => {
    if (!canMarkRead || !unreadMessageId) return
    if (!socket.isReady) postReceipt(unreadMessageId)
    return socket.sendOnEachConnection({ type: 'read', messageId: unreadMessageId })
  }, [canMarkRead, unreadMessageId, socket, postReceipt])
}
