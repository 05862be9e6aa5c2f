import { StyleSheet, View } from 'react-native'

import { DayCell } from './DayCell'
import { listHomes, splitIntoWeeks } from './monthLayout'
import { NightCountChips } from './NightCountChips'
import { groupByDay } from '../entries/dayEntries'
import { useCalendarDays } from '../entries/useCalendarDays'
import { useEntryTitle } from '../entries/useEntryTitle'
import { useNightLabels } from '../entries/useNightLabels'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useToday } from '@/hooks/useToday'
import type { DateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'
import { getMonthIndex, listMonthWeeks, type MonthIndex } from '@/utils/months'

/** The grid shows its dates while their content loads. */
const EMPTY_CALENDAR = { occurrences: [], nights: [], handovers: [], birthdays: [], publicHolidays: [] }

interface MonthGridProps {
  month: MonthIndex
  childId: string | undefined
  /** Both are absent for the neighbouring months, which show only during a swipe. */
  selectedDate?: DateString
  onSelectDate?(date: DateString): void
}

export function MonthGrid({ month, childId, selectedDate, onSelectDate }: MonthGridProps) {
  const today = useToday()
  const getNightLabels = useNightLabels()
  const getEntryTitle = useEntryTitle()
  const dates = listMonthWeeks(month).flat()
  const [startDate, endDate] = [dates[0]!, dates.at(-1)!]
  const days = useCalendarDays(startDate, endDate, childId).data ?? groupByDay(EMPTY_CALENDAR, startDate, endDate)
  const weeks = splitIntoWeeks(days)

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]!.map(({ date }) => (
          <Text key={date} variant="caption" isCentered maxFontSizeMultiplier={1.2} style={styles.weekday}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => {
        const getRunKey = (index: number) => listHomes(week[index]).join()
        return (
          <View key={week[0]!.date} style={styles.week}>
            {week.map((day, index) => (
              <DayCell
                key={day.date}
                day={day}
                nightLabels={getNightLabels(day.nights).map(({ label }) => label)}
                entryTitles={day.entries.map(getEntryTitle)}
                isRunStart={getRunKey(index) !== getRunKey(index - 1)}
                isRunEnd={getRunKey(index) !== getRunKey(index + 1)}
                isInMonth={getMonthIndex(day.date) === month}
                isToday={day.date === today}
                isSelected={day.date === selectedDate}
                onPress={onSelectDate && (() => onSelectDate(day.date))}
              />
            ))}
          </View>
        )
      })}
      <NightCountChips days={days.filter((day) => getMonthIndex(day.date) === month)} />
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs, gap: 3 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, fontSize: 13 },
})
