import { useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import { buildChatItems, type ChatItem } from './chatItems'
import { MessageDetailsSheet } from './MessageDetailsSheet'
import { useChatItemRenderer } from './useChatItemRenderer'
import { useReadReceipt } from './useReadReceipt'
import { useMessages, type ThreadMessages } from '@/api/messages'
import type { ThreadRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { QueryContent } from '@/components/QueryContent'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { SkeletonBlock } from '@/components/Skeleton'
import { elevation, radii, spacing } from '@/constants/layout'
import { useAccount } from '@/sync/contexts'

/** Within this distance of the end, the list follows new messages and they count as read. */
const BOTTOM_THRESHOLD_PIXELS = 80
/** The mounted rows, in heights of the list. */
const WINDOW_SIZE = 5
const SCROLL_ANCHORING = { minIndexForVisible: 0 }

export function MessageList({ thread }: { thread: ThreadRead }) {
  const { t } = useTranslation()
  const result = useMessages(thread.id)
  if (result.data?.length) return <LoadedList {...result} data={result.data} thread={thread} />
  return (
    <ScreenScrollView>
      <QueryContent query={result} skeleton={<ChatSkeleton />}>
        {() => (
          <EmptyState icon="message-circle" title={t('messages.emptyTitle')} message={t('messages.emptyMessage')} />
        )}
      </QueryContent>
    </ScreenScrollView>
  )
}

type LoadedListProps = ThreadMessages & { data: NonNullable<ThreadMessages['data']>; thread: ThreadRead }

function LoadedList({ data: messages, hasOlderMessages, isLoadingOlder, loadOlder, thread }: LoadedListProps) {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const listRef = useRef<FlatList<ChatItem>>(null)
  const [isAtBottom, setIsAtBottom] = useState(true)
  const [detailsMessageId, setDetailsMessageId] = useState<string>()
  const renderItem = useChatItemRenderer(thread, setDetailsMessageId)
  const items = useMemo(
    () => buildChatItems(messages, (message) => thread.kind === 'family' && message.senderId !== userId).reverse(),
    [messages, thread.kind, userId]
  )
  useReadReceipt(messages, { isLatestVisible: isAtBottom })

  const latestPendingId = messages.findLast((message) => message.syncStatus === 'pending')?.id
  useEffect(() => {
    if (latestPendingId) listRef.current?.scrollToOffset({ offset: 0 })
  }, [latestPendingId])

  const detailsMessage = messages.find((message) => message.id === detailsMessageId)
  const olderButton = (
    <Button label={t('messages.loadOlder')} variant="plain" isBusy={isLoadingOlder} onPress={loadOlder} />
  )

  return (
    <View style={styles.list}>
      {/* FlashList cannot invert. An inverted list stays at its end as the keyboard opens and older pages load. */}
      <FlatList
        ref={listRef}
        inverted
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        initialNumToRender={24}
        windowSize={WINDOW_SIZE}
        maintainVisibleContentPosition={isAtBottom ? undefined : SCROLL_ANCHORING}
        onEndReached={loadOlder}
        onScroll={(event) => setIsAtBottom(event.nativeEvent.contentOffset.y <= BOTTOM_THRESHOLD_PIXELS)}
        ListFooterComponent={hasOlderMessages ? olderButton : null}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        testID="message-list"
      />
      {!isAtBottom && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            label={t('messages.jumpToLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
      {detailsMessage && (
        <MessageDetailsSheet message={detailsMessage} thread={thread} onHidden={() => setDetailsMessageId(undefined)} />
      )}
    </View>
  )
}

function ChatSkeleton() {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <SkeletonBlock width="70%" height={68} radius={radii.card} />
      <View style={styles.ownSkeleton}>
        <SkeletonBlock width="55%" height={44} radius={radii.card} />
      </View>
      <SkeletonBlock width="40%" height={44} radius={radii.card} />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  jumpButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.pill,
    ...elevation.floating,
  },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.lg },
  ownSkeleton: { alignItems: 'flex-end' },
})
