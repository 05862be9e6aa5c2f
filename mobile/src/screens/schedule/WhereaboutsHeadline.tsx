import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Whereabouts } from './whereabouts'
import { ChildAvatar } from '@/components/ChildAvatar'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useColors } from '@/hooks/useColors'
import { useFontScale } from '@/hooks/useFontScale'
import { useHomes } from '@/hooks/useHomes'
import { formatTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

/** More avatars would leave no room for the names. */
const MAX_AVATAR_COUNT = 3
/** A longer sentence would fill a small screen at the heading size. */
const MAX_HEADING_LENGTH = 50

export function WhereaboutsHeadline({ whereabouts: { childIds, home, handover } }: { whereabouts: Whereabouts }) {
  const { t } = useTranslation()
  const homes = useHomes()
  const { surface } = useColors()
  const { isLargeText } = useFontScale()
  const { formatChildNames } = useChildNames()
  const values = { names: formatChildNames(childIds), home: homes[home].label, count: childIds.length }
  const sentence = t(handover ? 'schedule.today.goTo' : 'schedule.today.areAt', values)
  const caption = handover
    ? joinDetails(t('schedule.today.handoverAt', { time: formatTime(handover.handoverAt) }), handover.location)
    : t('schedule.today.tonight')

  return (
    <View style={styles.headline}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant={sentence.length > MAX_HEADING_LENGTH ? 'rowTitle' : 'heading'} maxFontSizeMultiplier={1.5}>
          {sentence}
        </Text>
      </View>
      {!isLargeText &&
        childIds.length <= MAX_AVATAR_COUNT &&
        childIds.map((childId) => (
          <View key={childId} style={[styles.avatar, { borderColor: surface }]}>
            <ChildAvatar childId={childId} />
          </View>
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, marginRight: spacing.xl },
  avatar: { borderWidth: 2, borderRadius: radii.pill, marginLeft: -spacing.md },
})
