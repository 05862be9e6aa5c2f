import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { gridStyles, NightCell, WeekdayInitials } from './NightCell'
import { useWeekGridStyles } from './useWeekGridStyles'
import type { Home } from '@/api/schema'
import { Touchable } from '@/components/Touchable'
import { useHomes } from '@/hooks/useHomes'
import type { DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'
import { getMonthIndex, listMonthWeeks, type MonthIndex } from '@/utils/months'
import { joinNames } from '@/utils/text'

interface NightPickerProps {
  month: MonthIndex
  selectedDates: DateString[]
  listHomes(date: DateString): Home[]
  onPressNight(date: DateString): void
}

export function NightPicker({ month, selectedDates, listHomes, onPressNight }: NightPickerProps) {
  const { t } = useTranslation()
  const appearances = useHomes()
  const weekGridStyles = useWeekGridStyles()
  const weeks = listMonthWeeks(month)

  function renderNight(date: DateString) {
    if (getMonthIndex(date) !== month) return <View key={date} style={gridStyles.column} />
    const homes = listHomes(date)
    const home = joinNames(homes.map((item) => appearances[item].label)) || t('schedule.noHome')
    const isSelected = selectedDates.includes(date)
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('schedule.night', { day: formatDate(date, 'weekdayLong'), home })}
        onPress={() => onPressNight(date)}
        style={gridStyles.column}
      >
        <NightCell homes={homes} date={date} isOutlined={isSelected} />
      </Touchable>
    )
  }

  return (
    <View style={[gridStyles.grid, weekGridStyles.grid]}>
      <WeekdayInitials dates={weeks[0]!} />
      {weeks.map((week) => (
        <View key={week[0]} style={gridStyles.row}>
          {week.map(renderNight)}
        </View>
      ))}
    </View>
  )
}
