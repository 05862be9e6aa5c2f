import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DAYS_PER_WEEK, formatCycleDay, getWeekdayDate, listHomes } from './homeSequence'
import { gridStyles, NightCell, WeekdayInitials } from './NightCell'
import { useWeekGridStyles } from './useWeekGridStyles'
import { Touchable } from '@/components/Touchable'
import { useHomes } from '@/hooks/useHomes'

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6]

interface PatternGridProps {
  sequence: string
  /** Without it the grid is read-only. */
  onPressNight?(dayIndex: number): void
}

export function PatternGrid({ sequence, onPressNight }: PatternGridProps) {
  const { t } = useTranslation()
  const appearances = useHomes()
  const weekGridStyles = useWeekGridStyles()
  const homes = listHomes(sequence)
  const mondayIndexes = [...homes.keys()].filter((dayIndex) => dayIndex % DAYS_PER_WEEK === 0)

  function renderNight(dayIndex: number) {
    const home = homes[dayIndex]!
    const label = t('schedule.night', { day: formatCycleDay(sequence, dayIndex), home: appearances[home].label })
    return onPressNight ? (
      <Touchable key={dayIndex} aria-label={label} onPress={() => onPressNight(dayIndex)} style={gridStyles.column}>
        <NightCell homes={[home]} />
      </Touchable>
    ) : (
      <View key={dayIndex} accessible role="img" aria-label={label} style={gridStyles.column}>
        <NightCell homes={[home]} isCompact />
      </View>
    )
  }

  return (
    <View style={[gridStyles.grid, onPressNight && weekGridStyles.grid]}>
      <WeekdayInitials dates={WEEKDAY_INDEXES.map(getWeekdayDate)} />
      {mondayIndexes.map((mondayIndex) => (
        <View key={mondayIndex} style={gridStyles.row}>
          {WEEKDAY_INDEXES.map((weekdayIndex) => renderNight(mondayIndex + weekdayIndex))}
        </View>
      ))}
    </View>
  )
}
