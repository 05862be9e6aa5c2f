import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DaySection } from './entries/DaySection'
import { useCalendarDays } from './entries/useCalendarDays'
import type { CalendarViewProps } from './viewProps'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { QueryContent } from '@/components/QueryContent'
import { ScreenList } from '@/components/ScreenList'
import { spacing } from '@/constants/layout'
import { getMonthEnd, getMonthIndex, getMonthStart } from '@/utils/months'

const MONTH_COUNT = 3

/** The days that have something on them, from the selected date to the end of the month after next. */
export function AgendaView({ selectedDate, childId, onSelectDate, onAddEvent }: CalendarViewProps) {
  const { t } = useTranslation()
  const followingMonth = getMonthIndex(selectedDate) + MONTH_COUNT
  const query = useCalendarDays(selectedDate, getMonthEnd(followingMonth - 1), childId)

  const emptyState = (
    <EmptyState
      icon="calendar"
      title={t('calendar.emptyAgendaTitle')}
      message={t('calendar.emptyAgendaMessage')}
      action={onAddEvent && { label: t('events.add'), icon: 'plus', onPress: onAddEvent }}
    />
  )

  return (
    <ScreenList
      // A new start date scrolls back to the top.
      key={selectedDate}
      data={query.data?.filter((day) => day.entries.length + day.publicHolidays.length > 0) ?? []}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => (
        <View style={styles.day}>
          {/* The handover rows already say where the children are. */}
          <DaySection day={{ ...item, nights: [] }} />
        </View>
      )}
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      ListFooterComponent={
        query.data && (
          <Button
            label={t('calendar.showLaterDates')}
            variant="plain"
            onPress={() => onSelectDate(getMonthStart(followingMonth))}
          />
        )
      }
      onRefresh={query.refetch}
      hasFloatingButton
    />
  )
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.lg },
})
