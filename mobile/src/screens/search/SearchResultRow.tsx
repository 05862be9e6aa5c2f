import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { HighlightedText } from './HighlightedText'
import type { SearchResultRead } from '@/api/schema'
import { IconBadge } from '@/components/IconBadge'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useFontScale } from '@/hooks/useFontScale'
import { useMembers } from '@/hooks/useMembers'
import { linksByArea } from '@/navigation/moduleLinks'
import { formatDate, formatDateOfInstant } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

interface SearchResultRowProps {
  result: SearchResultRead
  query: string
  onPress(): void
}

export function SearchResultRow({ result, query, onPress }: SearchResultRowProps) {
  const { t } = useTranslation()
  const { getNameOrYouInSentence } = useMembers()
  const { isLargeText } = useFontScale()
  const childName = useChildNames().findChild(result.childId)?.name
  const { area, title, excerpt, date, createdAt, authorId } = result
  const source =
    area === 'messages' ? t('search.messageFrom', { name: getNameOrYouInSentence(authorId) }) : t(`modules.${area}`)
  const dateText = date ? formatDate(date, 'short') : formatDateOfInstant(createdAt, 'short')
  const nonBreakingDateText = dateText.replaceAll(' ', '\u00A0')

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isLargeText && <IconBadge icon={linksByArea[area].icon} />}
      <View style={styles.texts}>
        {title ? <HighlightedText text={title} query={query} variant="rowTitle" numberOfLines={2} /> : null}
        {excerpt ? <HighlightedText text={excerpt} query={query} numberOfLines={3} style={styles.excerpt} /> : null}
        <Text variant="caption">{joinDetails(source, childName, area !== 'contacts' && nonBreakingDateText)}</Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  excerpt: { fontSize: 16, lineHeight: 22 },
})
