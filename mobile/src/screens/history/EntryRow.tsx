import { StyleSheet, View } from 'react-native'

import { useEntryDescription } from './useEntryDescription'
import type { ActivityEntryRead } from '@/api/schema'
import { IconBadge } from '@/components/IconBadge'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { fonts } from '@/constants/typography'
import { useFontScale } from '@/hooks/useFontScale'

const AVATAR_SIZE = 40

interface EntryRowProps {
  entry: ActivityEntryRead
  timeText: string
  /** The maximum number of lines per change. */
  detailLineCount?: number
  onPress?(): void
}

export function EntryRow({ entry, timeText, detailLineCount, onPress }: EntryRowProps) {
  const { sentence, details } = useEntryDescription(entry)
  const { isLargeText } = useFontScale()
  const avatar = entry.actorId ? (
    <MemberAvatar userId={entry.actorId} size={AVATAR_SIZE} />
  ) : (
    <IconBadge icon="repeat" />
  )
  const content = (
    <>
      {!isLargeText && avatar}
      <View style={styles.texts}>
        <Text color="textPrimary" style={styles.sentence}>
          {sentence}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textSecondary" numberOfLines={detailLineCount}>
            {detail}
          </Text>
        ))}
        <Text variant="caption">{timeText}</Text>
      </View>
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  sentence: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
})
