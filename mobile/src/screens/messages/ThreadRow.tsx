import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ThreadAvatar } from './ThreadAvatar'
import { useThreadDescription } from './useThreadDescription'
import { useQueuedMessages } from '@/api/messages'
import type { MessageRead, ThreadRead } from '@/api/schema'
import { CountBadge } from '@/components/CountBadge'
import { SyncChip } from '@/components/SyncChip'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { useMembers } from '@/hooks/useMembers'
import { getToday, toDateString } from '@/utils/dates'
import { formatRelativeDate, formatTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

function formatSentAt(sentAt: string): string {
  const date = toDateString(new Date(sentAt))
  return date === getToday() ? formatTime(sentAt) : formatRelativeDate(date, 'short')
}

export function ThreadRow({ thread }: { thread: ThreadRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { getNameOrYou } = useMembers()
  const { title, otherUserId } = useThreadDescription(thread)
  const queuedMessage = useQueuedMessages(thread.id).at(-1)
  const lastMessage = queuedMessage ?? thread.lastMessage
  const isUnread = thread.unreadCount > 0

  function formatPreview({ senderId, text }: MessageRead): string {
    const content = text.replace(/\s+/g, ' ') || t('messages.photo')
    if (senderId === otherUserId) return content
    return t('messages.preview', {
      name: getNameOrYou(senderId),
      text: content,
    })
  }

  const preview = lastMessage ? formatPreview(lastMessage) : t('messages.noMessages')
  const time = lastMessage && formatSentAt(lastMessage.sentAt)
  const unreadLabel = isUnread && t('messages.unreadCount', { count: thread.unreadCount })

  return (
    <Touchable
      aria-label={joinDetails(title, unreadLabel, preview, time)}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
      style={styles.row}
    >
      <ThreadAvatar otherUserId={otherUserId} size={48} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.texts}>
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'primary' : undefined} maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={isUnread ? 'textPrimary' : undefined} numberOfLines={2} style={styles.preview}>
            {preview}
          </Text>
          <SyncChip status={queuedMessage?.syncStatus} />
          {isUnread && <CountBadge count={thread.unreadCount} />}
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, minWidth: 0, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  preview: { flex: 1, minWidth: 0, fontSize: 15, lineHeight: 20 },
})
