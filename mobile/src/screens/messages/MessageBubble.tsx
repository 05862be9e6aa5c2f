import { selectionAsync } from 'expo-haptics'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import { LinkedText } from './LinkedText'
import { PhotoTile } from '@/components/files/PhotoTile'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

const TAIL_RADIUS = 6

interface MessageBubbleProps {
  id: string
  text: string
  attachmentUrl: string | null
  isOwn: boolean
  senderName: string
  onShowDetails(messageId: string): void
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { id, text, attachmentUrl, isOwn, senderName, onShowDetails } = props
  const { t } = useTranslation()
  const colors = useColors()

  const showDetails = () => onShowDetails(id)

  function handleLongPress(): void {
    void selectionAsync()
    showDetails()
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {/* Not one accessibility element, so that a screen reader reaches the photo and the links. */}
      <Pressable
        accessible={false}
        onPress={showDetails}
        onLongPress={handleLongPress}
        style={({ pressed }) => [
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          attachmentUrl !== null && styles.photoBubble,
          { backgroundColor: isOwn ? colors.primary : colors.surface },
          pressed && styles.pressed,
        ]}
      >
        {attachmentUrl && (
          <PhotoTile
            area="messages"
            fileUrl={attachmentUrl}
            longPressAction={{ label: t('messages.details'), run: handleLongPress }}
            style={[styles.photo, text !== '' && styles.captionedPhoto]}
          />
        )}
        {text ? (
          <Text
            color={isOwn ? 'onPrimary' : 'textPrimary'}
            accessibilityHint={t('messages.from', { name: senderName })}
            accessibilityActions={[{ name: 'activate', label: t('messages.details') }]}
            onAccessibilityAction={showDetails}
            style={styles.text}
          >
            <LinkedText text={text} />
          </Text>
        ) : null}
      </Pressable>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, alignItems: 'flex-start' },
  ownRow: { alignItems: 'flex-end' },
  bubble: { maxWidth: '82%', borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS },
  otherBubble: { borderBottomLeftRadius: TAIL_RADIUS },
  photoBubble: { width: 252 },
  photo: { aspectRatio: 4 / 3, margin: 6 },
  captionedPhoto: { marginBottom: 0 },
  pressed: { opacity: 0.8 },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
})
