import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { MessageRead } from '@/api/schema'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'

/** Screen readers read a message that arrives while its thread is open. `messages` is oldest first. */
export function useMessageAnnouncement(messages: MessageRead[]): void {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { getMemberName } = useMembers()
  const latestReceived = messages.findLast((message) => message.senderId !== userId)
  const [initialSequence] = useState(messages.findLast((message) => message.sequence)?.sequence ?? 0)
  const newMessage = latestReceived && latestReceived.sequence > initialSequence ? latestReceived : undefined

  useAnnouncement(
    newMessage &&
      t('messages.preview', { name: getMemberName(newMessage.senderId), text: newMessage.text || t('messages.photo') })
  )
}
