import { setStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { MessageRead, ThreadRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Sheet } from '@/components/Sheet'
import { showErrorToast, showToast } from '@/components/Toast'
import { useMembers } from '@/hooks/useMembers'
import type { Synced } from '@/sync/types'
import { formatDateOfInstant, formatTime } from '@/utils/formatDates'

interface MessageDetailsSheetProps {
  message: Synced<MessageRead>
  thread: ThreadRead
  onHidden(): void
}

const formatInstant = (instant: string) => `${formatDateOfInstant(instant, 'weekdayShort')}, ${formatTime(instant)}`

/** Who has read the message and when. */
export function MessageDetailsSheet({ message, thread, onHidden }: MessageDetailsSheetProps) {
  const { t } = useTranslation()
  const { getNameOrYou, getNameOrYouInSentence } = useMembers()
  const [isVisible, setIsVisible] = useState(true)
  const { senderId, sentAt, readTimes, readBy, syncStatus, text } = message
  const recipientIds = [...new Set([...readBy, ...thread.readerIds])].filter((userId) => userId !== senderId)

  function copyText(): void {
    setIsVisible(false)
    setStringAsync(text).then(() => showToast(t('messages.copied')), showErrorToast)
  }

  return (
    <Sheet isVisible={isVisible} title={t('messages.details')} onClose={() => setIsVisible(false)} onHidden={onHidden}>
      <View>
        <ListRow
          leading={<MemberAvatar userId={senderId} />}
          title={t('messages.sentBy', { name: getNameOrYouInSentence(senderId) })}
          subtitle={syncStatus ? t(`sync.status.${syncStatus}`) : formatInstant(sentAt)}
        />
        {recipientIds.map((userId) => (
          <ListRow
            key={userId}
            leading={<MemberAvatar userId={userId} />}
            title={getNameOrYou(userId)}
            subtitle={
              readTimes[userId]
                ? t('messages.readAt', { time: formatInstant(readTimes[userId]) })
                : t('messages.notReadYet')
            }
          />
        ))}
      </View>
      {text ? <Button label={t('messages.copy')} icon="copy" variant="secondary" onPress={copyText} /> : null}
      <Button label={t('common.close')} variant="plain" isCompact onPress={() => setIsVisible(false)} />
    </Sheet>
  )
}
