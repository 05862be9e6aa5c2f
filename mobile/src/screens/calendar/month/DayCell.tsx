import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { listHomes } from './monthLayout'
import { PublicHolidayChip } from './PublicHolidayChip'
import type { CalendarDay } from '../entries/dayEntries'
import { getEntryTone } from '../entries/getEntryTone'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { ColorName } from '@/constants/colors'
import { radii } from '@/constants/layout'
import { fonts } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'
import { useHomes } from '@/hooks/useHomes'
import { HomeTints } from '@/screens/schedule/HomeTints'
import { formatDate } from '@/utils/formatDates'

const MAX_DOT_COUNT = 4
/** Seven columns leave no room for larger text. The day's section below the grid scales fully. */
const MAX_FONT_SCALE = 1.2

interface DayCellProps {
  day: CalendarDay
  nightLabels: string[]
  entryTitles: string[]
  isRunStart: boolean
  isRunEnd: boolean
  isInMonth: boolean
  isToday: boolean
  isSelected: boolean
  onPress?(): void
}

/** A run is a sequence of nights in one row with the same homes. Its first night carries their initials. */
export function DayCell({
  day,
  nightLabels,
  entryTitles,
  isRunStart,
  isRunEnd,
  isInMonth,
  isToday,
  isSelected,
  onPress,
}: DayCellProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const appearances = useHomes()
  const homes = listHomes(day)
  const homeColor: ColorName = homes.length === 1 ? appearances[homes[0]!].tone : 'textPrimary'
  const color = isInMonth ? homeColor : 'textTertiary'
  // The change of colour already shows a handover.
  const dottedEntries = day.entries.filter((entry) => entry.kind !== 'handover').slice(0, MAX_DOT_COUNT)
  const label = [
    isToday && t('dates.today'),
    formatDate(day.date, 'weekdayLong'),
    ...day.publicHolidays.map((holiday) => holiday.name),
    ...nightLabels,
    ...entryTitles,
  ]

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      disabled={!onPress}
      onPress={onPress}
      style={styles.cell}
    >
      <HomeTints
        homes={homes}
        style={[isRunStart && styles.runStart, isRunEnd && styles.runEnd, !isInMonth && styles.faded]}
      />
      <View
        style={[
          styles.number,
          { borderColor: isToday ? colors.textPrimary : 'transparent' },
          isSelected && { backgroundColor: colors.textPrimary },
        ]}
      >
        <Text variant="button" color={isSelected ? 'surface' : color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(day.date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {dottedEntries.map((entry) => (
          <View key={entry.key} style={[styles.dot, { backgroundColor: colors[getEntryTone(entry)] }]} />
        ))}
      </View>
      {isRunStart && homes.length > 0 && (
        <Text color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.initials}>
          {homes.map((home) => appearances[home].initials).join('/')}
        </Text>
      )}
      {day.publicHolidays[0] && <PublicHolidayChip name={day.publicHolidays[0].name} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 54, alignItems: 'center', paddingVertical: 3 },
  runStart: { left: 1.5, borderTopLeftRadius: radii.badge, borderBottomLeftRadius: radii.badge },
  runEnd: { right: 1.5, borderTopRightRadius: radii.badge, borderBottomRightRadius: radii.badge },
  faded: { opacity: 0.4 },
  number: {
    minWidth: 29,
    minHeight: 29,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  dots: { height: 8, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  initials: { fontFamily: fonts.extraBold, fontSize: 11, lineHeight: 14 },
})
