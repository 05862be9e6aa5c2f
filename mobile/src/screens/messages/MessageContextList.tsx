import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native'

import { useChatItems } from './useChatItems'
import type { MessageContextRead, ThreadRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { formatDateOfInstant } from '@/utils/formatDates'

/** The distance of the anchor from the top of the list, as a fraction of the window's height. */
const ANCHOR_POSITION = 0.25

interface MessageContextListProps {
  thread: ThreadRead
  context: MessageContextRead
  /** The message that `context` surrounds. The list starts scrolled to it. */
  anchorId: string
  highlightedId: string
  onAnchorChange(messageId: string): void
}

export function MessageContextList(props: MessageContextListProps) {
  const { thread, context, anchorId, highlightedId, onAnchorChange } = props
  const { messages, hasEarlier, hasLater } = context
  const { t } = useTranslation()
  const { primaryTint } = useColors()
  const { height } = useWindowDimensions()
  const scrollViewRef = useRef<ScrollView>(null)
  const { items, renderItem, detailsSheet } = useChatItems(thread, messages)
  const highlightedItems = items.filter(
    (item) => (item.type === 'bubble' || item.type === 'status') && item.message.id === highlightedId
  )

  function scrollToAnchor({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y - height * ANCHOR_POSITION), animated: false })
  }

  return (
    <>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {hasEarlier && (
          <Button label={t('messages.loadOlder')} variant="plain" onPress={() => onAnchorChange(messages[0]!.id)} />
        )}
        {items.map((item) => (
          <View
            key={item.key}
            onLayout={item.key === anchorId ? scrollToAnchor : undefined}
            style={[
              highlightedItems.includes(item) && { backgroundColor: primaryTint },
              item === highlightedItems.at(-1) && styles.lastHighlightedItem,
            ]}
          >
            {item.type === 'bubble' && item.key === highlightedId && (
              <Text
                variant="label"
                color="primary"
                role="heading"
                isCentered
                maxFontSizeMultiplier={1.4}
                style={styles.matchLabel}
              >
                {t('messages.searchMatch', { date: formatDateOfInstant(item.message.sentAt, 'medium') })}
              </Text>
            )}
            {renderItem(item)}
          </View>
        ))}
        {hasLater && (
          <Button label={t('messages.loadNewer')} variant="plain" onPress={() => onAnchorChange(messages.at(-1)!.id)} />
        )}
      </ScrollView>
      {detailsSheet}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  lastHighlightedItem: { marginBottom: spacing.sm },
  matchLabel: { paddingVertical: spacing.sm },
})
