import { useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import type { ChatItem } from './chatItems'
import { ChatSkeleton } from './ChatSkeleton'
import { useChatItems } from './useChatItems'
import { useMessageAnnouncement } from './useMessageAnnouncement'
import { useReadReceipt } from './useReadReceipt'
import { useMessages, type ThreadMessages } from '@/api/messages'
import type { ThreadRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { QueryContent } from '@/components/QueryContent'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { elevation, radii, spacing } from '@/constants/layout'

/** Within this distance of the end, the list follows new messages and they count as read. */
const BOTTOM_THRESHOLD_PIXELS = 80
/** The mounted rows, in heights of the list. */
const WINDOW_SIZE = 5
const SCROLL_ANCHORING = { minIndexForVisible: 0 }

export function MessageList({ thread, canSend }: { thread: ThreadRead; canSend: boolean }) {
  const { t } = useTranslation()
  const result = useMessages(thread.id)
  if (result.data?.length) return <LoadedList {...result} data={result.data} thread={thread} />
  return (
    <ScreenScrollView>
      <QueryContent query={result} skeleton={<ChatSkeleton />}>
        {() => (
          <EmptyState
            icon="message-circle"
            title={canSend ? t('messages.emptyTitle') : t('messages.noMessages')}
            message={t('messages.emptyMessage')}
          />
        )}
      </QueryContent>
    </ScreenScrollView>
  )
}

type LoadedListProps = ThreadMessages & { data: NonNullable<ThreadMessages['data']>; thread: ThreadRead }

function LoadedList({ data: messages, hasOlderMessages, isLoadingOlder, loadOlder, thread }: LoadedListProps) {
  const { t } = useTranslation()
  const listRef = useRef<FlatList<ChatItem>>(null)
  const [isAtBottom, setIsAtBottom] = useState(true)
  const { items, renderItem, detailsSheet } = useChatItems(thread, messages)
  const invertedItems = useMemo(() => [...items].reverse(), [items])
  useMessageAnnouncement(messages)
  useReadReceipt(messages, { isLatestVisible: isAtBottom })

  const latestPendingId = messages.findLast((message) => message.syncStatus === 'pending')?.id
  useEffect(() => {
    if (latestPendingId) listRef.current?.scrollToOffset({ offset: 0 })
  }, [latestPendingId])

  const olderButton = (
    <Button label={t('messages.loadOlder')} variant="plain" isBusy={isLoadingOlder} onPress={loadOlder} />
  )

  return (
    <View style={styles.list}>
      {/* FlashList cannot invert. An inverted list stays at its end as the keyboard opens and older pages load. */}
      <FlatList
        ref={listRef}
        inverted
        data={invertedItems}
        renderItem={({ item }) => renderItem(item)}
        keyExtractor={(item) => item.key}
        initialNumToRender={24}
        windowSize={WINDOW_SIZE}
        maintainVisibleContentPosition={isAtBottom ? undefined : SCROLL_ANCHORING}
        onEndReached={loadOlder}
        onScroll={(event) => setIsAtBottom(event.nativeEvent.contentOffset.y <= BOTTOM_THRESHOLD_PIXELS)}
        ListFooterComponent={hasOlderMessages ? olderButton : null}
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
      {detailsSheet}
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
})
