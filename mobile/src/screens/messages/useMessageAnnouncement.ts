import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import type { MessageRead } from '@/api/schema'
import { useIsInView } from '@/hooks/useIsInView'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'

/** Screen readers read a message that arrives while its thread is in view. `messages` is oldest first. */
export function useMessageAnnouncement(messages: MessageRead[]): void {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { getMemberName } = useMembers()
  const isInView = useIsInView()
  const latestReceived = messages.findLast((message) => message.senderId !== userId)
  const [initialSequence] = useState(messages.findLast((message) => message.sequence)?.sequence ?? 0)

  const announceLatest = useEffectEvent(() => {
    if (!isInView || !latestReceived || latestReceived.sequence <= initialSequence) return
    const { senderId, text } = latestReceived
    AccessibilityInfo.announceForAccessibility(
      t('messages.preview', { name: getMemberName(senderId), text: text || t('messages.photo') })
    )
  })
  useEffect(() => announceLatest(), [latestReceived?.id])
}
