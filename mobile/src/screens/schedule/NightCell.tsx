import { StyleSheet, View } from 'react-native'

import { HomeTints } from './HomeTints'
import type { Home } from '@/api/schema'
import { Text } from '@/components/Text'
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useHomes } from '@/hooks/useHomes'
import type { DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'

/** Seven or eight cells share a phone's width, so their text cannot grow with the system setting as far as other text. */
const MAX_CELL_FONT_SCALE = 1.2

interface NightCellProps {
  /** Two homes if siblings are apart. */
  homes: Home[]
  /** Shows the day of the month above the initials. */
  date?: DateString
  isOutlined?: boolean
  isCompact?: boolean
}

/** One night in a row of equal cells. The enclosing element carries the accessibility label. */
export function NightCell({ homes, date, isOutlined, isCompact }: NightCellProps) {
  const colors = useColors()
  const appearances = useHomes()
  const tone = homes.length === 1 ? appearances[homes[0]!].tone : 'neutral'
  const isSplit = homes.length > 1
  const color = isSplit ? 'textPrimary' : tone
  const shape = { borderRadius: isCompact ? 10 : radii.badge }

  return (
    <View
      aria-hidden
      style={[styles.cell, isCompact && styles.compact, shape, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {isSplit && <HomeTints homes={homes} style={shape} />}
      {isOutlined && (
        <View style={[StyleSheet.absoluteFill, shape, styles.outline, { borderColor: colors.textPrimary }]} />
      )}
      {date ? (
        <Text variant="button" color={color} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.day}>
          {Number(date.slice(8))}
        </Text>
      ) : null}
      {homes.length > 0 && (
        <Text
          variant="chip"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={isSplit ? 1 : MAX_CELL_FONT_SCALE}
          style={date ? styles.smallInitials : undefined}
        >
          {homes.map((home) => appearances[home].initials).join('/')}
        </Text>
      )}
    </View>
  )
}

export function WeekdayInitials({ dates }: { dates: DateString[] }) {
  return (
    <View aria-hidden style={gridStyles.row}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={gridStyles.column}
        >
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
    </View>
  )
}

export const gridStyles = StyleSheet.create({
  // The columns' padding is part of their touch target.
  grid: { marginHorizontal: -2 },
  row: { flexDirection: 'row' },
  column: { flex: 1, padding: 2 },
})

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { minHeight: 32 },
  outline: { borderWidth: 2 },
  day: { lineHeight: 20 },
  smallInitials: { fontSize: 11, lineHeight: 14 },
})
